import { isValue } from '../segments/terms.js';
import { createWordSet } from '../wordSet.js';

export const MAX_USUAL_SETS = 6;
export const MAX_LIKELY_SETS = 10;
export const MAX_LIKELY_REPS = 30;

const LINKS = new Map(
  Object.entries({
    times: 'x ×',
    at: '@ at',
    of: 'of',
    for: 'for',
    with: 'with w holding using pair',
    plus: '+',
  }).flatMap(([link, words]) => words.split(' ').map((word) => [word, link])),
);
const CHAIN_LINKS = createWordSet('times of for');
const JOINERS = createWordSet(', / - + > ; | and');
const TRANSPARENT_VALUES = createWordSet('perSide each perHand e the a ~ about around');
const UNLOADED_MARKERS = createWordSet('bodyweight emptyBar');

export const getAmount = (item) => item.amounts[0].min;

/** Describes `gap`, the terms between the previous value and this one. */
function describeGap(allTerms, hasPrevious) {
  const gap = allTerms.filter(
    (term, index) => !(term.value === ',' && allTerms[index + 1]?.value === 'and'),
  );
  const last = gap.at(-1);
  const isPairOf = last?.value === 'of' && gap.at(-2)?.value === 'pair';
  const link = isPairOf ? 'with' : (LINKS.get(last?.value) ?? null);
  const isAdjacent = hasPrevious && gap.length === 1;
  let joiner = hasPrevious && gap.length === 0 ? ' ' : null;
  if (isAdjacent && JOINERS.has(last.value)) joiner = last.value;
  return {
    link,
    joiner,
    isChained: isAdjacent && CHAIN_LINKS.has(link),
    opensBracket: isAdjacent && last.type === 'open',
  };
}

/** "135/5", "135-5" and "135(5)" are a load and its reps, like "135x5". */
function isRepsOfLoad(item, previous) {
  const isAttached =
    item.opensBracket || (item.isTight && (item.joiner === '/' || item.joiner === '-'));
  if (!isAttached || item.unit || previous.unit || previous.isChained || previous.label)
    return false;
  const [smaller, larger] = [getAmount(previous), getAmount(item)].sort(
    (first, second) => first - second,
  );
  return (
    larger > MAX_LIKELY_REPS &&
    larger > 3 * smaller &&
    !(item.opensBracket && getAmount(item) === larger) &&
    !(previous.joiner === item.joiner && previous.isTight)
  );
}

/** The first number of "60 (3x8)" is a load. */
function precedesBracketedScheme(terms, index, link) {
  return (
    terms[index].unit === null &&
    !link &&
    terms[index + 1]?.type === 'open' &&
    isValue(terms[index + 2]) &&
    terms[index + 3]?.type === 'times' &&
    terms[index].amount.min !== terms[index + 2].amount.min * terms[index + 4]?.amount?.min
  );
}

function createItem(terms, index, gap, hasPrevious) {
  const term = terms[index];
  const next = terms[index + 1];
  const { link, joiner, isChained, opensBracket } = describeGap(gap, hasPrevious);
  const isLastSetMarker = ({ value }) => value === 'lastSet';
  return {
    terms: [term],
    amounts: [term.amount ?? { min: 0, max: 0 }],
    unit: term.type === 'marker' ? term.value : term.unit,
    factor: term.factor ?? 1,
    spelling: term.spelling ?? null,
    label: term.label ?? (precedesBracketedScheme(terms, index, link) ? 'load' : null),
    qualifier: term.qualifier ?? null,
    link,
    joiner,
    isChained,
    opensBracket,
    listJoiner: null,
    previousValue: gap.at(-1)?.value,
    nextValue: next?.value,
    startsLine: !hasPrevious,
    isTight: !term.isSpaced,
    isWeak: term.evidence === 'weak',
    isCue: Boolean(term.isCue),
    followsWords: Boolean(term.followsWords),
    isMultiplier: next?.type === 'times' && !isValue(terms[index + 2]),
    isLastSet:
      term.amount?.min === null &&
      (gap.some(isLastSetMarker) || terms.slice(index + 1, index + 4).some(isLastSetMarker)),
    isBracketed: false,
    isBeforeName: false,
    role: null,
  };
}

function listPartItems(terms, name) {
  const items = [];
  const nameIndex = terms.indexOf(name?.terms[0]);
  let gap = [];
  let depth = 0;
  terms.forEach((term, index) => {
    const isUnloaded =
      term.type === 'marker' &&
      UNLOADED_MARKERS.has(term.value) &&
      terms[index + 1]?.value !== '+' &&
      terms[index - 1]?.value !== 'or';
    if (term.type === 'open') depth += 1;
    if (term.type === 'close') depth = Math.max(depth - 1, 0);
    if (isValue(term) || isUnloaded) {
      const item = createItem(terms, index, gap, items.length > 0);
      Object.assign(item, { isBracketed: depth > 0, isBeforeName: index < nameIndex });
      if (items.length > 0 && isRepsOfLoad(item, items.at(-1)))
        Object.assign(item, { link: 'times', joiner: null, isChained: true });
      items.push(item);
      gap = [];
    } else if (term.type === 'close' && gap.some(({ type }) => type === 'open')) {
      // A remark in brackets interrupts no list: "7, 8 (straps), 8".
      gap = gap.slice(
        0,
        gap.findLastIndex(({ type }) => type === 'open'),
      );
    } else if (!TRANSPARENT_VALUES.has(term.value)) {
      gap.push(term);
    }
  });
  return items;
}

/** Lists the values of an exercise's lines, each with its relation to the value before it. */
export function listItems(parts, name) {
  return parts.flatMap(({ terms }) => listPartItems(terms, name));
}
