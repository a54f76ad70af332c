import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** Lays out each child in a portrait cell, three to a row. */
export default function PhotoGrid({ justify, children }) {
  return (
    <View style={[styles.grid, { justifyContent: justify }]}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.3%', minWidth: 52, maxWidth: 232, aspectRatio: 3 / 4, padding: SPACING.xs },
});
