import { applyLabels } from './labels.js';
import { createTerm } from './lexer.js';
import { resolveNumberForms } from './numberForms.js';
import { convertNumberWords } from './numberWords.js';
import { mergePhrases } from './phrases.js';
import { absorbNamePunctuation } from './punctuation.js';
import { readQuantities } from './quantities.js';
import { mergeSides } from './sides.js';

const PASSES = [
  mergeSides,
  mergePhrases,
  convertNumberWords,
  resolveNumberForms,
  absorbNamePunctuation,
  readQuantities,
  applyLabels,
];

/** "Bar x 10" is a set with the empty bar, unless "bar" ends a name such as "toes to bar". */
function isEmptyBar(previous, next) {
  const isCounted = next?.type === 'times' || next?.value === 'for';
  return isCounted && !/^(to|ez|trap|hex|t|v|straight|the|on|curl|up)$/.test(previous?.value);
}

/** Settles the terms whose meaning depends on their neighbours. */
function resolveByNeighbours(term, index, terms) {
  const previous = terms[index - 1];
  const next = terms[index + 1];
  const isBetween = (type) => previous?.type === type && next?.type === type;
  switch (term.value) {
    case 'by':
      return isBetween('quantity') ? createTerm('times', 'x', term) : term;
    case 'bar':
      return isEmptyBar(previous, next) ? createTerm('marker', 'emptyBar', term) : term;
    case 'bodyweight':
      return next?.type === 'word' && !/^(only|for|or|and|to)$/.test(next.value)
        ? createTerm('word', term.value, term)
        : term;
    case 'each':
      return next?.type === 'word' && previous?.type !== 'quantity'
        ? createTerm('word', term.value, term)
        : term;
    case 'x':
      return previous?.type === 'quantity' || next?.type === 'quantity'
        ? term
        : createTerm('word', term.value, term);
    default:
      return term;
  }
}

/** Stage 2: turns tokens into terms, which are words, quantities, markers and separators. */
export function readTerms(tokens) {
  return PASSES.reduce((terms, applyPass) => applyPass(terms), tokens).map(resolveByNeighbours);
}
