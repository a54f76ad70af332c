import { formatDate } from '@chalkpost/domain/dates';
import { getFirstName } from '@chalkpost/domain/format';
import { summarizeClient } from '@chalkpost/domain/roster';
import { getProgramEndDate, listLiveSchedules } from '@chalkpost/domain/schedule';
import { ScrollView } from 'react-native';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import { getContentStyle } from '../../../components/common/Screen';
import AdherenceRow from '../../../components/roster/AdherenceRow';
import ClientTags from '../../../components/roster/ClientTags';
import { useNow } from '../../../hooks/common/useNow';
import AssignedProgramRow from './AssignedProgramRow';
import ScheduleCard from './ScheduleCard';

function describeMissingProgram({ clientName, schedules }) {
  const firstName = getFirstName(clientName);
  const lastSchedule = schedules.at(-1);
  if (!lastSchedule) return `Paste one the way you would text it, and send it to ${firstName}.`;
  const endDate = formatDate(getProgramEndDate(lastSchedule));
  return `${lastSchedule.title} ended on ${endDate}. Send ${firstName} the next one.`;
}

export default function ProgramTab({ link }) {
  const client = summarizeClient(link, useNow());
  const { today } = client;
  const [schedule, ...queuedSchedules] = listLiveSchedules(link.schedules, today);

  return (
    <ScrollView contentContainerStyle={getContentStyle()}>
      {schedule ? (
        <Card gap="md">
          <AssignedProgramRow link={link} schedule={schedule} today={today} />
          <ClientTags client={client} />
          <AdherenceRow client={client} />
        </Card>
      ) : (
        <EmptyState
          icon="barbell-outline"
          title="No program"
          message={describeMissingProgram(link)}
        />
      )}
      {queuedSchedules.map((queuedSchedule) => (
        <Card key={queuedSchedule.assignmentId}>
          <AssignedProgramRow link={link} schedule={queuedSchedule} today={today} isQueued />
        </Card>
      ))}
      {link.schedules.length > 0 && <ScheduleCard link={link} today={today} />}
    </ScrollView>
  );
}
