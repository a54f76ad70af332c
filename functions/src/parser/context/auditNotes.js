import { DOUBTS } from '../doubts.js';
import { recognizeExercise } from '../segments/recognition.js';
import { hasScheme, isValue, isVolume, sliceText } from '../segments/terms.js';
import { ADVICE_WORDS } from '../segments/vocabulary.js';
import { hasWordIn } from '../wordSet.js';

const NEARBY_TERM_COUNT = 4;
const MAX_AUDITED_TERMS = 40;

/** Tells whether `terms` put a count right beside a known exercise: "… 10 lunges", "curls 3x10". */
function countsAnExercise({ terms, line }) {
  if (!terms?.some(isValue) || terms.length > MAX_AUDITED_TERMS) return false;
  return recognizeExercise(sliceText(line.text, terms)).mentions.some(
    ({ offset, matchedText, pattern }) => {
      const start = terms[0].start + offset;
      const before = terms.filter((term) => term.end <= start);
      const after = terms.filter((term) => term.start >= start + matchedText.length);
      const isCounted = isVolume(before.at(-1)) && pattern !== 'stretch';
      const hasSets =
        hasScheme(before.slice(-NEARBY_TERM_COUNT)) || hasScheme(after.slice(0, NEARBY_TERM_COUNT));
      return (isCounted || hasSets) && !hasWordIn(before, ADVICE_WORDS);
    },
  );
}

/** The last safeguard: flags a note that seems to prescribe an exercise after all. */
export function auditNotes(statements) {
  let isRestDay = false;
  return statements.map((statement) => {
    const { type, line, isGeneral } = statement;
    if (type !== 'note') isRestDay = type === 'restDay' || Boolean(statement.isRest);
    const isSuspect =
      (type === 'note' || type === 'heading') &&
      !isGeneral &&
      !isRestDay &&
      countsAnExercise(statement);
    return isSuspect ? { type: 'unclear', line, doubt: DOUBTS.maybeComment } : statement;
  });
}
