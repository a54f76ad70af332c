import { HEADING_RANKS } from '../segments/headings.js';
import { isContentWord, isWord } from '../segments/terms.js';
import { ADVICE_WORDS, NON_EXERCISE_WORDS, PROSE_WORDS } from '../segments/vocabulary.js';
import { hasWordIn } from '../wordSet.js';
import {
  getStatementText,
  hasVolume,
  isExercise,
  isNameOnly,
  isNestedUnder,
} from './statements.js';

const MAX_TITLE_WORDS = 5;

function isSetOff({ line }, next, isFirst) {
  if (line.headingStyle || line.text.endsWith(':'))
    return line.headingStyle !== next.line.headingStyle || !line.headingStyle;
  return line.listStyle === '' && (line.followsBlank || isFirst) && !next.line.followsBlank;
}

/** "## Deadlift" above a list of exercises is its title, not an exercise that lacks sets. */
function isExerciseTitle(statement, next) {
  const { line } = statement;
  const isStyled = line.headingStyle !== null || line.text.endsWith(':');
  const isSameLift = statement.name.entry && statement.name.entry.id === next.name.entry?.id;
  return isNestedUnder(next.line, line)
    ? isStyled || isSameLift || line.listStyle === ''
    : isStyled && line.headingStyle !== next.line.headingStyle;
}

function isUnknownTitle(statement, next, isFirst) {
  const words = statement.terms?.filter(isWord) ?? [];
  const isPhrase =
    words.some(isContentWord) && words.length <= MAX_TITLE_WORDS && !/[.!?,]$/.test(statement.text);
  const isRemark = [PROSE_WORDS, ADVICE_WORDS, NON_EXERCISE_WORDS].some((wordSet) =>
    hasWordIn(words, wordSet),
  );
  return isPhrase && !isRemark && isSetOff(statement, next, isFirst);
}

/** Turns a short line that heads a list of exercises into a heading, whatever its words. */
export function markTitles(statements) {
  return statements.map((statement, index) => {
    const next = statements[index + 1];
    const isAlone = statements[index - 1]?.line !== statement.line && next?.line !== statement.line;
    if (!isAlone || !isExercise(next) || !hasVolume(next)) return statement;
    const isTitle = isNameOnly(statement)
      ? !statement.block &&
        !statement.weeklyVariants &&
        statement.parts.length === 1 &&
        isExerciseTitle(statement, next)
      : statement.type === 'note' &&
        !statement.isGeneral &&
        isUnknownTitle(statement, next, index === 0);
    return isTitle
      ? {
          type: 'heading',
          line: statement.line,
          text: getStatementText(statement),
          rank: HEADING_RANKS.title,
        }
      : statement;
  });
}
