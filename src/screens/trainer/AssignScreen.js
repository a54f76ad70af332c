import { isWorkoutDay, listDays } from '@chalkpost/domain/programs';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import { useActiveLinksQuery } from '../../hooks/links/useLinks';
import { useProgramQuery } from '../../hooks/programs/usePrograms';
import AssignView from './assign/AssignView';
import ProgramFallback from './programs/ProgramFallback';

/** Returns the EmptyState props that say why `program` cannot be sent yet, or null. */
function getBlockedState(program, links, { onEdit, onInvite }) {
  if (!listDays(program).some(isWorkoutDay)) {
    return {
      icon: 'barbell-outline',
      title: 'This program has no workouts',
      message: 'Your program is saved. Add an exercise to send it.',
      action: { label: 'Edit program', onPress: onEdit },
    };
  }
  if (links.length === 0) {
    return {
      icon: 'person-add-outline',
      title: 'No clients yet',
      message: 'Your program is saved in Programs, ready to send when a client joins.',
      action: { label: 'Invite a client', onPress: onInvite },
    };
  }
  return null;
}

export default function AssignScreen({ navigation, route }) {
  const { programId, linkId, startDate } = route.params;
  const programQuery = useProgramQuery(programId);
  const linksQuery = useActiveLinksQuery();
  const program = programQuery.data;
  const links = linksQuery.data;

  if (!program || !links) {
    return <ProgramFallback title="Assign" queries={[programQuery, linksQuery]} />;
  }

  const blockedState = getBlockedState(program, links, {
    onEdit: () => navigation.popTo('ProgramEditor', route.params),
    onInvite: () => navigation.navigate('Invite'),
  });
  if (blockedState) {
    return (
      <Screen title="Assign" subtitle={program.title}>
        <EmptyState {...blockedState} />
      </Screen>
    );
  }
  return (
    <AssignView
      key={programId}
      program={program}
      links={links}
      initialLinkId={linkId}
      editedStartDate={startDate}
    />
  );
}
