// Handouts and articles give each exercise a card: a heading or numbered line, then its details.
import { splitBefore } from '../../reading/arrays.js';
import { isNestedUnder } from '../lines/layout.js';
import { markEvidence } from '../segments/evidence.js';
import { hasVolume, isExercise, isNameOnly, toNote } from '../statements.js';
import { countContentWords, isContentWord, takeUntil } from '../terms.js';
import { hasScheme, isValue, isVolume } from '../values.js';
import { MOVEMENT_WORDS } from '../vocabulary.js';
import { hasAnyOf, isOneOf } from '../wordSet.js';

const MAX_NAME_WORDS = 4;

const getStyle = ({ headingStyle, listStyle, indent }) => `${headingStyle} ${listStyle} ${indent}`;
const isDetailLine = ({ text }) => text.includes(':') || text.endsWith('.');

/** Tells a cue that mentions a movement ("lie on a bench") from a further exercise. */
function describesParent(exercise, parent) {
  const { line, name, parts } = exercise;
  const [{ terms }] = parts;
  const isAfterValue = terms.find(isValue)?.start < name.terms[0].start;
  const isKnown = name.certainty === 'known' && name.entry.id !== 'stretching';
  const mayBeName =
    isKnown || (isOneOf(name.terms.at(-1), MOVEMENT_WORDS) && !line.text.endsWith('.'));
  if (!hasVolume(exercise))
    return (
      isAfterValue ||
      (!mayBeName &&
        (terms.some(isValue) || isNameOnly(parent) || countContentWords(terms) > MAX_NAME_WORDS))
    );
  if (!isNameOnly(parent)) return false;
  if (isKnown) return isAfterValue && name.entry.id === parent.name.entry?.id;
  const precedesSets =
    name.terms[0] === terms[0] &&
    hasScheme(takeUntil(terms.slice(name.terms.length), isContentWord));
  if (name.entry && precedesSets && !hasAnyOf(name.terms, 'the your')) return false;
  return line.text.endsWith('.') || (isAfterValue && line.text.includes('%'));
}

/** Returns the styles of the lines that name a known exercise above its details. */
function findCardStyles(statements) {
  const headsCard = ({ line, name }, { type, line: nextLine }) =>
    name.entry &&
    (type === 'values' || isDetailLine(nextLine)) &&
    getStyle(line) !== getStyle(nextLine) &&
    (line.headingStyle || line.listStyle === 'ordinal' || isNestedUnder(nextLine, line));
  const titles = statements
    .slice(0, -1)
    .filter(
      (statement, index) => isNameOnly(statement) && headsCard(statement, statements[index + 1]),
    );
  return new Set(titles.map(({ line }) => getStyle(line)));
}

/** An unknown name heads a card if it is written like the known ones and has numbers below it. */
function readCardTitle([title, ...details]) {
  const { type, terms, fallback } = title;
  const isName =
    type === 'note' && fallback?.name.terms[0] === terms?.[0] && !title.text.endsWith('.');
  const hasDose = details.some(
    (detail) => detail.type === 'values' || detail.terms?.some(isVolume),
  );
  const listsExercises = details.some((detail) => detail.name?.certainty === 'known');
  return fallback && isName && hasDose && !listsExercises ? fallback : title;
}

function convertSubItem(statement) {
  const { line, parts } = statement;
  if (!isExercise(statement))
    return isDetailLine(line) ? { ...statement, fallback: null } : statement;
  const [{ terms }] = parts;
  markEvidence(terms, null);
  return terms.some(isValue) ? { type: 'values', line, terms } : toNote(statement);
}

/** Turns what stands under an exercise, in its card or nested, into its values and notes. */
export function markSubItems(statements) {
  const cardStyles = findCardStyles(statements);
  const startsCard = ({ line }) => cardStyles.size > 0 && cardStyles.has(getStyle(line));
  const cards = splitBefore(statements, startsCard).filter(([first]) => startsCard(first));
  const titles = new Map(cards.map((card) => [card[0], readCardTitle(card)]));
  let parent = null;
  return statements.map((original) => {
    const statement = titles.get(original) ?? original;
    if (statement.line === parent?.line) return statement;
    const isInCard =
      parent && startsCard(parent) && !startsCard(statement) && statement.type !== 'day';
    const isUnder = isInCard || (parent && isNestedUnder(statement.line, parent.line));
    if (isUnder && (!isExercise(statement) || describesParent(statement, parent)))
      return convertSubItem(statement);
    parent =
      isExercise(statement) && (statement.name.entry || startsCard(statement)) ? statement : null;
    return statement;
  });
}
