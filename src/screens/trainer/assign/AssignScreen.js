import { hasUnresolvedFlags, isWorkoutDay, listDays } from '@chalkpost/domain/programs';
import EmptyState from '../../../components/common/EmptyState';
import Screen from '../../../components/common/Screen';
import ProgramFallback from '../../../components/editor/ProgramFallback';
import { useActiveLinksQuery } from '../../../hooks/links/useLinks';
import { useProgramQuery } from '../../../hooks/programs/usePrograms';
import { openTab } from '../../../utils/navigation';
import AssignView from './AssignView';

/** Returns the EmptyState props that say why `program` cannot be sent yet, or null. */
function getBlockedState(program, links, { onEdit, onInvite }) {
  const editAction = { label: 'Edit program', onPress: onEdit };
  if (hasUnresolvedFlags(program)) {
    return {
      icon: 'warning-outline',
      tone: 'warning',
      title: 'Some lines still need your review',
      message: 'Your program is saved. Resolve its amber lines to send it.',
      action: editAction,
    };
  }
  if (!listDays(program).some(isWorkoutDay)) {
    return {
      icon: 'barbell-outline',
      title: 'This program has no workouts',
      message: 'Your program is saved. Add an exercise to send it.',
      action: editAction,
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
  const { programId, linkId } = route.params;
  const programQuery = useProgramQuery(programId);
  const linksQuery = useActiveLinksQuery();
  const program = programQuery.data;
  const links = linksQuery.data;

  if (!program || !links) {
    return (
      <ProgramFallback
        title="Assign"
        queries={[programQuery, linksQuery]}
        onOpenLibrary={() => openTab(navigation, 'Programs')}
      />
    );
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
  return <AssignView key={programId} program={program} links={links} initialLinkId={linkId} />;
}
