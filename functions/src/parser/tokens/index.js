import { applyLabels } from './labels.js';
import { createTerm } from './lexer.js';
import { resolveNumberForms } from './numberForms.js';
import { convertNumberWords } from './numberWords.js';
import { mergePhrases } from './phrases.js';
import { readQuantities } from './quantities.js';

/** Settles the terms whose meaning depends on their neighbours. */
function resolveByNeighbours(term, index, terms) {
  const previous = terms[index - 1];
  const next = terms[index + 1];
  const isBetween = (type) => previous?.type === type && next?.type === type;
  switch (term.value) {
    case 'by':
      return isBetween('quantity') ? createTerm('times', 'x', term) : term;
    case '/':
      return isBetween('word') && !term.isSpaced ? createTerm('word', 'or', term) : term;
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
  const numberTerms = resolveNumberForms(convertNumberWords(mergePhrases(tokens)));
  return applyLabels(readQuantities(numberTerms)).map(resolveByNeighbours);
}
