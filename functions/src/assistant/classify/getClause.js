// Bounds the work for each match, so that the cost stays linear in unpunctuated text.
const MAX_DISTANCE = 120;

// In "my hand, its gone dead" the words after the comma still describe the hand.
const CLAUSE_BOUNDARY =
  / (?:[.,?]|but|and(?= (?:the|you|we|my \w+ (?:is|was|are)) )) (?!(?:and |but |now |then )*(?:it|its|theyre|they|feels?|felt|like|all|gone|keeps|wont|no)\b)/;

/** Returns the clause that contains `match`, a RegExp match in normalized text. */
export function getClause(match) {
  const endIndex = match.index + match[0].length;
  const before = match.input.slice(Math.max(0, match.index - MAX_DISTANCE), match.index);
  const after = match.input.slice(endIndex, endIndex + MAX_DISTANCE);
  return before.split(CLAUSE_BOUNDARY).at(-1) + match[0] + after.split(CLAUSE_BOUNDARY)[0];
}
