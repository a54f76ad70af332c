import { FlatList, StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { useIsWide } from '../../context/ThemeContext';
import { getContentStyle } from '../common/Screen';

/** A FlatList of `renderCard(item)`, in two columns on a wide screen. */
export default function CardGrid({ renderCard, ...listProps }) {
  const isWide = useIsWide();
  const columnCount = isWide ? 2 : 1;
  return (
    <FlatList
      // FlatList cannot change `numColumns` while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={isWide ? styles.row : undefined}
      contentContainerStyle={getContentStyle(SIZES.wideContent)}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => <View style={isWide && styles.cell}>{renderCard(item)}</View>}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.sm },
  cell: { width: '50%', paddingHorizontal: SPACING.sm },
});
