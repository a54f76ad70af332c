import { useProgramDraft, useProgramQuery } from '../../hooks/programs/usePrograms';
import ProgramEditorView from './editor/ProgramEditorView';
import ProgramFallback from './programs/ProgramFallback';

export default function ProgramEditorScreen({ navigation, route }) {
  const { programId } = route.params;
  const programQuery = useProgramQuery(programId);
  const [draft] = useProgramDraft(programId);

  if (!draft && !programQuery.data) {
    return <ProgramFallback title="Program Editor" queries={[programQuery]} />;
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
