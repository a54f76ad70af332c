import { compilePhrase } from './compilePhrase.js';

const CONTEXT_LENGTH = 80;

// Only these words may stand between a negator and what it negates. "No idea why my chest hurts"
// and "never had chest pain like this" therefore stay affirmed.
const NEGATION_BEFORE = compilePhrase(
  '(?:no|not|without|zero|dont|doesnt|didnt|isnt|wasnt|arent|werent|nothing|hasnt|havent)(?: (?:any|more|longer|really|even|too|that|so|very|at all|a|an|as|much|in|feel|feeling|felt|have|had|get|got|been|actual|actually|real|exactly|<joint>|<muscle>|back|chest|(?:\\w+ ){1,2}n?or))*$',
);
const COMPARISON_AFTER = compilePhrase(
  '^(?:\\w+ )?(?:like (?:this|that|it)|this bad|before|until|till)',
);
const RESOLUTION_AFTER = compilePhrase(
  '^(?:free|(?:(?:in|my|the|<joint>|back|is|are|has|have|now|all|finally|completely|totally|basically|pretty|almost|so|much|way|loads|a lot|feels?|feeling|seems) )*(?:gone(?! (?:up|down|to|into|worse|from))|went away|cleared|better|healed|disappeared|settled|eased|stopped(?! me)))',
);
const RESOLUTION_BEFORE = compilePhrase(
  '(?:used to|(?:im|finally|fully|am) over|recovered from|shaken off|shook off)(?: (?:the|my|that|this))?$',
);
const HYPOTHESIS_BEFORE = compilePhrase(
  '(?:avoid|prevent|dont want to|dont want|so i dont|risk of)(?: (?:get|getting|an?|any))*$',
);
const THIRD_PARTY_BEFORE = compilePhrase(
  '(?<!(?:like|with|to|for|at|from|told|carrying|lifting|chasing|up|walking) (?:my |the |a )?)<person>s?(?: (?:in law|is|are|was|were|has|have|had|having|got|been|a|an|the|all|both|really|so|off|school|nursery|home|still|up all night|come down|with|in|hospital|at the gym|at work|came down|keeps|suffered|nearly|bad))*$',
);

/**
 * Tells how the words around `match`, a RegExp match in normalized text, change its meaning.
 * @returns {'negated' | 'hypothetical' | 'resolved' | 'thirdParty' | null} null for a plain statement.
 */
export function getQualifier(match) {
  const endIndex = match.index + match[0].length;
  const before = match.input.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index).trim();
  const after = match.input.slice(endIndex, endIndex + CONTEXT_LENGTH).trim();

  if (NEGATION_BEFORE.test(before) && !COMPARISON_AFTER.test(after)) return 'negated';
  if (HYPOTHESIS_BEFORE.test(before)) return 'hypothetical';
  if (THIRD_PARTY_BEFORE.test(before)) return 'thirdParty';
  if (RESOLUTION_AFTER.test(after) || RESOLUTION_BEFORE.test(before)) return 'resolved';
  return null;
}
