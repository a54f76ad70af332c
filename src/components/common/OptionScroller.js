import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/**
 * Scrolls a row of options sideways, and keeps the one with `selectedValue` centred.
 * `children(recordLayout)` renders the row; each option calls `recordLayout(value, layoutEvent)`.
 */
export default function OptionScroller({ selectedValue, style, children }) {
  const { isMotionReduced } = useTheme();
  const scrollRef = useRef(null);
  const [width, setWidth] = useState(0);
  const [centersByValue, setCentersByValue] = useState({});
  const selectedCenter = centersByValue[selectedValue] ?? 0;

  useEffect(() => {
    if (width === 0) return;
    const x = Math.max(0, selectedCenter - width / 2);
    scrollRef.current.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenter, width, isMotionReduced]);

  function recordLayout(value, { nativeEvent: { layout } }) {
    setCentersByValue((centers) => ({ ...centers, [value]: layout.x + layout.width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.scroller, style]}
      contentContainerStyle={styles.content}
    >
      {children(recordLayout)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
});
