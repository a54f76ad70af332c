import { useNavigation, useRoute } from '@react-navigation/native';
import EmptyState from '../../../components/common/EmptyState';
import ErrorNotice from '../../../components/common/ErrorNotice';
import QueryBoundary from '../../../components/common/QueryBoundary';
import Screen from '../../../components/common/Screen';
import { useRestoreProgram } from '../../../hooks/programs/useAssignedProgram';
import { openTab } from '../../../utils/navigation';

/** The screen of a route whose program is loading, failed to load or does not exist. */
export default function ProgramFallback({ title, queries }) {
  const navigation = useNavigation();
  const { programId, linkId } = useRoute().params;
  const restoreProgram = useRestoreProgram(programId, linkId);
  const message = restoreProgram
    ? 'You deleted it, but your client still has the copy that you sent.'
    : 'It may have been deleted, or belong to another account.';
  const action = restoreProgram
    ? { label: 'Restore it', isLoading: restoreProgram.isPending, onPress: restoreProgram.mutate }
    : { label: 'Open Programs', onPress: () => openTab(navigation, 'Programs') };

  return (
    <Screen title={title}>
      <ErrorNotice error={restoreProgram?.error} />
      <QueryBoundary queries={queries}>
        {() => (
          <EmptyState
            icon="barbell-outline"
            title="This program isn't in your library"
            message={message}
            action={action}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
