import { ScrollView, StyleSheet } from 'react-native';
import Chip from './Chip';
import Row from './Row';

/**
 * A single choice among `options`, each `{ value, label, icon }`. `label` names the group. The
 * chips wrap, or scroll sideways with `isScrollable`. `role` is 'radiogroup' or 'tablist'.
 */
export default function ChipGroup({
  label,
  options,
  value,
  onChange,
  role = 'radiogroup',
  isScrollable = false,
}) {
  const chips = (
    <Row role={role} aria-label={label} wrap={!isScrollable}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={role === 'tablist' ? 'tab' : 'radio'}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
});
