import { useState } from 'react';
import { ScrollView } from 'react-native';
import Button from '../../../components/common/Button';
import SectionTitle from '../../../components/common/SectionTitle';
import { getContentStyle } from '../../../components/common/Screen';
import { useToday } from '../../../hooks/common/useNow';
import ExerciseProgress from '../../client/progress/ExerciseProgress';
import SessionList from '../../client/progress/SessionList';
import SessionLogCard from './SessionLogCard';

/** The client's workouts, live, with the newest one expanded; or their charts. */
export default function LogsTab({ link }) {
  const today = useToday(link.summary?.timeZone);
  const [isShowingCharts, setIsShowingCharts] = useState(false);
  const [expansionById, setExpansionById] = useState({});

  function renderSession(session, index) {
    const isExpanded = expansionById[session.id] ?? index === 0;
    return (
      <SessionLogCard
        link={link}
        session={session}
        today={today}
        isExpanded={isExpanded}
        onToggle={() => setExpansionById({ ...expansionById, [session.id]: !isExpanded })}
      />
    );
  }

  const header = (
    <SectionTitle title={isShowingCharts ? 'Charts and records' : 'Workouts'}>
      <Button
        label={isShowingCharts ? 'Workouts' : 'Charts'}
        icon={isShowingCharts ? 'list' : 'stats-chart'}
        variant="tonal"
        isCompact
        onPress={() => setIsShowingCharts(!isShowingCharts)}
      />
    </SectionTitle>
  );

  if (!isShowingCharts) {
    return (
      <SessionList
        link={link}
        header={header}
        emptyMessage="Each set appears here as soon as it is logged."
        renderSession={renderSession}
      />
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={getContentStyle()}>
      {header}
      <ExerciseProgress link={link} today={today} />
    </ScrollView>
  );
}
