import { useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import { SPACING } from '../../constants/theme';

/** A ScrollView that keeps its focused field in view when the keyboard shortens it. */
export default function SheetScrollView(scrollProps) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  function revealFocusedField({ nativeEvent: { layout } }) {
    const field = TextInput.State.currentlyFocusedInput();
    if (!field || !contentRef.current.contains(field)) return;
    field.measureLayout(contentRef.current, (left, top, width, height) => {
      const y = Math.max(0, top + height + SPACING.xl - layout.height);
      scrollRef.current.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      // Android and browsers do this by themselves.
      onLayout={Platform.OS === 'ios' ? revealFocusedField : undefined}
      {...scrollProps}
    />
  );
}
