import { getTint, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A selectable pill. `role` is 'radio', 'checkbox' or 'tab'. */
export default function Chip({
  label,
  icon,
  isSelected,
  role = 'radio',
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const tone = isSelected ? 'onFill' : 'primary';
  const selection =
    role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    <Touchable
      role={role}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...selection}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: getTint(colors.primary),
  },
  selected: { backgroundColor: colors.fill },
}));
