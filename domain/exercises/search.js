import { getCatalogue, toCompactKey } from './catalogue.js';
import { findExercise } from './lookup.js';
import { correctSpelling } from './spelling.js';
import { normalizeWords } from './words.js';

const NO_MATCH = Infinity;

/** Lower is better: a prefix of the whole spelling, then prefixes of its words in any order. */
function rankSpelling(words, queryWords) {
  if (toCompactKey(words).startsWith(toCompactKey(queryWords))) return 0;
  const hasEveryWord = queryWords.every((prefix) => words.some((word) => word.startsWith(prefix)));
  return hasEveryWord ? 1 : NO_MATCH;
}

function findCompletions(queryWords) {
  const aliasPenalty = 2;
  return getCatalogue()
    .records.map(({ entry, spellings }) => {
      const ranks = spellings.map(
        (words, index) => rankSpelling(words, queryWords) + (index > 0 ? aliasPenalty : 0),
      );
      return { entry, rank: Math.min(...ranks) };
    })
    .filter(({ rank }) => rank !== NO_MATCH)
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}

/** Returns up to `limit` entries that complete a partly typed name, best first. */
export function searchExercises(query, limit = 8) {
  const queryWords = normalizeWords(query);
  if (queryWords.length === 0) return [];
  const matches = [
    findExercise(query),
    ...findCompletions(queryWords),
    ...findCompletions(queryWords.map(correctSpelling)),
  ];
  return [...new Set(matches.filter(Boolean))].slice(0, limit);
}
