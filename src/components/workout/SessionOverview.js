import { formatDate, formatRelativeDate } from '@chalkpost/domain/dates';
import { formatCount } from '@chalkpost/domain/format';
import { formatVolume } from '@chalkpost/domain/workout/metrics';
import { getSessionUnit } from '@chalkpost/domain/workout/sessionUnits';
import { getSessionTotals } from '@chalkpost/domain/workout/totals';
import { MARK_STYLES } from '../../constants/statusStyles';
import { attachUnits } from '../../utils/text';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Tag from '../common/Tag';

function listTags(session) {
  const exercises = Object.values(session.exercises);
  const commentCount = [session, ...exercises].filter(({ comment }) => comment).length;
  const swapCount = exercises.filter(({ swappedFrom }) => swappedFrom).length;
  const skipCount = exercises.filter(({ isSkipped }) => isSkipped).length;
  return [
    session.completedAt === null && MARK_STYLES.unfinished,
    session.isDeload && { label: 'Deload', icon: 'trending-down', tone: 'info' },
    session.scheduledDate !== session.date && {
      label: `Planned for ${formatDate(session.scheduledDate)}`,
      tone: 'secondary',
    },
    commentCount > 0 && {
      label: formatCount(commentCount, 'comment'),
      icon: 'chatbubble-ellipses',
    },
    swapCount > 0 && {
      label: formatCount(swapCount, 'swap'),
      icon: 'swap-horizontal',
      tone: 'info',
    },
    skipCount > 0 && { label: `${skipCount} skipped`, tone: 'warning' },
  ].filter(Boolean);
}

/** A session in one row: name, date, totals and what stands out. `icon` ends the row. */
export default function SessionOverview({ session, units, today, icon }) {
  const { setCount, volumeKg, minutes } = getSessionTotals(session);
  const unit = getSessionUnit(session, units);
  const tags = listTags(session);
  const facts = [
    formatRelativeDate(session.date, today),
    setCount > 0 && formatCount(setCount, 'set'),
    volumeKg > 0 && `${formatVolume(volumeKg, unit)} ${unit}`,
    minutes && `${minutes} min`,
  ];
  return (
    <Row>
      <Column gap="xs" flex={1}>
        <AppText variant="heading">{session.dayName}</AppText>
        <AppText variant="small" tone="secondary">
          {attachUnits(facts.filter(Boolean).join(' · '))}
        </AppText>
        {tags.length > 0 && (
          <Row gap="xs" wrap>
            {tags.map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </Row>
        )}
      </Column>
      <Icon name={icon} tone="secondary" />
    </Row>
  );
}
