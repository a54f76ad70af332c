import { DOUBTS } from '../doubts.js';
import { HEADING_RANKS } from '../headers/headings.js';
import { hasOwnSets, hasVolume, isExercise, toNote } from '../statements.js';

function endsSection({ type, line, isChatty }, headingLine, previousLine) {
  if (headingLine.listStyle && line.listStyle && line.indent <= headingLine.indent) return true;
  if (type === 'heading' || type === 'week') return line.listStyle === '';
  if (type === 'day') return !isChatty;
  if (headingLine.headingStyle) return line.headingStyle === headingLine.headingStyle;
  return line.followsBlank && previousLine !== headingLine;
}

/** A general note is about the program or the day, never about the exercise above it. */
const toGeneralNote = (statement) => ({ ...toNote(statement), isGeneral: true });

function convertMember(statement) {
  if (statement.type === 'columns' || statement.line.doubt) return statement;
  if (statement.type === 'unclear' && statement.doubt !== DOUBTS.vague) return statement;
  const isClearExercise =
    isExercise(statement) && statement.name.entry && hasOwnSets(statement) && hasVolume(statement);
  return isClearExercise
    ? { ...statement, doubts: [DOUBTS.maybeComment] }
    : toGeneralNote(statement);
}

/** Turns what stands under "Notes", "Tips" or "Maxes" into notes. A clear exercise is flagged. */
export function markNoteSections(statements) {
  let headingLine = null;
  return statements.map((statement, index) => {
    if (statement.type === 'heading' && statement.rank === HEADING_RANKS.notes) {
      const hasOwnContent = /: ?\S/.test(statement.text);
      if (!hasOwnContent) headingLine = statement.line;
      return headingLine ? toGeneralNote(statement) : toNote(statement);
    }
    if (headingLine && endsSection(statement, headingLine, statements[index - 1].line))
      headingLine = null;
    return headingLine ? convertMember(statement) : statement;
  });
}
