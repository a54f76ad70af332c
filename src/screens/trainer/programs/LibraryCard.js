import ProgramCard from '../../../components/library/ProgramCard';
import { useProgramDraft } from '../../../hooks/programs/usePrograms';

/** A ProgramCard that shows whether this device holds unsaved edits of its program. */
export default function LibraryCard(cardProps) {
  const [draft] = useProgramDraft(cardProps.summary.id);
  return <ProgramCard {...cardProps} hasDraft={draft !== null} />;
}
