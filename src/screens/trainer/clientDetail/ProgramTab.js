import { countDaysBetween, formatDate } from '@chalkpost/domain/dates';
import { getFirstName } from '@chalkpost/domain/format';
import { summarizeClient } from '@chalkpost/domain/roster';
import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import EmptyState from '../../../components/common/EmptyState';
import Row from '../../../components/common/Row';
import { getContentStyle } from '../../../components/common/Screen';
import AdherenceRow from '../../../components/roster/AdherenceRow';
import ClientTags from '../../../components/roster/ClientTags';
import { useNow } from '../../../hooks/common/useNow';
import ScheduleCard from './ScheduleCard';

function describeSchedule({ startDate, weekCount }, today) {
  if (startDate > today) return `Starts ${formatDate(startDate)}`;
  if (weekCount === 1) return `Repeats every week since ${formatDate(startDate)}`;
  return `Week ${Math.floor(countDaysBetween(startDate, today) / 7) + 1} of ${weekCount}`;
}

export default function ProgramTab({ link }) {
  const navigation = useNavigation();
  const client = summarizeClient(link, useNow());
  const { schedule, today } = client;

  function openEditor() {
    navigation.navigate('ProgramEditor', { programId: schedule.programId, linkId: link.id });
  }

  return (
    <ScrollView contentContainerStyle={getContentStyle()}>
      {schedule ? (
        <Card gap="md">
          <Row>
            <Column gap="none" flex={1}>
              <AppText variant="heading" role="heading" aria-level={2}>
                {schedule.title}
              </AppText>
              <AppText variant="small" tone="secondary">
                {describeSchedule(schedule, today)}
              </AppText>
            </Column>
            <Button
              label="Edit"
              aria-label="Edit program"
              variant="tonal"
              isCompact
              onPress={openEditor}
            />
          </Row>
          <ClientTags client={client} />
          <AdherenceRow client={client} />
        </Card>
      ) : (
        <EmptyState
          icon="barbell-outline"
          title="No program"
          message={`Paste one the way you would text it, and send it to ${getFirstName(client.name)}.`}
        />
      )}
      {link.schedules.length > 0 && <ScheduleCard link={link} today={today} />}
    </ScrollView>
  );
}
