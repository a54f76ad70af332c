import { findDayLabel, readDayLabel } from '../headers/dayLabel.js';
import { WEEKDAY_GROUPS, WEEKDAYS } from '../headers/weekdays.js';
import { readWeekLabel } from '../headers/weekLabel.js';
import { isSeparator, isWord, splitOutsideBrackets } from '../terms.js';
import { hasAnyOf, isOneOf } from '../wordSet.js';

const DAY_WORDS = new Set([...WEEKDAYS.keys(), ...WEEKDAY_GROUPS.keys()]);

/** Without a separator, only a weekday after a number or any label before a colon starts a day. */
function readUnseparatedLabel(tokens, index) {
  const previous = tokens[index - 1];
  const precedesColon = tokens[index + 1]?.value === ':' || tokens[index + 2]?.value === ':';
  if (previous.value === 'or' || (isWord(previous) && !precedesColon)) return null;
  const label = readDayLabel(tokens, index);
  return label?.weekdays.length > 0 || tokens[label?.endIndex]?.value === ':' ? label : null;
}

/** Splits "Mon: squat 3x5; Tue rest" where each further day or week begins. */
export function splitAtLabels(tokens) {
  if (!hasAnyOf(tokens, ': ; . , ! | /') && !hasAnyOf(tokens, DAY_WORDS)) return [tokens];
  const contentEndIndex = tokens.length - (isSeparator(tokens.at(-1)) ? 1 : 0);
  let labelEndIndex = findDayLabel(tokens)?.endIndex ?? 0;
  return splitOutsideBrackets(tokens, (index) => {
    if (index <= labelEndIndex || !isWord(tokens[index])) return false;
    const hasLabel = labelEndIndex > 0;
    const isSeparated = isOneOf(tokens[index - 1], '; . , ! | /');
    const startsContent = hasLabel && index === labelEndIndex + 1 && isSeparator(tokens[index - 1]);
    if (startsContent || !(isSeparated || hasLabel)) return false;
    const labelIndex = isOneOf(tokens[index], 'on and then for') ? index + 1 : index;
    const label = isSeparated
      ? (readDayLabel(tokens, labelIndex) ?? readWeekLabel(tokens, labelIndex))
      : readUnseparatedLabel(tokens, index);
    if (!label || label.endIndex >= contentEndIndex) return false;
    labelEndIndex = label.endIndex;
    return true;
  });
}
