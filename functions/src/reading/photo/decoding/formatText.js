import { isUnit } from './numberCosts.js';

const MIN_CAPITALS_SHARE = 0.7;
const REGULAR_CASING = /^(?:[A-Z]+s?|[A-Z]?[a-z]+)$/;

function isWrittenInCapitals(rawText) {
  const letters = rawText.replace(/[^a-z]|x/gi, '');
  return letters.replace(/[a-z]/g, '').length > MIN_CAPITALS_SHARE * letters.length;
}

/** Restores omitted spaces to a decoded lower-case `text`, and the capitals seen in `rawText`. */
export function formatText(text, rawText) {
  const spacedText = text
    .replace(/([a-z]{2})(\d)/g, '$1 $2')
    .replace(/(\d)(?: x|x )(\d)/g, '$1x$2')
    .replace(/^(\d{1,2}[.)]|-)(?=[a-z])/, '$1 ')
    .replace(/(?<=\d)[a-wyz][a-z]{2,}/g, (word) => (isUnit(word) ? word : ` ${word}`))
    .replace(/ ?@ ?/g, ' @ ')
    .trim();
  const isInCapitals = isWrittenInCapitals(rawText);
  const rawWords = (rawText.match(/[a-z]+/gi) ?? []).filter((word) => REGULAR_CASING.test(word));
  const casedText = spacedText.replace(/[a-z]+/g, (word) => {
    if (word === 'x') return word;
    const rawWord = rawWords.find((candidate) => candidate.toLowerCase() === word);
    return rawWord ?? (isInCapitals ? word.toUpperCase() : word);
  });
  const isCapitalized = /^[^a-z]?[A-Z]/.test(rawText);
  return isCapitalized ? casedText.replace(/^[a-z]/, (letter) => letter.toUpperCase()) : casedText;
}
