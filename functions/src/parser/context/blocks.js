import { DOUBTS } from '../doubts.js';
import { isTimeCap, opensBlock } from '../segments/blockPrefix.js';
import { hasScheme, isSetCount, isValue } from '../segments/terms.js';
import { GROUP_WORDS, SHARED_SCOPE_WORDS } from '../segments/vocabulary.js';
import { hasWordIn } from '../wordSet.js';
import {
  hasOwnSets,
  hasVolume,
  isExercise,
  isNameOnly,
  isNestedUnder,
  toNote,
} from './statements.js';

const SUPERSET_SIZE = 2;
const isAside = ({ type }) =>
  type === 'note' || type === 'rest' || type === 'unclear' || type === 'columns';

function listMembersAfter(statements, index) {
  const block = statements[index];
  const isGroup = hasWordIn(block.terms, GROUP_WORDS);
  const members = [];
  for (let position = index + 1; position < statements.length; position += 1) {
    const statement = statements[position];
    const { line } = statement;
    const [first] = members;
    const leavesList =
      first &&
      line !== first.line &&
      isNestedUnder(first.line, block.line) &&
      !isNestedUnder(line, block.line);
    if ((block.isInline && line !== block.line) || leavesList) break;
    if (
      first &&
      line.followsBlank &&
      line !== members.at(-1).line &&
      !(first.line.followsBlank && members.at(-1).line.followsBlank)
    )
      break;
    if (isAside(statement) || (statement.type === 'heading' && !first)) continue;
    if (!isExercise(statement)) break;
    if (hasOwnSets(statement) && hasVolume(statement) && !block.isInline) {
      const isFull =
        members.length >= SUPERSET_SIZE &&
        /superset/i.test(block.line.text) &&
        !isNestedUnder(line, block.line) &&
        !block.isInline;
      if (!isGroup || isFull || (first && !hasOwnSets(first))) break;
    }
    members.push(statement);
  }
  return members;
}

function listMembersBefore(statements, index) {
  const members = [];
  for (let position = index - 1; position >= 0; position -= 1) {
    const statement = statements[position];
    if (isAside(statement)) continue;
    if (
      !isExercise(statement) ||
      hasOwnSets(statement) ||
      statement.block?.isInterval ||
      statement.block?.terms.some(isSetCount)
    )
      break;
    members.unshift(statement);
    if (statement.line.followsBlank && statements[position - 1]?.line !== statement.line) break;
  }
  return members;
}

/** "4 rounds:" heads a list, while "repeat 3 times" follows one. */
function findMembers(statements, index) {
  const { line, isInline } = statements[index];
  const after = listMembersAfter(statements, index);
  const before = isInline ? [] : listMembersBefore(statements, index);
  if (after.length === 0 || before.length === 0) return after.length > 0 ? after : before;
  const pointsBack =
    /\b(repeat|that|above|through)\b/i.test(line.text) ||
    (after[0].line.followsBlank && !line.followsBlank);
  const pointsAhead =
    /(:|\bof)$|following|below|^then/i.test(line.text) ||
    (line.followsBlank && !after[0].line.followsBlank);
  return pointsBack && !pointsAhead ? before : after;
}

/** "Min 3: rest" is no exercise, but it takes a turn in an EMOM. */
function countNumberedMinutes(statements, members) {
  const next = statements[statements.indexOf(members.at(-1)) + 1];
  return Number(/^min(?:ute)?\.? ?(\d)/i.exec(next?.line.text)?.[1] ?? 0);
}

function assignBlock(statement, members, statements) {
  const { line } = statement;
  const earlierBlock = members[0].block;
  const terms = [
    ...(earlierBlock?.terms ?? []),
    { type: 'separator', value: '.' },
    ...statement.terms,
  ];
  const block = {
    line,
    terms,
    statements: [...(earlierBlock?.statements ?? []), statement],
    firstMember: members[0],
    memberCount: Math.max(members.length, countNumberedMinutes(statements, members)),
    isGroup: members.length > 1 && (statement.terms.some(opensBlock) || !hasScheme(terms)),
    isTimeCapped: terms.some(isTimeCap),
    isInterval: terms.some(({ value, label }) => value === 'emom' || label === 'interval'),
    takesTurns:
      /alternat/i.test(line.text) ||
      members.some((member) => /^(min|odd|even)/i.test(member.line.text)),
  };
  members.forEach((member) => (member.block = block));
}

/** "All exercises 3x10" above the days serves every exercise that gives no numbers of its own. */
function listUnprescribed(statements, index) {
  const members = [];
  for (
    let position = index + 1;
    position < statements.length && statements[position].type !== 'block';
    position += 1
  ) {
    if (isNameOnly(statements[position])) members.push(statements[position]);
  }
  return members;
}

/** Gives each exercise the circuit, superset or shared prescription that it belongs to. */
export function assignBlocks(statements) {
  let hasSeenDay = false;
  return statements.flatMap((statement, index) => {
    hasSeenDay ||= statement.type === 'day';
    if (statement.type !== 'block') return statement;
    let listIndex = index;
    while (
      statements[listIndex + 1]?.type === 'block' &&
      listIndex - index < 3 &&
      !statements[listIndex + 1].line.followsBlank
    )
      listIndex += 1;
    const isProgramWide =
      !hasSeenDay &&
      hasScheme(statement.terms) &&
      (hasWordIn(statement.terms, SHARED_SCOPE_WORDS) || !isExercise(statements[index + 1]));
    const endsList =
      listIndex > index &&
      listMembersBefore(statements, index).length > 0 &&
      !statement.line.followsBlank;
    let members = isProgramWide ? listUnprescribed(statements, index) : [];
    if (members.length === 0) members = findMembers(statements, endsList ? index : listIndex);
    if (members.length > 0) {
      assignBlock(statement, members, statements.slice(index, index + members.length + 2));
      return [];
    }
    if (
      statement.fallback &&
      (hasScheme(statement.terms) || statement.terms.some(({ unit }) => unit === 'sets')) &&
      !hasWordIn(statement.terms, SHARED_SCOPE_WORDS)
    )
      return statement.fallback;
    const isUnspecified =
      statement.fallback && statement.terms.some(opensBlock) && statement.terms.some(isValue);
    return isUnspecified
      ? { type: 'unclear', line: statement.line, doubt: DOUBTS.vague }
      : toNote(statement);
  });
}
