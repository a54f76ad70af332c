import { RADIUS, SIZES } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useDisabledProps } from './focus';
import Icon from './Icon';
import Touchable from './Touchable';

/** A round button. `label` is its accessible name; `variant` is 'surface', 'plain' or 'filled'. */
export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  tone = 'primary',
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const disabledProps = useDisabledProps(disabled);
  const shownVariant = disabled && variant === 'filled' ? 'surface' : variant;
  return (
    <Touchable
      aria-label={label}
      onPress={() => !disabled && onPress()}
      isDimmed={disabled}
      style={[styles.button, styles[shownVariant], style]}
      {...disabledProps}
      {...touchableProps}
    >
      <Icon name={icon} size={22} tone={shownVariant === 'filled' ? 'onFill' : tone} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.fill },
}));
