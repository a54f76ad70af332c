import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

export const PHOTO_COLUMN_COUNT = 3;

/** Lays out each child in a portrait cell, `columnCount` to a row. */
export default function PhotoGrid({ justify, columnCount = PHOTO_COLUMN_COUNT, children }) {
  // At exactly 100%, rounding can wrap the last cell of a row.
  const cellStyle = [styles.cell, { width: `${99.9 / columnCount}%` }];
  return (
    <View style={[styles.grid, { justifyContent: justify }]}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { minWidth: 52, aspectRatio: 3 / 4, padding: SPACING.xs },
});
