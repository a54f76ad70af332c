import { DOUBTS } from '../doubts.js';
import { HEADING_RANKS } from '../segments/headings.js';
import { hasOwnSets, hasVolume, isExercise, toNote } from './statements.js';

function endsSection(statement, heading, previous) {
  const { type, line } = statement;
  if (heading.line.listStyle && line.listStyle && line.indent <= heading.line.indent) return true;
  if (type === 'heading') return line.listStyle === '';
  if (type === 'day') return !statement.isChatty;
  if (type === 'week') return line.listStyle === '';
  const endsParagraph = line.followsBlank && previous !== heading && !heading.line.headingStyle;
  return (
    endsParagraph || (line.headingStyle !== null && line.headingStyle === heading.line.headingStyle)
  );
}

/** Turns what stands under "Notes", "Tips" or "Maxes" into notes. A clear exercise is flagged. */
export function markNoteSections(statements) {
  let heading = null;
  return statements.map((statement, index) => {
    if (statement.type === 'heading' && statement.rank === HEADING_RANKS.notes) {
      const hasOwnContent = /: ?\S/.test(statement.text);
      if (!hasOwnContent) heading = statement;
      return { ...toNote(statement), isGeneral: heading !== null };
    }
    if (heading && endsSection(statement, heading, statements[index - 1])) heading = null;
    if (!heading || statement.type === 'columns' || statement.line.doubt) return statement;
    if (
      isExercise(statement) &&
      statement.name.entry &&
      hasOwnSets(statement) &&
      hasVolume(statement)
    ) {
      return { ...statement, doubts: [DOUBTS.maybeComment] };
    }
    return statement.doubt && statement.doubt !== DOUBTS.vague
      ? statement
      : { ...toNote(statement), isGeneral: true };
  });
}
