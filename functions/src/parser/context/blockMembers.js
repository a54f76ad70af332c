import { isNestedUnder, isStyled } from '../lines/layout.js';
import { findNextIndex, hasOwnSets, isExercise } from '../statements.js';
import { isTimes } from '../terms.js';
import { isSetCount, isValue } from '../values.js';
import { GROUP_WORDS } from '../vocabulary.js';
import { createWordSet, hasAnyOf } from '../wordSet.js';
import { givesCount, givesSessionLength } from './valueFacts.js';

const SUPERSET_SIZE = 2;
const SEQUEL_PATTERN =
  /^(?:then|after|finish|end with|cash.?out|buy.?(?:in|out))|cool.?down|warm.?up/i;
const ASIDE_TYPES = createWordSet('note rest unclear columns');

/** Tells whether a line is about what comes before or after a circuit. */
export const isSequel = ({ text }) => SEQUEL_PATTERN.test(text);

/** A cue interrupts no list, but a note that is written like the list's own label starts another. */
function isLabelLike(line, labelLine) {
  if (line.listStyle !== labelLine.listStyle || line.indent > labelLine.indent) return false;
  return isStyled(line);
}

/** A list ends where its indentation does, or at a blank line unless its items are spaced. */
function leavesList({ type, line }, block, members) {
  if (block.isInline && !block.continuesBelow) return line !== block.line;
  if (type === 'note' && /^round \d/i.test(line.text)) return true;
  const [first, last] = [members[0], members.at(-1)];
  if (!first || line === last.line) return false;
  const isOutdented = isNestedUnder(first.line, block.line) && !isNestedUnder(line, block.line);
  const endsList =
    type === 'note'
      ? isLabelLike(line, block.line) || /^then\W*$/i.test(line.text)
      : isOutdented ||
        (line.listStyle === 'ordinal' && first.line.listStyle !== 'ordinal') ||
        (first !== last && isSequel(line) && !isSequel(last.line));
  const isSecondItem =
    first === last && line.listStyle !== '' && line.listStyle === first.line.listStyle;
  return endsList || (line.followsBlank && !last.line.followsBlank && !isSecondItem);
}

export const isLongEffort = ({ parts }) => givesSessionLength([parts[0].terms.find(isValue)]);

/** An exercise with sets and reps of its own joins only a superset or circuit of such exercises. */
function acceptsMember(block, members, exercise) {
  if (block.line === exercise.line) return true;
  if (!hasOwnSets(exercise)) return members.length === 0 || !isLongEffort(exercise);
  const isFull = members.length >= SUPERSET_SIZE && /super/i.test(block.line.text);
  return (
    hasAnyOf(block.terms, GROUP_WORDS) &&
    !isFull &&
    (members.length === 0 || hasOwnSets(members[0]))
  );
}

function listMembersAfter(statements, index) {
  const block = statements[index];
  const members = [];
  for (let position = index + 1; position < statements.length; position += 1) {
    const statement = statements[position];
    if (leavesList(statement, block, members)) break;
    if (
      ASIDE_TYPES.has(statement.type) ||
      (statement.type === 'heading' && members.length === 0 && !isExercise(statements[index - 1]))
    )
      continue;
    if (!isExercise(statement)) break;
    if (acceptsMember(block, members, statement)) members.push(statement);
    else if (members.length === 0 || !isNestedUnder(statement.line, block.line)) break;
  }
  return members;
}

export function hasRounds({ block }) {
  return (
    block !== null &&
    (block.isInterval || block.terms.some(isSetCount) || block.terms.some(isTimes))
  );
}

export function listMembersBefore(statements, index) {
  const members = [];
  for (let position = index - 1; position >= 0; position -= 1) {
    const statement = statements[position];
    if (ASIDE_TYPES.has(statement.type) && !isStyled(statement.line)) continue;
    if (!isExercise(statement) || hasOwnSets(statement) || hasRounds(statement)) break;
    members.push(statement);
    const startsParagraph = statement.line.followsBlank;
    if (startsParagraph && !members[0].line.followsBlank) break;
  }
  return members.reverse();
}

/** "4 rounds:" heads a list, while "repeat 3 times" follows one, as does any count before a heading. */
function pointsBack({ line, terms }, next) {
  if (/(?::|\bof)$|following|below|^then/i.test(line.text)) return false;
  if (next.type === 'heading' && givesCount(terms)) return true;
  if (line.followsBlank !== next.line.followsBlank) return next.line.followsBlank;
  return /\b(?:repeat|that|above|through)\b|^[x×^(]/i.test(line.text);
}

/** Returns the exercises above or below the block at `index` that it is about. */
export function findMembers(statements, index) {
  const block = statements[index];
  const after = listMembersAfter(statements, index);
  const before = block.isInline ? [] : listMembersBefore(statements, index);
  if (after.length === 0) return before;
  return before.length >= Math.min(after.length, 2) &&
    pointsBack(block, statements[findNextIndex(statements, index)])
    ? before
    : after;
}
