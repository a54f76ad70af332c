// An exercise that is written unlike the others of its text may be a title or a remark.
import { hasExerciseWord } from '@chalkpost/domain/exercises';
import { splitBefore } from '../../reading/arrays.js';
import { DOUBTS } from '../doubts.js';
import { BODY_PART_WORDS, HEADING_RANKS } from '../headers/headings.js';
import {
  findNextIndex,
  hasOwnSets,
  hasVolume,
  isExercise,
  isNameOnly,
  isSibling,
  toNote,
} from '../statements.js';
import { isContentWord, isValue, sliceText } from '../terms.js';
import { PROSE_WORDS, SET_LABEL_WORDS } from '../vocabulary.js';

const MAX_LEAD_IN_WORDS = 2;
const MAX_TITLE_LINES = 2;
const MIN_LISTED_SHARE = 0.7;

const INTRODUCING_WORDS = new Set([...PROSE_WORDS, ...SET_LABEL_WORDS, ...BODY_PART_WORDS]);

const isTopicWord = (term) => isContentWord(term) && !INTRODUCING_WORDS.has(term.value);

const listNeighbours = (statements, index) =>
  [-1, 1].map((step) => statements[findNextIndex(statements, index, step)]);

/** Tells whether many words precede the first exercise or its numbers in a line's `statements`. */
function isSentence(statements) {
  const index = statements.findIndex(isExercise);
  const exercise = statements[index];
  const [{ terms }] = exercise.parts;
  const nameTerms = exercise.name.terms;
  if (terms[0].value === 'i' && exercise.line.followsBlank && !hasOwnSets(exercise)) return true;
  const lastStart = hasOwnSets(exercise) ? 0 : (terms.find(isValue)?.start ?? 0);
  const end = Math.max(nameTerms[0].start, lastStart);
  const notes = statements.slice(0, index).filter(({ type }) => type === 'note');
  const leadIn = [...notes.flatMap((note) => note.terms ?? []), ...terms].filter(
    (term) => term.start < end && isTopicWord(term) && !nameTerms.includes(term),
  );
  return leadIn.length > MAX_LEAD_IN_WORDS && leadIn[0].start < nameTerms[0].start;
}

/** Returns the exercises that stand in sentences, if the text lists most of its exercises. */
function findExercisesInProse(statements) {
  const lines = splitBefore(statements, ({ line }, _, [first]) => line !== first.line).filter(
    (lineStatements) => lineStatements.some(isExercise),
  );
  const sentences = lines.filter(isSentence);
  const isMostlyListed = 1 - sentences.length / lines.length >= MIN_LISTED_SHARE;
  return isMostlyListed ? sentences.flat().filter(isExercise) : [];
}

/** "Madcow 5x5" names no known movement and stands in no list. */
function isLoneUnknownName(statements, index) {
  const { name, line } = statements[index];
  if (name.certainty !== 'unknown') return false;
  const [previous, next] = listNeighbours(statements, index);
  return !isExercise(previous) && !(isExercise(next) && isSibling(next.line, line));
}

/** "Advanced: 4x12" shares no word with any exercise, nor its punctuation with its neighbours. */
function hasImplausibleName(statements, index) {
  const exercise = statements[index];
  const { name, line, headingRank } = exercise;
  if (name.certainty !== 'unknown' || headingRank !== null) return false;
  if (hasExerciseWord(sliceText(line.text, name.terms))) return false;
  const isWrittenAlike = (other) =>
    isExercise(other) &&
    other.line.listStyle === line.listStyle &&
    other.line.text.includes(':') === line.text.includes(':') &&
    hasOwnSets(other) === hasOwnSets(exercise);
  const [previous, next] = listNeighbours(statements, index);
  return previous?.type !== 'day' && ![previous, next].some(isWrittenAlike);
}

function startsProgram(statement, isInProse) {
  const { type, rank, name, block, isChatty } = statement;
  if (type === 'exercise')
    return name.certainty !== 'unknown' && !isInProse && (hasVolume(statement) || block !== null);
  return (type === 'day' && !isChatty) || rank >= HEADING_RANKS.muscle;
}

/** Flags such exercises. Above the program they become notes, so that they open no day. */
export function auditExercises(statements) {
  const inProse = new Set(findExercisesInProse(statements));
  const startIndex = statements.findIndex((statement) =>
    startsProgram(statement, inProse.has(statement)),
  );
  const exercises = statements.filter(isExercise);
  const areNamesKnown = exercises.filter(({ name }) => name.entry).length > exercises.length / 2;
  const hasDays = !isExercise(statements[startIndex]);
  return statements.map((statement, index) => {
    if (!isExercise(statement)) return statement;
    const { name, line, parts, block, weeklyVariants } = statement;
    const isOneLine = parts.length === 1 && !block && !weeklyVariants;
    const standsApart =
      line.headingStyle !== null && line.headingStyle !== statements[startIndex]?.line.headingStyle;
    const isDoubtful =
      (hasDays || standsApart) && (inProse.has(statement) || !hasVolume(statement));
    if (index < startIndex && isOneLine && (isDoubtful || isLoneUnknownName(statements, index))) {
      const mayBeWork = (hasOwnSets(statement) || name.entry) && !line.headingStyle;
      const isTitle = index < MAX_TITLE_LINES && isNameOnly(statement);
      return toNote(statement, mayBeWork && !isTitle ? DOUBTS.maybeComment : null);
    }
    if (inProse.has(statement)) statement.doubts.push(DOUBTS.maybeComment);
    else if (areNamesKnown && hasImplausibleName(statements, index))
      statement.doubts.push(DOUBTS.unknownName);
    return statement;
  });
}
