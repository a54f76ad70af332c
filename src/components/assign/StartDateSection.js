import { formatDate } from '@chalkpost/domain/dates';
import { getFirstName } from '@chalkpost/domain/format';
import { SIZES } from '../../constants/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Column from '../common/Column';
import SectionTitle from '../common/SectionTitle';
import SwitchRow from '../common/SwitchRow';
import StartDatePicker from '../program/StartDatePicker';

function describeLiveRecipients(recipients) {
  if (recipients.length > 1) return `${recipients.length} clients are already on this program`;
  const [{ name, liveStartDate }] = recipients;
  return `${getFirstName(name)} is on this program from ${formatDate(liveStartDate)}`;
}

/** `form` is the result of useAssignForm. */
export default function StartDateSection({ form }) {
  const liveRecipients = form.selectedRecipients.filter(({ liveStartDate }) => liveStartDate);
  const keptCount = form.keepsStartDates ? liveRecipients.length : 0;
  const needsDate = keptCount === 0 || keptCount < form.selectedRecipients.length;
  return (
    <Column>
      <SectionTitle title="Start date" minHeight={SIZES.touchTarget} />
      {liveRecipients.length > 0 && (
        <Card>
          <SwitchRow
            title="Keep current start date"
            subtitle={describeLiveRecipients(liveRecipients)}
            value={form.keepsStartDates}
            onValueChange={form.setKeepsStartDates}
          />
        </Card>
      )}
      {needsDate && keptCount > 0 && (
        <AppText variant="label" tone="secondary">
          For everyone else
        </AppText>
      )}
      {needsDate && (
        <StartDatePicker
          value={form.startDate}
          today={form.today}
          followOnDate={form.followOnDate}
          onChange={form.setStartDate}
        />
      )}
    </Column>
  );
}
