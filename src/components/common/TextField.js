import { Platform, useWindowDimensions, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { MAX_FONT_SCALE, RADIUS, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from './AppText';
import Column from './Column';
import FieldError from './FieldError';
import Icon from './Icon';

/** A labelled input with its error below it. Other props go to the TextInput. */
export default function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // Paper gives a single-line input a fixed height.
  const height = SIZES.button + Math.max(0, fontScale - 1) * TYPOGRAPHY.body.fontSize;
  return (
    <Column gap="xs" style={style}>
      {!isLabelHidden && (
        <AppText variant="label" tone="secondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={styles.frame}>
        <TextInput
          mode="outlined"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          aria-label={label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          // A phone blurs the input to close its keyboard. In a browser that would lose the focus.
          blurOnSubmit={Platform.OS === 'web' ? false : undefined}
          outlineStyle={styles.outline}
          style={[styles.input, inputProps.multiline ? styles.multiline : { height }, inputStyle]}
          contentStyle={[icon && styles.indentedText, inputProps.multiline && styles.growingText]}
          {...inputProps}
        />
        {icon && <Icon name={icon} tone="secondary" style={styles.icon} />}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="small" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  input: { backgroundColor: colors.surface },
  multiline: { minHeight: 96 },
  growingText: Platform.select({ web: { fieldSizing: 'content' }, default: {} }),
  indentedText: { marginLeft: SPACING.lg + SPACING.xs },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  outline: { borderRadius: RADIUS.control },
}));
