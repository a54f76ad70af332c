import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ROW_HIGHLIGHT, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** From this text size the title needs the width of the decorative icon. */
const LARGE_FONT_SCALE = 1.6;

/** A row with an `icon` or a `leading` element. With `onPress` it is a button with a chevron. */
export default function ListRow({
  title,
  caption,
  subtitle,
  icon,
  tone = 'primary',
  leading,
  trailing,
  ...containerProps
}) {
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  const { disabled } = containerProps;
  const titleTone = tone === 'danger' ? 'danger' : 'text';
  const chevron = isPressable && <Icon name="chevron-forward" size={18} tone="secondary" />;
  // The subtitle of a disabled row gives the reason, so the row is not dimmed as a whole.
  return (
    <Container
      style={styles.row}
      {...(disabled && subtitle && { isDimmed: false })}
      {...containerProps}
    >
      {!hasLargeText &&
        (icon ? <IconTile icon={icon} tone={disabled ? 'outline' : tone} /> : leading)}
      <Column gap="none" flex={1}>
        <AppText variant="strong" tone={disabled ? 'secondary' : titleTone}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" tone="secondary">
            {caption}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="small" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.xs,
    ...ROW_HIGHLIGHT,
  },
});
