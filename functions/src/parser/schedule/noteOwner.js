import { isExercise, isNestedUnder } from '../context/statements.js';

const CUE_PATTERN =
  /\b(?:keep|slow|squeeze|pause|brace|elbows?|knees?|heels?|hips?|chest|back|grip|form|tempo|control|reps?|sets?|bar|band|video|tip|purpose)\b/i;

/** Returns the exercise, day, week or program that the note at `index` is about. */
export function chooseNoteOwner(state, statements, index) {
  const { outline, week, day } = state;
  const statement = statements[index];
  const { line } = statement;
  const previous = statements[index - 1];
  state.lastWorkIndex ??= statements.findLastIndex(
    ({ type }) => type !== 'note' && type !== 'rest',
  );
  const isClosing = index > state.lastWorkIndex;
  const continuesNote =
    previous?.type === 'note' &&
    !line.followsBlank &&
    state.noteOwner &&
    statement.type === 'note' &&
    !statement.isGeneral;
  const exercise = day?.exercises.at(-1);

  let owner = day;
  if (!day) owner = week?.header ? week : outline;
  else if (continuesNote) owner = state.noteOwner;
  else if (isClosing && (line.followsBlank || statement.isGeneral)) owner = outline;
  else if (
    exercise &&
    previous === exercise &&
    statement.type === 'note' &&
    !statement.isGeneral &&
    !line.followsBlank
  ) {
    const isBetweenExercises = isExercise(statements[index + 1]);
    if (isBetweenExercises || isNestedUnder(line, exercise.line) || CUE_PATTERN.test(line.text))
      owner = exercise;
  }
  state.noteOwner = owner;
  return owner;
}
