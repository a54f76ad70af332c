import { TextInput } from 'react-native-paper';
import { MAX_FONT_SCALE, RADIUS, SIZES } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from './AppText';
import Column from './Column';
import FieldError from './FieldError';

/** A labelled input with its error below it. Other props go to the TextInput. */
export default function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  return (
    <Column gap="xs" style={style}>
      {!isLabelHidden && (
        <AppText variant="label" tone="secondary" aria-hidden>
          {label}
        </AppText>
      )}
      <TextInput
        mode="outlined"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        style={[inputProps.multiline ? styles.multiline : styles.singleLine, inputStyle]}
        {...inputProps}
      />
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
  singleLine: { height: SIZES.button, backgroundColor: colors.surface },
  multiline: { minHeight: 96, backgroundColor: colors.surface },
  outline: { borderRadius: RADIUS.control },
}));
