import { hasOwnSets, hasVolume, isExercise, isNameOnly, isNestedUnder } from '../statements.js';
import { isSetCount } from '../terms.js';
import { GROUP_WORDS } from '../vocabulary.js';
import { createWordSet, hasAnyOf } from '../wordSet.js';

const SUPERSET_SIZE = 2;
const SEQUEL_PATTERN = /^(?:then|after|finish|end with|cash.?out|buy.?out)|cool.?down/i;
const ASIDE_TYPES = createWordSet('note rest unclear columns');

/** A list ends where its indentation does, or at a blank line unless all its items have one. */
function leavesList({ type, line }, block, members) {
  if (block.isInline) return line !== block.line;
  const [first, last] = [members[0], members.at(-1)];
  if (!first || line === last.line) return false;
  if (
    type === 'note' &&
    line.text.endsWith(':') &&
    block.line.text.endsWith(':') &&
    !isNestedUnder(line, block.line)
  )
    return true;
  const isOutdented = isNestedUnder(first.line, block.line) && !isNestedUnder(line, block.line);
  if (isOutdented && (type !== 'note' || line.headingStyle)) return true;
  if (
    type !== 'note' &&
    members.length > 1 &&
    SEQUEL_PATTERN.test(line.text) &&
    !SEQUEL_PATTERN.test(last.line.text)
  )
    return true;
  const isSecondItem =
    first === last && line.listStyle !== '' && line.listStyle === first.line.listStyle;
  return line.followsBlank && !last.line.followsBlank && !isSecondItem;
}

/** An exercise with sets and reps of its own joins only a superset or circuit of such exercises. */
function acceptsMember(block, members, exercise) {
  if (block.isInline || !hasOwnSets(exercise) || !hasVolume(exercise)) return true;
  const isFull =
    members.length >= SUPERSET_SIZE &&
    /super/i.test(block.line.text) &&
    !isNestedUnder(exercise.line, block.line);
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
    if (ASIDE_TYPES.has(statement.type) || (statement.type === 'heading' && members.length === 0))
      continue;
    if (!isExercise(statement)) break;
    if (acceptsMember(block, members, statement)) members.push(statement);
    else if (members.length === 0 || !isNestedUnder(statement.line, block.line)) break;
  }
  return members;
}

function hasRounds({ block }) {
  return block !== null && (block.isInterval || block.terms.some(isSetCount));
}

export function listMembersBefore(statements, index) {
  const members = [];
  for (let position = index - 1; position >= 0; position -= 1) {
    const statement = statements[position];
    if (ASIDE_TYPES.has(statement.type)) continue;
    if (!isExercise(statement) || hasOwnSets(statement) || hasRounds(statement)) break;
    members.push(statement);
    if (statement.line.followsBlank && statements[position - 1]?.line !== statement.line) break;
  }
  return members.reverse();
}

/** "4 rounds:" heads a list, while "repeat 3 times" follows one. */
function pointsBack(line, nextLine) {
  if (/(?::|\bof)$|following|below|^then/i.test(line.text)) return false;
  if (line.followsBlank !== nextLine.followsBlank) return nextLine.followsBlank;
  return /\b(?:repeat|that|above|through)\b/i.test(line.text);
}

/** Returns the exercises above or below the block at `index` that it is about. */
export function findMembers(statements, index) {
  const { line, isInline } = statements[index];
  const after = listMembersAfter(statements, index);
  const before = isInline ? [] : listMembersBefore(statements, index);
  if (after.length === 0) return before;
  return before.length > 0 && pointsBack(line, after[0].line) ? before : after;
}

/** Returns every exercise without numbers from `index` up to the next block. */
export function listUnprescribed(statements, index) {
  const members = [];
  for (let position = index + 1; position < statements.length; position += 1) {
    if (statements[position].type === 'block') break;
    if (isNameOnly(statements[position])) members.push(statements[position]);
  }
  return members;
}
