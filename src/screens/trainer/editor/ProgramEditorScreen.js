import ProgramFallback from '../../../components/editor/ProgramFallback';
import { useProgramDraft, useProgramQuery } from '../../../hooks/programs/usePrograms';
import { openTab } from '../../../utils/navigation';
import ProgramEditorView from './ProgramEditorView';

export default function ProgramEditorScreen({ navigation, route }) {
  const { programId } = route.params;
  const programQuery = useProgramQuery(programId);
  const [draft] = useProgramDraft(programId);

  if (!draft && !programQuery.data) {
    return (
      <ProgramFallback
        title="Program Editor"
        queries={[programQuery]}
        onOpenLibrary={() => openTab(navigation, 'Programs')}
      />
    );
  }
  return (
    <ProgramEditorView
      key={programId}
      programId={programId}
      savedProgram={programQuery.data}
      onAssign={() => navigation.navigate('Assign', route.params)}
    />
  );
}
