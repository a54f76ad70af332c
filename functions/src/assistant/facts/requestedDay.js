const DAY = /^(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|today|tomorrow)$/;
// The words around a day that the client wants to move away from.
const REJECTION_BEFORE =
  /\b(?:of|than|from|not|move|cancel|c[ao]me up|time for|\w+(?:book|schedule|arrange)|(?:cant|wont) \w+(?: it)?)$/;
const PROPOSAL_BEFORE =
  /\b(?:to|till|until|do|be|about|for|go|come|train|slots?|it|up|anything)(?: on)?$/;
const PROPOSAL_AFTER = /^(?:instead|any good|work|ok|possible|suit|rather)\b/;

function isProposedDay(word, index, words) {
  // A run of days is a new weekly schedule, not a move to the first of them.
  if (!DAY.test(word) || DAY.test(words[index + 1])) return false;
  const before = words.slice(Math.max(0, index - 3), index).join(' ');
  const after = words.slice(index + 1, index + 3).join(' ');
  return (
    !REJECTION_BEFORE.test(before) && (PROPOSAL_BEFORE.test(before) || PROPOSAL_AFTER.test(after))
  );
}

/** Returns the day that the client asks to move a session to, as a sentence names it, or null. */
export function findRequestedDay(words) {
  const day = words.findLast(isProposedDay);
  if (!day) return null;
  return ['today', 'tomorrow'].includes(day) ? day : day[0].toUpperCase() + day.slice(1);
}
