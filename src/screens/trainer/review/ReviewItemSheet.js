import { createInitialSlot, describeNote, listCopies } from '@chalkpost/domain/review/notes';
import Notice from '../../../components/common/Notice';
import DetailsSheet from '../../../components/editor/DetailsSheet';
import DayEditorSheet from '../../../components/program/DayEditorSheet';
import SlotEditorSheet from '../../../components/program/SlotEditorSheet';
import NoteSheet from '../../../components/review/NoteSheet';
import SourceQuote from '../../../components/review/SourceQuote';

/** A header other than a day's or the title, such as "Weeks 1-3", is corrected in the text. */
export function hasEditForm({ flag, owner }) {
  return flag?.kind !== 'header' || Boolean(owner.slots) || flag.text === owner.title;
}

/** The sheet for a tapped `row` of Review: its original text, and the form that changes it. */
export default function ReviewItemSheet({
  row,
  program,
  commands,
  getStrips,
  onClose,
  ...unitProps
}) {
  const { type, owner, flag } = row;

  function getSheetProps(saveChanges) {
    function onSave(changes) {
      saveChanges(changes);
      onClose();
    }
    return { ...unitProps, onSave, onClose };
  }

  function renderSource(text, lineNumbers, copyCount) {
    return (
      <>
        <SourceQuote text={text} strips={getStrips(lineNumbers)} />
        {flag && <Notice tone="warning" title={flag.reason} />}
        {copyCount > 1 && (
          <Notice title={`Changes apply to all ${copyCount} days with this line`} />
        )}
      </>
    );
  }

  if (type === 'slot') {
    const sheetProps = getSheetProps((changes) => commands.editSlot(owner, changes));
    return (
      <SlotEditorSheet slot={owner} {...sheetProps}>
        {renderSource(owner.sourceLine, owner.lineNumbers, listCopies(program, owner).length)}
      </SlotEditorSheet>
    );
  }

  if (type === 'note') {
    const note = describeNote(program, owner, row.text);
    const sheetProps = getSheetProps((changes) => commands.convertNote(note, changes));
    const handleRemove = () => {
      commands.removeNote(note);
      onClose();
    };
    return (
      <NoteSheet slot={createInitialSlot(note.text)} onRemove={handleRemove} {...sheetProps}>
        {renderSource(note.sourceLine, note.lineNumbers, note.ownerIds.length)}
      </NoteSheet>
    );
  }

  const sheetProps = getSheetProps((changes) =>
    flag ? commands.resolveFlag(flag, 'edit', changes) : commands.editOwner(owner, changes),
  );
  const source = flag && renderSource(flag.text, flag.lineNumbers, flag.ownerIds.length);

  if (flag && flag.kind !== 'header') {
    return (
      <SlotEditorSheet slot={row.guess ?? createInitialSlot(flag.text)} {...sheetProps}>
        {source}
      </SlotEditorSheet>
    );
  }

  if (owner.id === program.id) {
    const handleEdit = ({ title, notes }) => sheetProps.onSave({ title, notes });
    return <DetailsSheet program={program} onEdit={handleEdit} onClose={onClose} />;
  }

  return (
    <DayEditorSheet day={owner} {...sheetProps}>
      {source}
    </DayEditorSheet>
  );
}
