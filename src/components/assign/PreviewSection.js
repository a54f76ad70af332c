import { SIZES } from '../../constants/theme';
import Column from '../common/Column';
import Notice from '../common/Notice';
import SectionTitle from '../common/SectionTitle';
import SchedulePreviewCard from './SchedulePreviewCard';

function joinNames(recipients) {
  return recipients.map(({ name }) => name).join(', ');
}

/** Returns a line for each replaced program, with the clients who lose it. */
function listReplacements(recipients) {
  const titles = new Set(recipients.flatMap(({ effect }) => effect.replacedTitles));
  return [...titles].map((title) => {
    const names = joinNames(
      recipients.filter(({ effect }) => effect.replacedTitles.includes(title)),
    );
    return `${title}: ${names}`;
  });
}

/** Says what Send will do. `form` is the result of useAssignForm. */
export default function PreviewSection({ program, form }) {
  const recipients = form.selectedRecipients;
  const updatedNames = joinNames(recipients.filter(({ effect }) => effect.isUpdate));
  const restartedNames = joinNames(recipients.filter(({ effect }) => effect.isRestart));
  const replacements = listReplacements(recipients);
  const startDates =
    recipients.length > 0
      ? [...new Set(recipients.map(({ startDate }) => startDate))]
      : [form.startDate];

  return (
    <Column>
      <SectionTitle title="Preview" minHeight={SIZES.touchTarget} />
      {replacements.length > 0 && (
        <Notice
          tone="warning"
          icon="swap-horizontal"
          title="From the start date, this replaces"
          detail={replacements.join('\n')}
        />
      )}
      {restartedNames ? (
        <Notice
          tone="warning"
          icon="refresh"
          title="Starts again from week 1"
          detail={restartedNames}
        />
      ) : null}
      {updatedNames ? (
        <Notice tone="success" title="Keeps the schedule and progress" detail={updatedNames} />
      ) : null}
      {startDates.map((date) => (
        <SchedulePreviewCard
          key={date}
          program={program}
          startDate={date}
          today={form.today}
          title={
            startDates.length > 1 &&
            joinNames(recipients.filter(({ startDate }) => startDate === date))
          }
        />
      ))}
    </Column>
  );
}
