import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/**
 * Scrolls a row of options sideways, and keeps the selected one centred. `children(selectedRef)`
 * renders the row, and attaches `selectedRef` to the selected option.
 */
export default function OptionScroller({ style, children }) {
  const { isMotionReduced } = useTheme();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [selectedView, setSelectedView] = useState(null);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);

  // The option is measured, because on the web its `onLayout` does not fire when it only moves.
  useEffect(() => {
    if (!selectedView || width === 0 || contentWidth <= width) return;
    selectedView.measureLayout(contentRef.current, (left, top, optionWidth) => {
      const x = Math.max(0, left + (optionWidth - width) / 2);
      scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
    });
  }, [selectedView, width, contentWidth, isMotionReduced]);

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
      <View
        ref={contentRef}
        onLayout={(event) => setContentWidth(event.nativeEvent.layout.width)}
        style={styles.content}
      >
        {children(setSelectedView)}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, flexDirection: 'row' },
});
