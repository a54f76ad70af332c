import { formatCount } from '@chalkpost/domain/format';
import { StyleSheet } from 'react-native';
import { getTint, MAX_BAR_FONT_SCALE, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

function describeStatus({ isOnline, waitingCount, refusedCount }) {
  if (refusedCount > 0) {
    const text = `${formatCount(refusedCount, 'item')} not synced`;
    return { text, tone: 'danger', icon: 'alert-circle-outline' };
  }
  if (isOnline && waitingCount === 0) return null;
  const connectionText = isOnline ? 'Reconnecting' : 'Offline';
  const waitingText = `${formatCount(waitingCount, 'change')} to sync`;
  const text = waitingCount > 0 ? `${connectionText} · ${waitingText}` : connectionText;
  return { text, tone: 'warning', icon: 'cloud-offline-outline' };
}

export default function SyncBanner({ status, onPress }) {
  const { colors } = useTheme();
  const description = describeStatus(status);
  if (!description) return null;
  const { text, tone, icon } = description;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.banner, { backgroundColor: getTint(colors[tone]) }]}
    >
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} tone={tone}>
        {text}
      </AppText>
      <Icon name="chevron-forward" size={16} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
