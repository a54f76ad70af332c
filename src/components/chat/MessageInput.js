import { useState } from 'react';
import { Platform, TextInput, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, RADIUS, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';

const MAX_WINDOW_FRACTION = 0.2;
const INSET = (SIZES.touchTarget - TYPOGRAPHY.body.lineHeight) / 2;

/** Grows with its text. On a hardware keyboard, Ctrl+Enter or Cmd+Enter calls `onSubmit`. */
export default function MessageInput({ value, onChangeText, onSubmit }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { lineHeight } = TYPOGRAPHY.body;
  const maxTextHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  // The half line shows that the text continues.
  const maxLineCount = Math.floor(maxTextHeight / lineHeight) + 0.5;

  function handleKeyPress({ nativeEvent: { key, ctrlKey, metaKey } }) {
    if (key === 'Enter' && (ctrlKey || metaKey)) onSubmit();
  }

  return (
    <View style={[styles.frame, isFocused && styles.focusedFrame]}>
      <TextInput
        aria-label="Message"
        placeholder="Message"
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        multiline
        value={value}
        onChangeText={onChangeText}
        onKeyPress={handleKeyPress}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { maxHeight: maxLineCount * lineHeight + 2 * INSET }]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flex: 1,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedFrame: {
    borderColor: colors.fill,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.fill,
  },
  input: {
    ...TYPOGRAPHY.body,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingTop: 0,
    paddingBottom: 0,
    // Scrolled text shows through padding, but not through a border.
    borderTopWidth: INSET,
    borderBottomWidth: INSET,
    borderColor: colors.transparent,
    outlineWidth: 0,
    color: colors.text,
  },
}));
