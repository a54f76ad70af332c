import { findExercise } from '@chalkpost/domain/exercises';
import { findDayLabel, readDayLabel } from '../headers/dayLabel.js';
import { readReference } from '../headers/references.js';
import { describesRest } from '../headers/restDay.js';
import { createTerm, isContentWord, isSeparator, isWord, sliceText, trimTerms } from '../terms.js';
import { readTerms } from '../tokens/index.js';
import { hasScheme, isValue, isVolume } from '../values.js';
import { ADVICE_WORDS, PROSE_WORDS } from '../vocabulary.js';
import { WARNINGS } from '../warnings.js';
import { createWordSet, hasAnyOf } from '../wordSet.js';
import { readBody } from './body.js';
import { markEvidence } from './evidence.js';
import { createExercise } from './readSegment.js';

const DISTANCE_UNITS = createWordSet('meters k m');
const PACE_WORDS = createWordSet(
  'easy tempo long steady recovery slow fast hard threshold race hills pace',
);

/** A running plan names only distances: "Tue: 3 miles easy". Guesses a run, or returns null. */
function readImpliedRun(terms, line) {
  const distanceIndex = terms.findIndex(({ unit }) => DISTANCE_UNITS.has(unit));
  if (distanceIndex < 0) return null;
  const endIndex = terms.findIndex((term, index) => index > distanceIndex && !isWord(term));
  const words = (endIndex < 0 ? terms : terms.slice(0, endIndex)).filter(isContentWord);
  if (!words.every(({ value }) => PACE_WORDS.has(value))) return null;
  markEvidence(terms, null);
  const name = {
    text: 'Run',
    terms: [createTerm('word', 'run', terms[0])],
    certainty: 'known',
    entry: findExercise('run'),
  };
  return createExercise({ terms, name }, line, [WARNINGS.impliedRun]);
}

const isChatty = (tokens) => hasAnyOf(tokens, PROSE_WORDS) || hasAnyOf(tokens, ADVICE_WORDS);
const isMeasure = (term) => isVolume(term) && term.unit !== null && term.spelling !== ':';

/** Tells whether a statement after a label is work, as opposed to a title such as "Pull (158 lb)". */
export function prescribesWork(statement) {
  if (statement.type === 'values') return !statement.isTentative;
  if (statement.type !== 'exercise') return false;
  const { terms } = statement.parts[0];
  const mayBeTitle = statement.isUnconfirmed || statement.headingRank !== null;
  return mayBeTitle ? hasScheme(terms) || terms.some(isMeasure) : terms.some(isValue);
}

/** The weekdays of "Day 1 - Upper (Mon, Thu)" stand after its title. */
function findWeekdaysAfterTitle(tokens) {
  const bracketed =
    tokens.at(-1).type === 'close' &&
    readDayLabel(tokens, tokens.findLastIndex(({ type }) => type === 'open') + 1);
  if (bracketed?.endIndex === tokens.length) return bracketed.weekdays;
  const label = findDayLabel(tokens);
  const endsLine =
    label?.endIndex === tokens.length && !isChatty(tokens) && !hasAnyOf(tokens, 'of or');
  return endsLine ? label.weekdays : [];
}

function createDay(tokens, label, rest, line) {
  const leadIn = tokens.slice(0, label.startIndex);
  return {
    type: 'day',
    line,
    text: sliceText(line.text, tokens),
    weekdays: label.weekdays,
    keys: label.keys,
    isDated: label.isDated,
    label: sliceText(line.text, tokens.slice(label.startIndex, label.endIndex)),
    leadIn: sliceText(
      line.text,
      trimTerms(leadIn, (token) => isSeparator(token) || token.type === 'open'),
    ),
    subtitle: sliceText(line.text, rest),
    isChatty: isChatty(leadIn),
    isRest: describesRest(rest.length > 0 ? rest : leadIn),
    reference: readReference(rest),
    /** The exercise that the subtitle names, in case its numbers follow on the next line. */
    fallback: null,
    /** The same tokens as values, since "10/8" below a name is reps rather than a date. */
    asValues:
      tokens.length <= 5 && tokens[1]?.value === '/' && label.isDated && rest.length === 0
        ? { type: 'values', line, terms: readTerms(tokens) }
        : null,
  };
}

/** Reads a day's `label` and whatever follows it in `tokens` into statements. */
export function readDay(tokens, label, line) {
  const rest = trimTerms(tokens.slice(label.endIndex), (token) => isSeparator(token));
  const day = createDay(tokens, label, rest, line);
  if (rest.length === 0 || day.isRest || day.reference?.isLabelled) return [day];
  const terms = readTerms(rest);
  const impliedRun = readImpliedRun(terms, line);
  const body = impliedRun ? [impliedRun] : readBody(terms, line);
  const [first] = body;
  if (body.some(prescribesWork) || (first?.type === 'unclear' && !day.reference)) {
    return [Object.assign(day, { subtitle: '', reference: null }), ...body];
  }
  if (day.weekdays.length === 0) day.weekdays = findWeekdaysAfterTitle(rest);
  const isTitled =
    line.headingStyle || line.isTableRow || (first?.type === 'heading' && tokens[0].start === 0);
  day.isChatty ||= !isTitled && isChatty(rest);
  day.fallback = first?.type === 'exercise' ? first : (first?.fallback ?? null);
  return [day];
}
