import { splitBefore } from '../../reading/arrays.js';
import { isContentWord, isQuantity, sliceText, trimTerms } from '../segments/terms.js';

const EDGE_TYPES = new Set(['separator', 'times', 'at', 'ordinal']);
const isEdge = ({ type, value }) => EDGE_TYPES.has(type) || value === 'and' || value === 'of';

/** An item whose exact wording is more than its value: "60-70 lbs", "10 cal", "5RM". */
function keepsWording({ role, unit, amounts, qualifier }) {
  if (qualifier || unit === 'emptyBar') return true;
  if (role === 'remark' || role === 'unexplained' || role === 'interval') return true;
  if (role === 'reps') return unit === 'count' || unit === 'repMax';
  return role !== 'implied' && amounts.some(({ min, max }) => max > min);
}

function trimNote(terms) {
  const trimmed = trimTerms(terms, isEdge);
  const count = (type) => trimmed.filter((term) => term.type === type).length;
  const [first, last] = [trimmed[0]?.type, trimmed.at(-1)?.type];
  if (first === 'open' && last === 'close' && count('open') === 1)
    return trimNote(trimmed.slice(1, -1));
  if (first === 'close' || (first === 'open' && count('open') > count('close')))
    return trimNote(trimmed.slice(1));
  if (last === 'open' || (last === 'close' && count('close') > count('open')))
    return trimNote(trimmed.slice(0, -1));
  return trimmed;
}

/** Returns the trainer's words in `parts` that neither the name nor a value accounts for. */
export function collectNotes(parts, name, items) {
  const usedTerms = new Set(name?.terms);
  items.forEach((item, index) => {
    // A range of sets makes sense only with its reps: "3-4x8".
    const followsSetRange =
      item.isChained &&
      items[index - 1].role === 'sets' &&
      !items[index - 1].unit &&
      keepsWording(items[index - 1]);
    if (!keepsWording(item) && !followsSetRange) item.terms.forEach((term) => usedTerms.add(term));
  });
  const hasLastSet = items.some(({ role }) => role === 'lastSetToFailure');
  return parts.flatMap(({ line, terms }) => {
    const isUsed = (term, index) => {
      if (usedTerms.has(term) || term.type === 'tempo') return true;
      if (term.value === 'tempo')
        return [-1, 1, 2].some((offset) => terms[index + offset]?.type === 'tempo');
      if (term.value === 'lastSet') return hasLastSet;
      return (
        /^(perSide|each)$/.test(term.value) &&
        (index === 0 || usedTerms.has(terms[index - 1]) || !isContentWord(terms[index - 1])) &&
        !(isQuantity(terms[index - 1]) && !usedTerms.has(terms[index - 1]))
      );
    };
    const isNoteworthy = (term) =>
      isContentWord(term) || isQuantity(term) || /^(marker|link|setting)$/.test(term.type);
    const unusedTerms = terms.map((term, index) => (isUsed(term, index) ? null : term));
    if (!unusedTerms.some((term) => term && isNoteworthy(term))) return [];
    return splitBefore(unusedTerms, (term) => term === null)
      .map((run) => trimNote(run.filter(Boolean)))
      .filter((run) => run.some(isNoteworthy))
      .map((run) => sliceText(line.text, run));
  });
}
