import { DOUBTS } from '../doubts.js';
import { opensBlock } from '../segments/blockPrefix.js';
import { HEADING_RANKS } from '../segments/headings.js';
import { describesRest } from '../segments/restDay.js';
import { markEvidence } from '../segments/evidence.js';
import { hasScheme, isContentWord, isValue } from '../segments/terms.js';
import { NON_EXERCISE_WORDS } from '../segments/vocabulary.js';
import { tokenize } from '../tokens/lexer.js';
import { hasWordIn } from '../wordSet.js';
import {
  findNextIndex,
  getStatementText,
  hasVolume,
  isExercise,
  isNameOnly,
  isNestedUnder,
  isVolumeLine,
  toNote,
} from './statements.js';

const MAX_NAME_WORDS = 7;
const MAX_LIST_NUMBER = 12;

const isPrescribed = (statement) =>
  isExercise(statement) && !statement.isUnconfirmed && hasVolume(statement);

/** "Warm-up (5 minutes)" above a list heads it; "Cardio 20 min" alone is an exercise. */
function isTimedHeading(statement, next) {
  const { terms } = statement.parts[0];
  const values = terms.filter(isValue);
  const isDuration = values.length === 1 && values[0].unit === 'seconds' && values[0].factor > 1;
  if (!isDuration || !(statement.headingRank || statement.isUnconfirmed)) return false;
  const isBracketed =
    terms.findIndex(({ type }) => type === 'open') >= 0 &&
    terms.findIndex(({ type }) => type === 'open') < terms.indexOf(values[0]);
  const { line } = statement;
  if (line.headingStyle || (isBracketed && !statement.name.entry)) return true;
  const hasList = next && next.line !== line && /^(exercise|values|note)$/.test(next.type);
  return hasList && (isBracketed || line.text.endsWith(':') || isNestedUnder(next.line, line));
}

/** Tells whether the numbers after `index` belong to it, and not to a list of names below them. */
function isFollowedByOwnValues(statements, index) {
  const next = statements[index + 1];
  if (next?.type !== 'values' || next.isTentative || next.isInline || next.terms.some(opensBlock))
    return false;
  if (!isVolumeLine(next) && !isVolumeLine(statements[index + 2])) return false;
  const headsList = isNameOnly(statements[index + 2]) && isNameOnly(statements[index + 3]);
  return !headsList && !next.terms.some(({ label }) => label === 'duration');
}

/** The "1" of "1 Goblet squat" numbers the exercise if its sets and reps are on the next line. */
function startsWithListNumber([first, ...others], next) {
  const isSmallNumber = isValue(first) && !first.unit && first.amount.max <= MAX_LIST_NUMBER;
  return isSmallNumber && !others.some(isValue) && isVolumeLine(next) && hasScheme(next.terms);
}

function resolveExercise(statement, previous, next) {
  const { line, parts } = statement;
  if (isTimedHeading(statement, next)) {
    return {
      type: 'heading',
      line,
      text: getStatementText(statement),
      terms: parts[0].terms,
      rank: statement.headingRank ?? HEADING_RANKS.section,
    };
  }
  const awaitsValues = isNameOnly(previous) || previous?.type === 'values';
  const isDescribedSet =
    statement.name.certainty === 'unknown' ||
    (isNameOnly(previous) &&
      (!statement.name.entry || parts[0].terms.filter(isContentWord).length > MAX_NAME_WORDS));
  if (
    statement.mayBeValues &&
    awaitsValues &&
    isDescribedSet &&
    (isNameOnly(previous) || (hasScheme(parts[0].terms) && isVolumeLine(previous)))
  ) {
    markEvidence(parts[0].terms, null);
    return { type: 'values', line, terms: parts[0].terms };
  }
  if (startsWithListNumber(parts[0].terms, next))
    return {
      ...statement,
      isUnconfirmed: false,
      parts: [{ line, terms: parts[0].terms.slice(1) }],
    };
  if (statement.isSentence && !hasScheme(parts[0].terms))
    return { ...toNote(statement), terms: parts[0].terms };
  if (!statement.isUnconfirmed) return statement;
  const isAmongExercises =
    isPrescribed(previous) ||
    isPrescribed(next) ||
    /^(values|day|heading)$/.test(previous?.type) ||
    isNameOnly(next);
  const value = parts[0].terms.find(isValue);
  const isCountedLikeExercise =
    value.unit === 'reps' ||
    (value.unit === 'seconds' && value.factor === 1 && value.spelling !== ':');
  if (!isAmongExercises && !(isCountedLikeExercise && (line.listStyle || isExercise(next))))
    return toNote(statement);
  const isBareSuffix =
    !value.unit &&
    !statement.mayBeValues &&
    !parts[0].terms.some(({ type }) => type === 'times') &&
    parts[0].terms.filter(isValue).length === 1;
  return { ...statement, isUnconfirmed: false, doubts: isBareSuffix ? [DOUBTS.unknownName] : [] };
}

/** An unknown name with no numbers is still an exercise if it is an item in a list of them. */
function isListedAmongExercises({ line, fallback }, previous, next) {
  const isSubItem = isExercise(previous) && line.indent > previous.line.indent;
  const isSibling = (other) =>
    !isSubItem &&
    isExercise(other) &&
    other.line.listStyle === line.listStyle &&
    other.line.indent === line.indent;
  return (
    fallback.name.terms.length <= 4 &&
    !hasWordIn(fallback.name.terms, NON_EXERCISE_WORDS) &&
    line.listStyle !== '' &&
    (isSibling(previous) || isSibling(next))
  );
}

/** "Nothing, enjoy it" is a rest day when it is all that stands under a day's label. */
function givesDayOff({ type, text }, previous, next) {
  return (
    type === 'note' &&
    previous?.type === 'day' &&
    !isExercise(next) &&
    next?.type !== 'heading' &&
    describesRest(tokenize(text))
  );
}

/** Settles the statements that can be told only from their neighbours. */
export function resolveRoles(statements) {
  const resolved = [];
  let lastExercise = null;
  statements.forEach((statement, index) => {
    const [previous, next] = [resolved.at(-1), statements[index + 1]];
    if (givesDayOff(statement, previous, next)) {
      resolved.push({ ...statement, type: 'restDay' });
    } else if (statement.asValues && isNameOnly(previous)) {
      resolved.push(statement.asValues);
    } else if (isExercise(statement)) {
      resolved.push(resolveExercise(statement, previous, next));
    } else if (statement.fallback && statement.type === 'day') {
      const namesExercise =
        statement.fallback.name.entry && isFollowedByOwnValues(statements, index);
      resolved.push(
        ...(namesExercise ? [{ ...statement, subtitle: '' }, statement.fallback] : [statement]),
      );
    } else if (statement.fallback && statement.type !== 'values') {
      const describesLast = isNameOnly(lastExercise) && !statement.line.followsBlank;
      const labelsSets =
        statement.type === 'heading' &&
        !statement.fallback.name.entry &&
        lastExercise &&
        statement.terms.some(({ value }) => /^(warm up|main|sets)$/.test(value));
      const isName =
        (isFollowedByOwnValues(statements, index) && !describesLast && !labelsSets) ||
        (statement.type === 'note' && isListedAmongExercises(statement, previous, next));
      resolved.push(isName ? statement.fallback : statement);
    } else {
      resolved.push(statement);
    }
    const current = resolved.at(-1);
    if (isExercise(current)) lastExercise = current;
    else if (current.type === 'day') lastExercise = null;
    else if (isVolumeLine(current) && lastExercise) lastExercise = current;
  });
  return resolved;
}
