import { describesRest } from '../headers/restDay.js';
import { opensBlock } from '../segments/instructions.js';
import { recognizeExercise } from '../segments/recognition.js';
import { isExercise, isNameOnly, isVolumeLine } from '../statements.js';
import { countContentWords, hasScheme } from '../terms.js';
import { tokenize } from '../tokens/lexer.js';
import { ADVICE_WORDS, NON_EXERCISE_WORDS, PROSE_WORDS } from '../vocabulary.js';
import { hasAnyOf, isOneOf } from '../wordSet.js';
import { resolveExercise } from './exerciseRole.js';
import { givesOnlyRest, isWordy } from './valueFacts.js';

const MAX_UNKNOWN_NAME_WORDS = 4;

/** Tells whether the numbers after `index` belong to it, and not to a list of names below them. */
function isFollowedByOwnValues(statements, index) {
  const [next, second, third] = statements.slice(index + 1, index + 4);
  if (next?.type !== 'values' || next.isTentative || next.isInline) return false;
  if (next.terms.some(opensBlock) || next.terms.some(({ label }) => label === 'duration'))
    return false;
  if (statements[index].type === 'heading' && isWordy(next.terms) && !hasScheme(next.terms))
    return false;
  return (isVolumeLine(next) || isVolumeLine(second)) && !(isNameOnly(second) && isNameOnly(third));
}

/** "Lunges down the hall" asks for lunges. The plural tells it from a cue such as "Squat low". */
function startsWithExercise({ terms, text }) {
  const [mention] = recognizeExercise(text).mentions;
  const isTalk = hasAnyOf(terms, PROSE_WORDS) || hasAnyOf(terms, ADVICE_WORDS);
  return mention?.offset === 0 && /[^s]s$/i.test(mention.matchedText) && !isTalk;
}

/** An unknown name with no numbers is still an exercise if it is an item in a list of them. */
function isListedAmongExercises(statement, previous, next) {
  const { type, line, terms } = statement;
  if (type !== 'note') return false;
  if (startsWithExercise(statement) && isExercise(previous) && !line.followsBlank) return true;
  if (countContentWords(terms) > MAX_UNKNOWN_NAME_WORDS) return false;
  if (hasAnyOf(terms, NON_EXERCISE_WORDS) || hasAnyOf(terms, '= :') || terms.at(-1).type === 'link')
    return false;
  if (isExercise(previous) && line.indent > previous.line.indent) return false;
  const isSibling = (other) =>
    isExercise(other) &&
    other.line.listStyle === line.listStyle &&
    other.line.indent === line.indent;
  if (line.listStyle) return isSibling(previous) || isSibling(next);
  const namesEquipment = isOneOf(terms[0], 'cable machine smith db dumbbell bb barbell kb');
  const isAmongNames = isNameOnly(previous) && isNameOnly(next) && !line.text.endsWith('.');
  return isSibling(previous) && !line.followsBlank && (namesEquipment || isAmongNames);
}

/** "Nothing, enjoy it" is a rest day when it is all that stands under a day's label. */
function givesDayOff({ type, text }, previous, next) {
  if (
    type !== 'note' ||
    previous?.type !== 'day' ||
    isExercise(next) ||
    next?.type === 'heading' ||
    next?.line.listStyle
  )
    return false;
  return describesRest(tokenize(text));
}

/** A line between a name and its sets describes them: "Warm-up sets:", "Chest and triceps". */
function belongsToExerciseAbove({ type, line, terms, fallback }, lastWork) {
  if (isNameOnly(lastWork) && !line.followsBlank) return true;
  return (
    type === 'heading' &&
    lastWork !== null &&
    !fallback.name.entry &&
    hasAnyOf(terms, 'warm_up main sets')
  );
}

function resolveStatement(statements, index, previous, lastWork) {
  const [statement, next] = [statements[index], statements[index + 1]];
  const { type, fallback } = statement;
  if (type === 'exercise') return [resolveExercise(statements, index, previous, lastWork)];
  if (givesDayOff(statement, previous, next)) return [{ ...statement, type: 'restDay' }];
  if (statement.asValues && isNameOnly(previous) && !statement.line.followsBlank)
    return [statement.asValues];
  if (!fallback || type === 'values') return [statement];
  const hasOwnValues = isFollowedByOwnValues(statements, index);
  if (type === 'day')
    return hasOwnValues && fallback.name.entry
      ? [{ ...statement, subtitle: '' }, fallback]
      : [statement];
  const isName = hasOwnValues
    ? !belongsToExerciseAbove(statement, lastWork)
    : isListedAmongExercises(statement, previous, next);
  return [isName ? fallback : statement];
}

/** Settles the statements that can be told only from their neighbours. */
export function resolveRoles(statements) {
  const resolved = [];
  let lastWork = null;
  statements.forEach((_, index) => {
    resolved.push(...resolveStatement(statements, index, resolved.at(-1), lastWork));
    const current = resolved.at(-1);
    if (current.type === 'day') lastWork = null;
    else if (
      isExercise(current) ||
      (lastWork && current.type === 'values' && !givesOnlyRest(current.terms))
    )
      lastWork = current;
  });
  return resolved;
}
