import { getFirstName } from '@chalkpost/domain/format';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ActionSheet from '../../../components/common/ActionSheet';
import Button from '../../../components/common/Button';
import { useToast } from '../../../context/ToastContext';
import { useCreateClientCopy } from '../../../hooks/programs/useAssignedProgram';
import { useProgramClients } from '../../../hooks/programs/useProgramClients';
import { describeError } from '../../../utils/errors';

/** Opens the editor at `weekNumber`. If clients share the program, first asks who the edit is for. */
export default function EditProgramButton({ link, schedule, weekNumber, accessibleName }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const listClients = useProgramClients();
  const createCopy = useCreateClientCopy(link, schedule);
  const [isChoosing, setIsChoosing] = useState(false);
  const clientCount = listClients(schedule.programId).length;

  function openEditor(programId) {
    navigation.navigate('ProgramEditor', {
      programId,
      linkId: link.id,
      startDate: schedule.startDate,
      week: String(weekNumber),
    });
  }

  function openCopy() {
    createCopy.mutate(undefined, {
      onSuccess: (copy) => openEditor(copy.id),
      onError: (error) => showToast(describeError(error).message),
    });
  }

  const actions = [
    {
      title: `Only for ${getFirstName(link.clientName)}`,
      subtitle: 'Edit their own copy. It keeps their schedule',
      icon: 'person-outline',
      onPress: openCopy,
    },
    {
      title: 'The shared program',
      subtitle: `${clientCount} clients are on it. You choose who gets the edit`,
      icon: 'people-outline',
      onPress: () => openEditor(schedule.programId),
    },
  ];

  return (
    <>
      <Button
        label="Edit"
        aria-label={accessibleName}
        variant="tonal"
        isCompact
        isLoading={createCopy.isPending}
        onPress={() => (clientCount > 1 ? setIsChoosing(true) : openEditor(schedule.programId))}
      />
      {isChoosing && (
        <ActionSheet
          title={`Edit ${schedule.title}`}
          actions={actions}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
