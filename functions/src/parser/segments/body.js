import { DOUBTS } from '../doubts.js';
import { hasWordIn } from '../wordSet.js';
import { measureBlockPrefix, opensBlock } from './blockPrefix.js';
import { splitIntoSegments } from './clauses.js';
import { markEvidence } from './evidence.js';
import { HEADING_RANKS, rankHeading } from './headings.js';
import { asksForExercise, isVague, judgeSegment } from './remarks.js';
import { isContentWord, isQuantity, isSetCount, isValue, isVolume, sliceText } from './terms.js';
import {
  ADVICE_WORDS,
  MOVEMENT_WORDS,
  NON_EXERCISE_WORDS,
  PROSE_WORDS,
  SHARED_SCOPE_WORDS,
} from './vocabulary.js';

const MAX_BARE_NAME_WORDS = 7;
const MAX_INSTRUCTION_WORDS = 10;
const MAX_TITLE_TERMS = 16;
const MAX_PREFIX_LENGTH = 40;

function createExercise({ terms, name, isPaired }, line, extraFields) {
  return {
    type: 'exercise',
    line,
    name,
    parts: [{ line, terms }],
    isPaired,
    doubts: [],
    ...extraFields,
  };
}

/** Tells whether a segment is only a name, perhaps with a remark after a dash or in brackets. */
function isBareName({ terms, name }) {
  const firstIndex = terms.indexOf(name.terms[0]);
  const next = terms
    .slice(firstIndex + name.terms.length)
    .find((term) => term.type !== 'word' || isContentWord(term));
  const isAlone =
    !terms
      .slice(0, firstIndex)
      .some(
        (term) =>
          PROSE_WORDS.has(term.value) || ADVICE_WORDS.has(term.value) || term.value === 'or',
      ) && !isContentWord(next);
  return isAlone && name.terms.filter(isContentWord).length <= MAX_BARE_NAME_WORDS;
}

/** A bare name that ends in other words ("Push through your heels") is more likely a cue. */
function looksLikeExercise({ terms, certainty, entry }) {
  if (certainty !== 'likely') return certainty === 'known';
  if (hasWordIn(terms, NON_EXERCISE_WORDS)) return false;
  const endsInMovement = MOVEMENT_WORDS.has(terms.at(-1).value) || terms.at(-1).type === 'close';
  return entry ? endsInMovement || terms.length <= 5 : endsInMovement && terms.length <= 4;
}

/** Numbers that belong to the exercises around them: "3x10 60kg", "4 rounds", "rest 90s". */
function isInstruction(terms) {
  const words = terms.filter(isContentWord);
  const leadIn = words.filter((word) => word.start < (terms.find(isQuantity)?.start ?? Infinity));
  if (leadIn.some(({ value }) => ADVICE_WORDS.has(value) && !/^(goal|will|should)$/.test(value)))
    return false;
  if (terms.some(opensBlock) || hasWordIn(terms, SHARED_SCOPE_WORDS))
    return words.length <= MAX_INSTRUCTION_WORDS && (terms.some(isQuantity) || words.length <= 3);
  const repeats = terms.some(({ value }) => value === 'repeat' || value === 'through');
  const hasOnlyCounts = terms.every((term) => !isQuantity(term) || isSetCount(term) || term.label);
  const isShort =
    leadIn.length <= 3 &&
    !hasWordIn(leadIn, NON_EXERCISE_WORDS) &&
    words.length <= MAX_INSTRUCTION_WORDS;
  return terms.some(isQuantity) && isShort && (repeats || hasOnlyCounts);
}

function readNamelessSegment(terms, line) {
  markEvidence(terms, null);
  const hasValues = terms.some((term) => isValue(term) || term.type === 'tempo');
  const firstValueIndex = terms.findIndex(
    (term) => isValue(term) || term.type === 'tempo' || term.type === 'marker',
  );
  const isChatty = terms
    .slice(0, firstValueIndex)
    .some((term) => isContentWord(term) && PROSE_WORDS.has(term.value));
  const isOnlyMarkers = firstValueIndex >= 0 && !terms.some(isContentWord);
  const isValues = (hasValues && !isChatty) || isOnlyMarkers || isInstruction(terms);
  return isValues ? { type: 'values', line, terms } : null;
}

/** Returns the exercise or values that a segment holds, or null if it is only words. */
function readSegment(segment, line) {
  const { terms, name } = segment;
  const labelsSets =
    name?.terms[0].value === 'warm up' &&
    name.terms.length === 1 &&
    !terms.some(({ unit }) => unit === 'seconds');
  if (!name || labelsSets) return readNamelessSegment(terms, line);
  const isHeadingName = rankHeading(name.terms) !== null;
  if (
    (!name.entry || isHeadingName || name.terms.at(-1).value === 'circuit') &&
    isInstruction(terms) &&
    (name.certainty === 'unknown' || terms.some(opensBlock))
  ) {
    return {
      ...readNamelessSegment(terms, line),
      fallback: isBareName(segment) && createExercise(segment, line),
    };
  }
  if (!terms.some(isValue)) {
    const isExercise =
      (isBareName(segment) && looksLikeExercise(name) && terms.length <= 2 * MAX_TITLE_TERMS) ||
      asksForExercise(segment);
    return isExercise && !isVague(terms) ? createExercise(segment, line) : null;
  }
  const verdict = judgeSegment(segment);
  const startsWithValue = terms.findIndex(isValue) < terms.findIndex(isContentWord);
  if (verdict === 'remark' && name.certainty === 'known' && isBareName(segment))
    return createExercise(segment, line, { doubts: [DOUBTS.maybeComment] });
  if (verdict === 'remark')
    return startsWithValue && terms.some(isVolume) && !name.entry
      ? { type: 'values', line, terms, isTentative: true }
      : null;
  return createExercise(segment, line, {
    doubts: verdict === 'unsure' ? [DOUBTS.maybeComment] : [],
    isUnconfirmed: verdict === 'unconfirmed',
    mayBeValues:
      startsWithValue &&
      (name.certainty !== 'known' || terms.filter(isContentWord).length > MAX_BARE_NAME_WORDS),
    isSentence:
      !name.entry &&
      terms.some((term) => PROSE_WORDS.has(term.value) && term.start < terms.find(isValue).start),
    headingRank: isHeadingName ? rankHeading(name.terms) : null,
  });
}

/** Reads a line without a prescription as a heading, a vague instruction or a note. */
function readWords(terms, segments, line) {
  const text = sliceText(line.text, terms);
  const [segment] = segments;
  const startsWithExercise =
    segment.name?.entry && segment.name.terms[0] === terms[0] && terms.length <= MAX_TITLE_TERMS;
  const fallback =
    (startsWithExercise || (segment.name && isBareName(segment))) &&
    createExercise({ ...segment, terms }, line);
  if (isVague(terms)) return { type: 'unclear', line, text, doubt: DOUBTS.vague };
  const rank = rankHeading(terms);
  const isLongRemark = terms.filter(isContentWord).length > MAX_INSTRUCTION_WORDS;
  return rank === null || isLongRemark
    ? { type: 'note', line, text, terms, fallback }
    : { type: 'heading', line, text, terms, rank, fallback };
}

/** Splits the heading off "Push: bench 4x8, dips 3x10". */
function splitInlineHeading(terms, line, firstName) {
  const endIndex = terms.findIndex(({ value }) => value === ':' || value === '-');
  if (
    endIndex < 1 ||
    terms[0].start > MAX_PREFIX_LENGTH ||
    !firstName ||
    firstName.terms[0].start < terms[endIndex].start
  )
    return null;
  const headingTerms = terms.slice(0, endIndex);
  const rank = rankHeading(headingTerms);
  if (rank === null || rank === HEADING_RANKS.notes || headingTerms.some(opensBlock)) return null;
  const heading = {
    type: 'heading',
    line,
    text: sliceText(line.text, headingTerms),
    terms: headingTerms,
    rank,
  };
  const statements = readBody(terms.slice(endIndex + 1), line);
  const exerciseCount = statements.filter(({ type }) => type === 'exercise').length;
  if (exerciseCount === 0) return null;
  // A label before a single exercise ("Chest: bench 3x8") names a body part, not a day.
  return [exerciseCount > 1 ? heading : { ...heading, rank: HEADING_RANKS.section }, ...statements];
}

/** Reads "3 rounds of (5 push ups, 10 squats)", whose exercises all stand in brackets. */
function readBracketedList(terms, line) {
  const openIndex = terms.findIndex(({ type }) => type === 'open');
  if (openIndex < 0) return null;
  const colon = { ...terms[openIndex], type: 'separator', value: ':' };
  const inner = terms.slice(openIndex).filter(({ type }) => type !== 'open' && type !== 'close');
  const statements = readBody(
    [...terms.slice(0, openIndex), colon, ...inner].map((term) => ({ ...term })),
    line,
  );
  const isPrescribed = ({ type, name, parts }) =>
    type === 'exercise' && name.entry && parts[0].terms.some(isVolume);
  return statements.filter(isPrescribed).length > 1 ? statements : null;
}

/** Reads the part of a line that follows any week or day label into statements. */
export function readBody(terms, line) {
  if (terms.length === 0) return [];
  const segments = splitIntoSegments(terms, line.text);
  const firstName = (segments.find(({ name }) => name?.entry) ?? segments[0]).name;
  const hasValues = terms.some(isValue);
  const isNumberedHeading =
    terms.filter(isQuantity).every(({ unit, amount }) => !unit && amount.max <= 4) &&
    !terms.some(({ type }) => type === 'times');
  const namesExercise =
    firstName?.entry &&
    rankHeading(firstName.terms) === null &&
    firstName.terms[0] === terms[0] &&
    terms.at(-1).value !== 'day';
  const rank = rankHeading(terms);
  const isHeading = isNumberedHeading && !namesExercise && rank !== null && !terms.some(opensBlock);
  if (
    isHeading ||
    (rank === HEADING_RANKS.notes &&
      terms.findIndex(isQuantity) > terms.findIndex(({ value }) => value === ':') &&
      terms.some(({ value }) => value === ':'))
  ) {
    return [readWords(terms, segments, line)];
  }
  const withHeading = hasValues && splitInlineHeading(terms, line, firstName);
  if (withHeading) return withHeading;
  const bracketedList = hasValues && !firstName?.entry && readBracketedList(terms, line);
  if (bracketedList) return bracketedList;
  const prefixLength = firstName?.entry ? measureBlockPrefix(terms, firstName.terms[0]) : 0;
  if (prefixLength > 0 && isInstruction(terms.slice(0, prefixLength))) {
    const members = readBody(terms.slice(prefixLength), line);
    const prefix = { ...readNamelessSegment(terms.slice(0, prefixLength), line), isInline: true };
    if (members[0]?.type === 'exercise') return [prefix, ...members];
  }

  const statements = segments.map((segment) => readSegment(segment, line));
  const isPrescribed = (statement, index) =>
    statement && (index === 0 || segments[index].terms.some(isValue));
  if (!statements.some(isPrescribed)) return [readWords(terms, segments, line)];
  const lastStepIndex = terms.findLastIndex(
    ({ value }) => value === 'then' || value === 'plus' || value === '+',
  );
  const lastStep = lastStepIndex < 0 ? [] : terms.slice(lastStepIndex);
  const endsVaguely = isVague(lastStep) && !lastStep.some(isValue);
  return [
    ...statements.map(
      (statement, index) =>
        statement ?? { type: 'note', line, text: sliceText(line.text, segments[index].terms) },
    ),
    ...(endsVaguely
      ? [{ type: 'unclear', line, text: sliceText(line.text, lastStep), doubt: DOUBTS.vague }]
      : []),
  ];
}
