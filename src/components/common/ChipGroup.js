import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Chip from './Chip';
import Row from './Row';

/** Keeps part of the previous chip in view, which shows that the row scrolls. */
const SCROLL_LEAD = 96;

/**
 * A single choice among `options`, each `{ value, label, icon, badgeCount }`. `label` names the
 * group. The chips wrap, or scroll sideways with `isScrollable`. `role` is 'radiogroup' or 'tablist'.
 * With `isEdgeToEdge` they also scroll through the screen's side padding.
 */
export default function ChipGroup({
  label,
  options,
  value,
  onChange,
  role = 'radiogroup',
  isScrollable = false,
  isEdgeToEdge = false,
}) {
  const { isMotionReduced } = useTheme();
  const scrollRef = useRef(null);
  const [offsets, setOffsets] = useState({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    const x = Math.max(0, selectedOffset - SCROLL_LEAD);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedOffset, isMotionReduced]);

  function recordOffset(option, { nativeEvent: { layout } }) {
    setOffsets((current) => ({ ...current, [option.value]: layout.x }));
  }

  const chips = (
    <Row role={role} aria-label={label} wrap={!isScrollable}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={role === 'tablist' ? 'tab' : 'radio'}
          label={option.label}
          icon={option.icon}
          badgeCount={option.badgeCount}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={isScrollable ? (event) => recordOffset(option, event) : undefined}
        />
      ))}
    </Row>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, isEdgeToEdge && styles.edgeToEdge]}
      contentContainerStyle={isEdgeToEdge && styles.edgeToEdgeContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  edgeToEdge: { marginHorizontal: -SPACING.md },
  edgeToEdgeContent: { paddingHorizontal: SPACING.md },
});
