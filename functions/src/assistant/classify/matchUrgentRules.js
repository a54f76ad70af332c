import { URGENT_RULES_BY_INTENT } from '../vocabulary/urgentRules.js';
import { mentionsClass } from './tagText.js';

const MAX_WORD_DISTANCE = 8;
// In "my hand, its gone dead" the words after the comma still describe the hand.
const CLAUSE_BOUNDARY =
  /(?:[.,?]|\bbut) (?!(?:and |but |now |then )*(?:its?|they|theyre|feels?|felt|like|all|gone|keeps|wont|no)\b)/;
// "Fever for 40 hours" is not a temperature.
const NUMBER_WITH_UNIT =
  /(?<value>\d+(?:\.\d+)?) ?(?<otherUnit>(?:k|g|kg|lb|gram|min|minute|hour|day|week|point|[ap]m)s?\b)?/;

const RULES = Object.entries(URGENT_RULES_BY_INTENT).flatMap(([intent, rules]) =>
  rules.map((rule) => ({ intent, ...rule })),
);

function selectTags(tags, classNames) {
  const names = classNames.split(' ');
  return tags.filter(({ classes }) => classes.some((className) => names.includes(className)));
}

/** Returns the tags close to `tag`, each with the `gap` of words from one to the other's start. */
function listNeighbours(tag, { tags, words }) {
  return tags
    .slice(Math.max(0, tag.index - MAX_WORD_DISTANCE), tag.index + MAX_WORD_DISTANCE)
    .filter((other) => other !== tag)
    .map(({ classes, start, end }) => ({
      classes,
      gap: words.slice(Math.min(tag.end, end), Math.max(tag.start, start) + 1),
    }))
    .filter(({ gap }) => gap.length <= MAX_WORD_DISTANCE);
}

function isFollowedByReading({ end }, words, { min, max }) {
  const match = words
    .slice(end, end + MAX_WORD_DISTANCE)
    .join(' ')
    .match(NUMBER_WITH_UNIT);
  if (!match || match.groups.otherUnit) return false;
  const value = Number(match.groups.value);
  return value >= min && value <= max;
}

function meetsConditions(tag, { near, unless, reading }, text) {
  if (reading && !isFollowedByReading(tag, text.words, reading)) return false;
  const neighbours = listNeighbours(tag, text);
  if (unless && selectTags(neighbours, unless).length > 0) return false;
  if (!near) return true;
  return selectTags(neighbours, near).some(({ gap }) => !CLAUSE_BOUNDARY.test(gap.join(' ')));
}

function matchesRule(rule, text) {
  if (rule.anywhere && selectTags(text.tags, rule.anywhere).length === 0) return false;
  return selectTags(text.tags, rule.subject).some((tag) => meetsConditions(tag, rule, text));
}

/** Returns the intent of the first urgent rule that a tagged text matches, or null. */
export function matchUrgentRules({ words, tags }) {
  // Another person's sign is news, unless the client is there and can act on it.
  const isBystander = mentionsClass({ tags }, ['bystander']);
  const plainTags = tags
    .filter(({ qualifier }) => qualifier === null || (isBystander && qualifier === 'thirdParty'))
    .map((tag, index) => ({ ...tag, index }));
  return RULES.find((rule) => matchesRule(rule, { words, tags: plainTags }))?.intent ?? null;
}
