import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import Chip from './Chip';
import OptionScroller from './OptionScroller';
import Row from './Row';

/**
 * A single choice among `options`, each `{ value, label, icon }`. `label` names the group, and
 * `role` is 'radiogroup' or 'tablist'. The chips wrap, and share the full width with `isStretched`.
 * With `isScrollable` they scroll sideways, through the screen's side padding if `isEdgeToEdge`.
 */
export default function ChipGroup({
  label,
  options,
  value,
  onChange,
  role = 'radiogroup',
  isStretched = false,
  isScrollable = false,
  isEdgeToEdge = false,
}) {
  function renderChips(selectedRef) {
    return (
      <Row
        role={role}
        aria-label={label}
        gap={isStretched ? 'xs' : 'sm'}
        wrap={!isScrollable}
        style={isScrollable && isEdgeToEdge && styles.edgeToEdgeRow}
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            ref={option.value === value ? selectedRef : undefined}
            role={role === 'tablist' ? 'tab' : 'radio'}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={isStretched && styles.stretchedChip}
          />
        ))}
      </Row>
    );
  }

  if (!isScrollable) return renderChips();
  return <OptionScroller style={isEdgeToEdge && styles.edgeToEdge}>{renderChips}</OptionScroller>;
}

const styles = StyleSheet.create({
  stretchedChip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  edgeToEdge: { marginHorizontal: -SPACING.md },
  edgeToEdgeRow: { paddingHorizontal: SPACING.md },
});
