import { WARNINGS } from '../warnings.js';
import { HEADING_RANKS } from '../headers/headings.js';
import {
  findNextIndex,
  hasOwnSets,
  hasVolume,
  isExercise,
  isNameOnly,
  toNote,
} from '../statements.js';
import { createWordSet } from '../wordSet.js';

const WORK_TYPES = createWordSet('day heading columns exercise');

function endsSection(statements, index, headingLine) {
  const { type, line, isChatty } = statements[index];
  if (headingLine.listStyle && line.listStyle && line.indent <= headingLine.indent) return true;
  // Under "Progression", a week with only numbers or words after it is part of the advice.
  const headsWork = WORK_TYPES.has(statements[findNextIndex(statements, index)]?.type);
  if (type === 'heading' || type === 'week')
    return line.listStyle === '' && (type === 'heading' || headsWork || line.followsBlank);
  if (type === 'day') return !isChatty;
  if (headingLine.headingStyle)
    return (
      line.headingStyle !== null &&
      (headingLine.headingStyle === 'emphasis' ||
        headingLine.headingStyle.startsWith(line.headingStyle))
    );
  return line.followsBlank && statements[index - 1].line !== headingLine;
}

/** A general note is about the program or the day, never about the exercise above it. */
const toGeneralNote = (statement) => ({ ...toNote(statement), isGeneral: true });

function convertMember(statement) {
  if (statement.type === 'columns' || statement.line.warning) return statement;
  if (statement.type === 'unclear' && statement.warning !== WARNINGS.vague) return statement;
  const isClearExercise = isExercise(statement) && hasOwnSets(statement) && hasVolume(statement);
  return isClearExercise
    ? { ...statement, warnings: [WARNINGS.maybeComment] }
    : toGeneralNote(statement);
}

/** Turns what stands under "Notes", "Tips" or "Maxes" into notes. A clear exercise is flagged. */
export function markNoteSections(statements) {
  let headingLine = null;
  // Between a name and its sets, "Instructions" is about that one exercise.
  let awaitsSets = false;
  return statements.map((statement, index) => {
    if (!headingLine && statement.type !== 'note' && statement.type !== 'heading')
      awaitsSets = isNameOnly(statement) && !isExercise(statements[index - 1]);
    if (statement.type === 'heading' && statement.rank === HEADING_RANKS.notes) {
      const hasOwnContent = /(?::| [-–—]) ?\S/.test(statement.text);
      const listsOtherNames = /variation|alternative|substitut/i.test(statement.text);
      if (!hasOwnContent && (!awaitsSets || listsOtherNames)) headingLine = statement.line;
      return headingLine ? toGeneralNote(statement) : toNote(statement);
    }
    if (headingLine && endsSection(statements, index, headingLine)) headingLine = null;
    return headingLine ? convertMember(statement) : statement;
  });
}
