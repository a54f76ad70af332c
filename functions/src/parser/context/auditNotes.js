import { WARNINGS } from '../warnings.js';
import { BODY_PART_WORDS, HEADING_RANKS } from '../headers/headings.js';
import { recognizeExercise } from '../segments/recognition.js';
import {
  findNextIndex,
  isExercise,
  isNestedUnder,
  isSibling,
  listTermsOutsideAdvice,
} from '../statements.js';
import { countContentWords, hasScheme, isVolume, isWord, sliceText, takeUntil } from '../terms.js';
import { ADVICE_WORDS, METADATA_WORDS, MOVEMENT_WORDS, PROSE_WORDS } from '../vocabulary.js';
import { hasAnyOf, isOneOf } from '../wordSet.js';

const NEARBY_TERM_COUNT = 5;
const MAX_AUDITED_TERMS = 60;
const MAX_LIST_ITEM_WORDS = 6;

const isPlainVolume = (term) => isVolume(term) && !term.isCue;

function isCounted({ offset, matchedText }, terms) {
  const start = terms[0].start + offset;
  const before = terms.filter((term) => term.end <= start).slice(-NEARBY_TERM_COUNT);
  const after = terms.filter((term) => term.start >= start + matchedText.length);
  const nearby = before.length === 0 ? after : [...before, ...after.slice(0, NEARBY_TERM_COUNT)];
  return nearby.some(isPlainVolume);
}

/** "Calves: any machine" names work, while "chest up" is a cue. */
function startsWithBodyPart([first, second]) {
  return isOneOf(first, BODY_PART_WORDS) && (!second || isOneOf(second, ': - till til until work'));
}

/** "Bonus: curls, face pulls" and "Chest stretches" are items of a list, not sentences. */
function listsExercises(terms, mentions) {
  const item = takeUntil(terms, ({ type }) => type === 'open');
  if (hasAnyOf(item, PROSE_WORDS) || isOneOf(item.at(-1), '. ! ? :')) return false;
  const isShort = countContentWords(item) <= MAX_LIST_ITEM_WORDS * Math.max(mentions.length / 2, 1);
  const lastWord = item.findLast(isWord);
  const endsInMovements = isOneOf(lastWord, MOVEMENT_WORDS) && lastWord.value.endsWith('s');
  return isShort && (mentions.length > 1 || endsInMovements);
}

/** Tells whether a note puts a number beside a known exercise, other than in an introduction. */
function countsExercise(terms, mentions, followsExercise) {
  const isBackground = !followsExercise && hasAnyOf(terms, 'my last') && !hasScheme(terms);
  return !isBackground && mentions.some((mention) => isCounted(mention, terms));
}

/** Returns the warning about a note or a heading, or null. `exercise` is the last of the same day. */
function auditWords(note, exercise) {
  const { type, line, isGeneral, fallback } = note;
  const terms = listTermsOutsideAdvice(note);
  if (terms.length > MAX_AUDITED_TERMS || isOneOf(terms[0], METADATA_WORDS)) return null;
  const { mentions } = recognizeExercise(sliceText(line.text, terms));
  if (countsExercise(terms, mentions, exercise !== null)) return WARNINGS.maybeComment;
  if (type === 'heading' || isGeneral) return null;
  const isInList = exercise !== null && isSibling(line, exercise.line);
  const isCountedItem =
    (line.isTableRow || (isInList && line.listStyle)) && terms.some(isPlainVolume);
  const isLoneWord =
    isInList && fallback && note.terms.length === 1 && hasScheme(exercise.parts[0].terms);
  if (isCountedItem || isLoneWord) return WARNINGS.unknownName;
  if (!exercise || line === exercise.line || isNestedUnder(line, exercise.line)) return null;
  return startsWithBodyPart(terms) || listsExercises(terms, mentions) ? WARNINGS.vague : null;
}

/** "Core" in a list of exercises, or with nothing under it, is work that was not spelled out. */
function auditHeading(statements, index, exercise) {
  const { line, rank, terms } = statements[index];
  if (!exercise || !isSibling(line, exercise.line)) return null;
  const next = statements[findNextIndex(statements, index)];
  const headsNothing = !isExercise(next) && next?.type !== 'columns' && next?.type !== 'heading';
  const isListItem =
    rank < HEADING_RANKS.workout &&
    line.listStyle !== '' &&
    isExercise(next) &&
    isSibling(next.line, line);
  const givesAdvice = startsWithBodyPart(terms) && hasAnyOf(terms, ADVICE_WORDS);
  return headsNothing || (isListItem && next.line !== line) || givesAdvice ? WARNINGS.vague : null;
}

/** Gives a `warning` to each note or heading that may prescribe work after all. */
export function auditNotes(statements) {
  let isUnderRestDay = false;
  let exercise = null;
  return statements.map((statement, index) => {
    const { type, isRest = false } = statement;
    if (type !== 'note') isUnderRestDay = type === 'restDay' || isRest;
    if (type === 'exercise' || type === 'day') exercise = type === 'day' ? null : statement;
    if ((type !== 'note' && type !== 'heading') || isUnderRestDay) return statement;
    const warning =
      auditWords(statement, exercise) ??
      (type === 'heading' && auditHeading(statements, index, exercise));
    return warning ? { ...statement, warning } : statement;
  });
}
