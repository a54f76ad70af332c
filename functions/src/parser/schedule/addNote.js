import { MAX_SLOTS_PER_DAY } from '@chalkpost/domain/limits';
import { isNestedUnder, isStyled } from '../lines/layout.js';
import { isExercise, listSourceTerms, listTermsOutsideAdvice, toNote } from '../statements.js';
import { isOneOf } from '../wordSet.js';

const CUE_PATTERN =
  /\b(?:keep|slow|squeeze|pause|brace|elbows?|knees?|heels?|hips?|chest|back|grip|form|tempo|control|reps?|sets?|bar|band|video|https?|tip|purpose)\b/i;

function isAboutExercise({ type, line, isGeneral }, exercise, next) {
  if (type !== 'note' || isGeneral || line.followsBlank) return false;
  if (isStyled(line) && isExercise(next) && !isNestedUnder(line, exercise.line)) return false;
  return isExercise(next) || isNestedUnder(line, exercise.line) || CUE_PATTERN.test(line.text);
}

function chooseOwner({ outline, week, day, noteOwner }, statements, index, isClosing) {
  const [previous, statement, next] = [-1, 0, 1].map((offset) => statements[index + offset]);
  const { type, line, isGeneral } = statement;
  if (!day) return week?.header ? week : outline;
  const startsParagraph = line.followsBlank || isGeneral;
  if (type === 'note' && previous?.type === 'note' && !startsParagraph) return noteOwner;
  if (isClosing && startsParagraph) return outline;
  return previous === day.exercises.at(-1) && isAboutExercise(statement, previous, next)
    ? previous
    : day;
}

/** Returns the rest times of a note, such as "Note: slow, 90s rest", unless they are advice. */
function listRestTimes(note) {
  const content = listSourceTerms(note).filter((term) => !isOneOf(term, 'note notes'));
  return listTermsOutsideAdvice({ terms: content }).filter(({ label }) => label === 'rest');
}

/** A rest time serves the exercises since the last one, and "between rounds" only their circuit. */
function shareRest({ day, section, noteOwner }, statement, next) {
  const block = day?.exercises.at(-1)?.block;
  const isForCircuit = block && /round|circuit/i.test(statement.line.text);
  if (!isForCircuit) noteOwner.sharedRest ??= statement;
  if (!day) return;
  const headsList = statement.line.followsBlank && isExercise(next) && !next.line.followsBlank;
  if (section || headsList || day.exercises.length === 0) day.sectionRest = statement;
  else
    for (const exercise of day.exercises.slice(-MAX_SLOTS_PER_DAY))
      if (!isForCircuit || exercise.block === block) exercise.sharedRest ??= statement;
}

/**
 * Attaches the statement at `index` as a note to the exercise, day, week or program that it is
 * about. `isClosing` says that only notes follow it.
 */
export function addNote(state, statements, index, isClosing) {
  const statement = statements[index];
  state.noteOwner = chooseOwner(state, statements, index, isClosing);
  state.noteOwner.notes.push(toNote(statement));
  const restTerms = listRestTimes(statement);
  if (statement.type === 'rest') shareRest(state, statement, statements[index + 1]);
  else if (isExercise(state.noteOwner) && restTerms.length === 1)
    state.noteOwner.sharedRest = { line: statement.line, terms: restTerms };
}
