import { DOUBTS } from '../doubts.js';
import { recognizeExercise } from '../segments/recognition.js';
import { toUnclear } from '../statements.js';
import { hasScheme, isTimes, isValue, isVolume, sliceText } from '../terms.js';
import { ADVICE_WORDS, METADATA_WORDS } from '../vocabulary.js';
import { hasAnyOf } from '../wordSet.js';

const NEARBY_TERM_COUNT = 4;
const MAX_AUDITED_TERMS = 40;

function isCounted({ offset, matchedText, pattern }, terms) {
  const start = terms[0].start + offset;
  const before = terms.filter((term) => term.end <= start);
  const after = terms.filter((term) => term.start >= start + matchedText.length);
  if (hasAnyOf(before, ADVICE_WORDS)) return false;
  const isMultiplied = (term, index) => isTimes(term) && isValue(after[index + 1]);
  if (before.length === 0 && after.some(isMultiplied)) return true;
  if (hasScheme(before.slice(-NEARBY_TERM_COUNT)) || hasScheme(after.slice(0, NEARBY_TERM_COUNT)))
    return true;
  return isVolume(before.at(-1)) && pattern !== 'stretch' && !hasAnyOf(before, METADATA_WORDS);
}

/** Tells whether a statement puts a count right beside a known exercise: "… 10 lunges". */
function countsAnExercise({ terms, line }) {
  if (!terms?.some(isValue) || terms.length > MAX_AUDITED_TERMS) return false;
  return recognizeExercise(sliceText(line.text, terms)).mentions.some((mention) =>
    isCounted(mention, terms),
  );
}

/** The last safeguard: flags a note that seems to prescribe an exercise after all. */
export function auditNotes(statements) {
  let isUnderRestDay = false;
  return statements.map((statement) => {
    const { type, isRest = false } = statement;
    if (type !== 'note') isUnderRestDay = type === 'restDay' || isRest;
    const isSuspect =
      (type === 'note' || type === 'heading') && !isUnderRestDay && countsAnExercise(statement);
    return isSuspect ? toUnclear(statement, DOUBTS.maybeComment) : statement;
  });
}
