import { formatClockTime, formatRelativeDate } from '@chalkpost/domain/dates';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Column from '../common/Column';
import Icon from '../common/Icon';
import Row from '../common/Row';
import MessageText from './MessageText';

const DELIVERY_STYLES = {
  sending: { label: 'Sending', icon: 'time-outline', tone: 'secondary' },
  waiting: { label: 'Waiting for network', icon: 'cloud-offline-outline', tone: 'warning' },
  sent: { label: 'Sent', icon: 'checkmark', tone: 'secondary' },
  read: { label: 'Read', icon: 'checkmark-done', tone: 'primary' },
  refused: { label: 'Not sent', icon: 'alert-circle', tone: 'danger' },
};

export default function MessageBubble({ row, senderName, today, onOpenUrl, onResolve }) {
  const styles = useStyles();
  const { label, icon, tone } = DELIVERY_STYLES[row.delivery];
  return (
    <Column gap="xs" align={row.isOwn ? 'flex-end' : 'flex-start'}>
      {row.isFirstOfDay && (
        <AppText variant="caption" tone="secondary" style={styles.daySeparator}>
          {formatRelativeDate(row.date, today)}
        </AppText>
      )}
      <View style={[styles.bubble, row.isOwn ? styles.ownBubble : styles.otherBubble]}>
        <MessageText body={row.body} tone={row.isOwn ? 'onFill' : 'text'} onOpenUrl={onOpenUrl} />
      </View>
      <Row gap="xs" accessible>
        <AppText variant="caption" tone="secondary">
          {!row.isOwn && `${senderName} · `}
          {formatClockTime(row.sentAt)}
        </AppText>
        {row.isOwn && (
          <>
            <Icon name={icon} tone={tone} size={14} />
            <AppText variant="caption" tone={tone}>
              {row.reason ? `${label}. ${row.reason}` : label}
            </AppText>
          </>
        )}
      </Row>
      {row.delivery === 'refused' && (
        <Button label="Retry or discard" variant="tonal" isCompact onPress={onResolve} />
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  daySeparator: { alignSelf: 'center', paddingVertical: SPACING.sm },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  ownBubble: { borderBottomRightRadius: SPACING.xs, backgroundColor: colors.fill },
  otherBubble: {
    borderBottomLeftRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
