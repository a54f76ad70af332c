// An exercise that is written unlike the others of its text may be a title or a remark.
import { hasExerciseWord } from '@chalkpost/domain/exercises';
import { splitBefore } from '../../reading/arrays.js';
import { WARNINGS } from '../warnings.js';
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
import { isContentWord, sliceText } from '../terms.js';
import { PROSE_WORDS, SET_LABEL_WORDS } from '../vocabulary.js';

const MAX_LEAD_IN_WORDS = 2;
const MAX_TITLE_LINES = 2;
const MIN_LISTED_SHARE = 0.7;

const INTRODUCING_WORDS = new Set([...PROSE_WORDS, ...SET_LABEL_WORDS, ...BODY_PART_WORDS]);

const isTopicWord = (term) => isContentWord(term) && !INTRODUCING_WORDS.has(term.value);

const listNeighbours = (statements, index) =>
  [-1, 1].map((step) => statements[findNextIndex(statements, index, step)]);

/** Tells whether the first exercise in a line's `statements` stands inside a sentence. */
function isSentence(statements) {
  const exercise = statements.find(isExercise);
  const [{ line, terms }] = exercise.parts;
  const [{ start }] = exercise.name.terms;
  if (start === 0) return false;
  if (terms[0].value === 'i' && line.followsBlank && !hasOwnSets(exercise)) return true;
  const noteTerms = statements.flatMap((other) => (other.type === 'note' && other.terms) || []);
  // Without sets, the words of conversation count against it too.
  const isCounted = hasOwnSets(exercise) ? isTopicWord : isContentWord;
  const leadIn = [...noteTerms, ...terms].filter((term) => term.start < start && isCounted(term));
  return leadIn.length > MAX_LEAD_IN_WORDS;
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

/** In "lifters often favour dips 4x6", a sentence has become part of the name. */
function startsNameWithProse({ name }) {
  if (name.certainty !== 'likely') return false;
  const words = name.terms.filter(isContentWord);
  const leadIn = words.slice(0, MAX_LEAD_IN_WORDS + 1);
  return words.length > leadIn.length && !leadIn.some(({ value }) => hasExerciseWord(value));
}

function startsProgram(statement, isInProse) {
  const { type, rank, name, block, isChatty } = statement;
  if (type === 'exercise')
    return name.certainty !== 'unknown' && !isInProse && (hasVolume(statement) || block !== null);
  return (type === 'day' && !isChatty) || rank >= HEADING_RANKS.muscle;
}

/** Tells whether the exercise at `index` only introduces the program that `start` begins. */
function isIntroduction(statements, index, start, isInProse) {
  const exercise = statements[index];
  const { line, parts, block, weeklyVariants } = exercise;
  if (parts.length > 1 || block || weeklyVariants) return false;
  const isStyledApart = line.headingStyle !== null && line.headingStyle !== start.line.headingStyle;
  const isSetApart = isStyledApart || !isExercise(start);
  return (
    (isSetApart && (isInProse || !hasVolume(exercise))) || isLoneUnknownName(statements, index)
  );
}

function toIntroduction(exercise, index) {
  const isTitle = exercise.line.headingStyle || (index < MAX_TITLE_LINES && isNameOnly(exercise));
  const mayBeWork = !isTitle && (hasOwnSets(exercise) || exercise.name.entry);
  return toNote(exercise, mayBeWork ? WARNINGS.maybeComment : null);
}

/** Flags such exercises. Above the program they become notes, so that they open no day. */
export function auditExercises(statements) {
  const inProse = new Set(findExercisesInProse(statements));
  const startIndex = statements.findIndex((other) => startsProgram(other, inProse.has(other)));
  const exercises = statements.filter(isExercise);
  const areNamesKnown = exercises.filter(({ name }) => name.entry).length > exercises.length / 2;
  return statements.map((statement, index) => {
    if (!isExercise(statement)) return statement;
    const isInProse = inProse.has(statement);
    if (index < startIndex && isIntroduction(statements, index, statements[startIndex], isInProse))
      return toIntroduction(statement, index);
    if (isInProse || startsNameWithProse(statement)) statement.warnings.push(WARNINGS.maybeComment);
    else if (areNamesKnown && hasImplausibleName(statements, index))
      statement.warnings.push(WARNINGS.unknownName);
    return statement;
  });
}
