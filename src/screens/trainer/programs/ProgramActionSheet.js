import { formatDate } from '@chalkpost/domain/dates';
import { useNavigation } from '@react-navigation/native';
import ActionSheet from '../../../components/common/ActionSheet';
import Avatar from '../../../components/common/Avatar';
import ConfirmDialog from '../../../components/common/ConfirmDialog';
import TitleSheet from '../../../components/library/TitleSheet';
import { useToast } from '../../../context/ToastContext';
import {
  useDeleteProgram,
  useDuplicateProgram,
  useRenameProgram,
} from '../../../hooks/programs/useLibraryActions';

/** A program's menu, or the sheet of the chosen `action`. `clients` are those on it. */
export default function ProgramActionSheet({ summary, clients, action, onChooseAction, onClose }) {
  const { id: programId, title } = summary;
  const navigation = useNavigation();
  const showToast = useToast();
  const renameProgram = useRenameProgram(programId);
  const duplicateProgram = useDuplicateProgram(programId);
  const deleteProgram = useDeleteProgram(programId);

  function finishAction(message) {
    onClose();
    showToast(message);
  }

  if (action === 'rename') {
    return (
      <TitleSheet
        title="Rename program"
        initialTitle={title}
        mutation={renameProgram}
        onSaved={() => finishAction('Program renamed')}
        onClose={onClose}
      />
    );
  }
  if (action === 'duplicate') {
    return (
      <TitleSheet
        title="Duplicate program"
        submitLabel="Duplicate"
        initialTitle={`${title} (copy)`}
        mutation={duplicateProgram}
        onSaved={() => finishAction('Program duplicated')}
        onClose={onClose}
      />
    );
  }
  if (action === 'delete') {
    const onSuccess = () => finishAction('Program deleted');
    return (
      <ConfirmDialog
        title={`Delete ${title}?`}
        message="This can't be undone. Clients you sent it to keep their schedule and their logs."
        confirmLabel="Delete"
        isDestructive
        isLoading={deleteProgram.isPending}
        error={deleteProgram.error}
        onConfirm={() => deleteProgram.mutate(undefined, { onSuccess })}
        onCancel={onClose}
      />
    );
  }

  const clientActions = clients.map(({ linkId, name, nameQualifier, startDate }) => ({
    key: linkId,
    title: name,
    caption: nameQualifier,
    subtitle: `From ${formatDate(startDate)}`,
    leading: <Avatar name={name} />,
    onPress: () => navigation.navigate('ClientDetail', { linkId }),
  }));
  const menuActions = [
    {
      title: 'Assign',
      icon: 'paper-plane-outline',
      onPress: () => navigation.navigate('Assign', { programId }),
    },
    clients.length > 0 && {
      title: `See who is on it (${clients.length})`,
      icon: 'people-outline',
      onPress: () => onChooseAction('clients'),
    },
    { title: 'Rename', icon: 'create-outline', onPress: () => onChooseAction('rename') },
    { title: 'Duplicate', icon: 'copy-outline', onPress: () => onChooseAction('duplicate') },
    {
      title: 'Delete',
      icon: 'trash-outline',
      tone: 'danger',
      onPress: () => onChooseAction('delete'),
    },
  ];
  const actions = action === 'clients' ? clientActions : menuActions;
  return <ActionSheet key={action} title={title} actions={actions} onClose={onClose} />;
}
