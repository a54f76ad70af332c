import { StyleSheet } from 'react-native';
import { getTint, MAX_FONT_SCALE, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import AppText from './AppText';
import { useDisabledProps } from './focus';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

function getAppearance(colors, { variant, tone, disabled }) {
  const labelTone = disabled ? 'outline' : tone;
  if (variant === 'text') return { labelTone, backgroundColor: colors.transparent };
  if (disabled) return { labelTone: 'secondary', backgroundColor: colors.divider };
  if (variant === 'tonal') return { labelTone, backgroundColor: getTint(colors[tone]) };
  return { labelTone: 'onFill', backgroundColor: tone === 'primary' ? colors.fill : colors[tone] };
}

/**
 * A pill button whose label wraps at large text sizes. `variant` is 'filled', 'tonal' or 'text',
 * and `tone` a key of the palette. `onPress` is called with no arguments.
 */
export default function Button({
  label,
  icon,
  onPress,
  variant = 'filled',
  tone = 'primary',
  isLoading = false,
  isCompact = false,
  disabled = false,
  maxFontScale = MAX_FONT_SCALE,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { labelTone, backgroundColor } = getAppearance(colors, { variant, tone, disabled });
  const isInactive = disabled || isLoading;
  const iconSize = isCompact ? 18 : 20;
  const disabledProps = useDisabledProps(isInactive);

  return (
    <Touchable
      onPress={() => !isInactive && onPress()}
      isDimmed={false}
      aria-busy={isLoading}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      {...disabledProps}
      {...touchableProps}
    >
      {isLoading && <Spinner size={iconSize} tone={labelTone} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} tone={labelTone} />}
      <AppText
        variant={isCompact ? 'label' : 'strong'}
        tone={labelTone}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md, gap: SPACING.xs },
});
