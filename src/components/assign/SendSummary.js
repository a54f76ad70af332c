import { formatDate } from '@chalkpost/domain/dates';
import { formatCount } from '@chalkpost/domain/format';
import AppText from '../common/AppText';

/** One line beside Send, since a long client list pushes the start date and preview out of view. */
export default function SendSummary({ recipients }) {
  if (recipients.length === 0) return null;
  const startDate = recipients.find(({ effect }) => !effect.isUpdate)?.startDate;
  const replacedCount = recipients.flatMap(({ effect }) => effect.replacedTitles).length;
  return (
    <AppText variant="small" tone={replacedCount > 0 ? 'warning' : 'secondary'} align="center">
      {startDate ? `Starts ${formatDate(startDate)}` : 'Same start date'}
      {replacedCount > 0 && ` · replaces ${formatCount(replacedCount, 'program')}`}
    </AppText>
  );
}
