import { useNavigation } from '@react-navigation/native';
import TitleSheet from '../../../components/library/TitleSheet';
import { useCreateProgram } from '../../../hooks/programs/useLibraryActions';

export default function NewProgramSheet({ onClose }) {
  const navigation = useNavigation();
  const createProgram = useCreateProgram();

  function handleCreated({ id }) {
    onClose();
    navigation.navigate('ProgramEditor', { programId: id });
  }

  return (
    <TitleSheet
      title="New program"
      submitLabel="Create"
      mutation={createProgram}
      onSaved={handleCreated}
      onClose={onClose}
    />
  );
}
