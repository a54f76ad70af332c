import { createWordSet } from '../wordSet.js';

const MIN_BARE_REST_SECONDS = 30;

const PREFIX_LABELS = new Map(
  Object.entries({
    sets: 'sets series',
    rounds: 'rounds',
    reps: 'reps repetitions rep',
    load: 'weight load wt weights',
    rest: 'rest break recovery recover r descanso',
    duration: 'time duration hold',
    distance: 'distance',
    rpe: 'rpe',
    rir: 'rir',
    interval: 'every',
    cap: 'cap',
  }).flatMap(([label, words]) => words.split(' ').map((word) => [word, label])),
);

const ACCEPTED_UNITS = {
  sets: ['sets'],
  rounds: ['rounds'],
  reps: ['reps'],
  load: ['kg', 'lb', 'k'],
  rest: ['seconds', 'm'],
  duration: ['seconds', 'm'],
  distance: ['meters', 'm', 'k'],
  interval: ['seconds', 'm'],
  cap: ['seconds', 'm'],
};

const PREFIX_GAP = createWordSet(': = - ~ @ ( for of about around approx at least only up to is');
const REST_SCOPE = createWordSet(`
  between after each every the set sets round rounds exercise exercises reps superset circuits
`);
const REST_SUFFIXES = createWordSet('rest off break breaks recovery between');
const RESERVE_WORDS = createWordSet('reserve tank');

function fitsLabel(quantity, label) {
  if (quantity?.type !== 'quantity' || quantity.label || quantity.amount.min === null) return false;
  return quantity.unit === null || Boolean(ACCEPTED_UNITS[label]?.includes(quantity.unit));
}

/** Returns the index of the quantity that the word at `index` labels, or -1. */
function findLabelledIndex(terms, index) {
  const label = terms[index]?.type === 'word' && PREFIX_LABELS.get(terms[index].value);
  if (!label) return -1;
  // "Hollow hold 30s" and "Active recovery 30 min" use the word as part of a name.
  const endsName =
    /^(hold|recovery|r)$/.test(terms[index].value) && terms[index - 1]?.type === 'word';
  if (endsName) return -1;
  let target = index + 1;
  const isGap = ({ value }) => PREFIX_GAP.has(value) || (label === 'rest' && REST_SCOPE.has(value));
  while (target < terms.length && target - index < 6 && isGap(terms[target])) target += 1;
  if (!fitsLabel(terms[target], label)) return -1;
  const isBare = terms[target].unit === null;
  const needsUnit =
    label === 'interval' ||
    (terms[index].value === 'r' && terms[target].amount.min < MIN_BARE_REST_SECONDS);
  const startsScheme = terms[target + 1]?.type === 'times' && label !== 'load' && label !== 'rpe';
  return isBare && (needsUnit || startsScheme) ? -1 : target;
}

/** Reads a label after its quantity ("90s rest", "2 RIR") as `{ label, lastIndex }`, or null. */
function readSuffixLabel(terms, index) {
  const quantity = terms[index];
  let lastIndex = index + (/^(of|walk|jog)$/.test(terms[index + 1]?.value) ? 2 : 1);
  const word = terms[lastIndex]?.value;
  if (word === 'in' || word === 'left') {
    const offset = terms.slice(index, index + 5).findIndex((term) => RESERVE_WORDS.has(term.value));
    return offset > 0 ? { label: 'rir', lastIndex: index + offset } : null;
  }
  if (terms[index - 1]?.type === 'times') return null;
  const labelledIndex = findLabelledIndex(terms, lastIndex);
  if (labelledIndex >= 0 && terms[lastIndex + 1].value !== '-') return null;
  if (/^(rpe|rir|cap)$/.test(word) && fitsLabel(quantity, word)) return { label: word, lastIndex };
  if (!REST_SUFFIXES.has(word) || !quantity.unit || !fitsLabel(quantity, 'rest')) return null;
  if (word === 'recovery' && /^(run|ride|jog|walk|swim)$/.test(terms[lastIndex + 1]?.value))
    return null;
  while (REST_SCOPE.has(terms[lastIndex + 1]?.value)) lastIndex += 1;
  return { label: 'rest', lastIndex };
}

/** Merges labels such as "rest", "RPE" and "Sets:" into the quantity that they describe. */
export function applyLabels(terms) {
  const labelled = [];
  for (let index = 0; index < terms.length; index += 1) {
    const term = terms[index];
    const targetIndex = findLabelledIndex(terms, index);
    const suffix = term.type === 'quantity' ? readSuffixLabel(terms, index) : null;
    if (targetIndex >= 0) {
      const label = PREFIX_LABELS.get(term.value);
      index = targetIndex;
      while (
        label === 'rest' &&
        REST_SCOPE.has(terms[index + 1]?.value) &&
        findLabelledIndex(terms, index + 1) < 0
      ) {
        index += 1;
      }
      labelled.push({ ...terms[targetIndex], label, start: term.start, end: terms[index].end });
    } else if (suffix) {
      index = suffix.lastIndex;
      labelled.push({ ...term, label: suffix.label, end: terms[index].end });
    } else {
      labelled.push(term);
    }
  }
  return labelled;
}
