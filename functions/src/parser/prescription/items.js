import { isValue } from '../segments/terms.js';

const LINKS = new Map(
  Object.entries({
    x: 'times',
    '×': 'times',
    '@': 'at',
    at: 'at',
    of: 'of',
    for: 'for',
    with: 'with',
    w: 'with',
    holding: 'with',
    using: 'with',
    pair: 'with',
    '+': 'plus',
  }),
);
const CHAIN_LINKS = new Set(['times', 'of', 'for']);
const JOINERS = new Set([',', '/', '-', '+', '>', ';', '|', 'and']);
const TRANSPARENT_VALUES = new Set([
  'perSide',
  'each',
  'perHand',
  'e',
  'the',
  'a',
  '~',
  'about',
  'around',
]);
const BODYWEIGHT_QUANTITY = {
  amount: { min: 0, max: 0 },
  unit: 'bodyweight',
  factor: 1,
  evidence: 'strong',
};

/** `gap` is the terms between the previous value and this one. */
function describeGap(gap, term, hasPrevious) {
  const last = gap.at(-1);
  const isPairOf = last?.value === 'of' && gap.at(-2)?.value === 'pair';
  const link = isPairOf ? 'with' : (LINKS.get(last?.value) ?? null);
  const isAdjacent = hasPrevious && gap.length === 1;
  let joiner = hasPrevious && gap.length === 0 ? ' ' : null;
  if (isAdjacent && JOINERS.has(last.value)) joiner = last.value;
  return { link, joiner, isTight: !term.isSpaced, isChained: isAdjacent && CHAIN_LINKS.has(link) };
}

function listPartItems(terms, name) {
  const items = [];
  const nameIndex = terms.indexOf(name?.terms[0]);
  let gap = [];
  let depth = 0;
  terms.forEach((term, index) => {
    const next = terms[index + 1];
    const isBodyweight =
      term.type === 'marker' &&
      term.value === 'bodyweight' &&
      next?.value !== '+' &&
      terms[index - 1]?.value !== 'or';
    if (term.type === 'open') depth += 1;
    if (term.type === 'close') depth -= 1;
    if (!isValue(term) && !isBodyweight) {
      if (!TRANSPARENT_VALUES.has(term.value)) gap.push(term);
      return;
    }
    const { amount, unit, factor, spelling, label, evidence } = isBodyweight
      ? BODYWEIGHT_QUANTITY
      : term;
    const { link, joiner, isTight, isChained } = describeGap(gap, term, items.length > 0);
    items.push({
      terms: [term],
      amounts: [amount],
      unit,
      factor,
      spelling,
      label,
      link,
      joiner,
      isTight,
      isChained,
      isWeak: evidence === 'weak',
      isCue: Boolean(term.isCue),
      isBracketed: depth > 0,
      isBeforeName: index < nameIndex,
      isMultiplier: next?.type === 'times' && !isValue(terms[index + 2]),
      isLastSet:
        gap.some(({ value }) => value === 'lastSet') ||
        terms.slice(index + 1, index + 4).some(({ value }) => value === 'lastSet'),
      startsLine: items.length === 0,
      nextValue: next?.value,
      listJoiner: null,
      role: null,
    });
    gap = [];
  });
  return items;
}

/** Lists the values of an exercise's lines, each with its relation to the value before it. */
export function listItems(parts, name) {
  return parts.flatMap(({ terms }) => listPartItems(terms, name));
}

export const getAmount = (item) => item.amounts[0].min;
