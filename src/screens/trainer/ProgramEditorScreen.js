import { useProgramDraft, useProgramQuery } from '../../hooks/programs/usePrograms';
import ProgramEditorView from './editor/ProgramEditorView';
import ProgramFallback from './programs/ProgramFallback';

/** `weekParam` counts from 1. An address can hold any text in its place, or none. */
function parseWeekIndex(weekParam) {
  const weekNumber = Number.parseInt(weekParam, 10);
  return weekNumber > 0 ? weekNumber - 1 : 0;
}

export default function ProgramEditorScreen({ navigation, route }) {
  const { week, ...assignParams } = route.params;
  const { programId } = assignParams;
  const programQuery = useProgramQuery(programId);
  const [draft] = useProgramDraft(programId);

  if (!draft && !programQuery.data) {
    return <ProgramFallback title="Program Editor" queries={[programQuery]} />;
  }
  return (
    <ProgramEditorView
      key={programId}
      programId={programId}
      initialWeekIndex={parseWeekIndex(week)}
      savedProgram={programQuery.data}
      onAssign={() => navigation.navigate('Assign', assignParams)}
    />
  );
}
