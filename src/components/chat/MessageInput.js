import { Platform, TextInput } from 'react-native';
import { MAX_FONT_SCALE, RADIUS, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';

/** Grows with its text. On a hardware keyboard, Ctrl+Enter or Cmd+Enter calls `onSubmit`. */
export default function MessageInput({ value, onChangeText, onSubmit }) {
  const styles = useStyles();
  const { colors } = useTheme();

  function handleKeyPress({ nativeEvent: { key, ctrlKey, metaKey } }) {
    if (key === 'Enter' && (ctrlKey || metaKey)) onSubmit();
  }

  return (
    <TextInput
      aria-label="Message"
      placeholder="Message"
      placeholderTextColor={colors.secondary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      multiline
      value={value}
      onChangeText={onChangeText}
      onKeyPress={handleKeyPress}
      style={styles.input}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    ...TYPOGRAPHY.body,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
    flex: 1,
    minHeight: SIZES.touchTarget,
    maxHeight: 166,
    paddingHorizontal: SPACING.md,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.text,
    backgroundColor: colors.surface,
  },
}));
