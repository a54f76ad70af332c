import { formatClockTime, formatRelativeDate, toDateString } from '@chalkpost/domain/dates';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Column from '../common/Column';
import Row from '../common/Row';
import Tag from '../common/Tag';

function formatSentAt(sentAt, today) {
  const date = toDateString(sentAt);
  return date === today ? formatClockTime(sentAt) : formatRelativeDate(date, today);
}

export default function InboxRow({ link, nameQualifier, today, isSelected, onPress }) {
  const { lastMessage, unreadCounts } = link.summary;
  const isUnread = unreadCounts.trainer > 0;
  return (
    <Card
      borderTone={isSelected ? 'primary' : 'border'}
      aria-current={isSelected || undefined}
      onPress={onPress}
    >
      <Row gap="md">
        <Avatar name={link.clientName} />
        <Column gap="xs" flex={1}>
          <Row>
            <Column flex={1}>
              <AppText variant="strong" numberOfLines={1}>
                {link.clientName}
              </AppText>
            </Column>
            {lastMessage && (
              <AppText variant="caption" tone="secondary">
                {formatSentAt(lastMessage.sentAt, today)}
              </AppText>
            )}
          </Row>
          {nameQualifier && (
            <AppText variant="caption" tone="secondary">
              {nameQualifier}
            </AppText>
          )}
          <Row>
            <Column flex={1}>
              <AppText variant="small" tone={isUnread ? 'text' : 'secondary'} numberOfLines={2}>
                {lastMessage?.senderId === link.trainerId && 'You: '}
                {lastMessage?.preview ?? 'No messages yet'}
              </AppText>
            </Column>
            {isUnread && <Tag label={`${unreadCounts.trainer} unread`} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
