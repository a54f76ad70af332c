import { stemmer } from 'stemmer';
import { findPhrases } from './findPhrases.js';
import { getQualifier } from './getQualifier.js';
import { normalizeText } from './normalizeText.js';

/**
 * Returns the normalized `words` of `text`, their `stems`, and a tag for each vocabulary phrase.
 * A tag is `{ phrase, start, end, classes, qualifier }`, where `start` and `end` index `words`.
 */
export function tagText(text) {
  const words = normalizeText(text).split(' ');
  const stems = Array.from(words, stemmer);
  const matches = findPhrases(words, stems);
  const classesByWord = new Array(words.length);
  for (const { start, end, classes } of matches) classesByWord.fill(classes, start, end);
  const tags = matches.map(({ start, end, classes }) => ({
    phrase: words.slice(start, end).join(' '),
    start,
    end,
    classes,
    qualifier: getQualifier({ start, end }, words, classesByWord),
  }));
  return { words, stems, tags };
}

/** Tells whether a tagged text has an unqualified phrase from one of `classNames`. */
export function mentionsClass({ tags }, classNames) {
  return tags.some(
    ({ classes, qualifier }) =>
      qualifier === null && classes.some((className) => classNames.includes(className)),
  );
}
