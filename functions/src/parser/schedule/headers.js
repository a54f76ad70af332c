import { HEADING_RANKS } from '../headers/headings.js';
import { isStyled } from '../lines/layout.js';
import { recognizeExercise } from '../segments/extractName.js';
import { findNextIndex, toNote } from '../statements.js';
import { WARNINGS } from '../warnings.js';
import { createWordSet } from '../wordSet.js';

const MAX_MESSAGE_LENGTH = 100;

const WORK_TYPES = createWordSet('exercise unclear reference');
const DAY_CONTENT_TYPES = new Set([...WORK_TYPES, 'heading', 'columns']);

/** Returns the week statements that have a day or work below them, before the next week. */
function findFilledWeeks(statements) {
  const filledWeeks = new Set();
  let week = null;
  for (const statement of statements) {
    if (statement.type === 'week') week = statement;
    else if (week && (statement.type === 'day' || WORK_TYPES.has(statement.type)))
      filledWeeks.add(week);
  }
  return filledWeeks;
}

/** A sentence that mentions a day ("Friday was great") opens none unless exercises follow it. */
function isPassingMention(statements, index) {
  const [previous, day] = [statements[index - 1], statements[index]];
  const { line, leadIn, isChatty, weekdays } = day;
  if (day.isRest || day.reference?.isLabelled) {
    if (previous?.line !== line)
      return leadIn !== '' && day.subtitle === '' && day.text.endsWith('?');
    const followsTalk = previous.type === 'note' || previous.isChatty;
    const followsOverview =
      Boolean(previous.leadIn) && !previous.isRest && previous.keys.length > 1;
    return followsOverview || (followsTalk && line.text.length > MAX_MESSAGE_LENGTH);
  }
  if (isChatty && /\b(?:moved|cancell?ed|was|instead|i have|i play)\b[^:]*$/i.test(day.text))
    return true;
  const isPostDate =
    day.isDated &&
    index === 0 &&
    statements[findNextIndex(statements, index)]?.weekdays?.length > 0;
  const isDateOnly = weekdays.length + day.keys.length === 0 || isPostDate;
  const isListed = index > 0 && line.text.startsWith(`${day.label}:`) && previous.type !== 'note';
  if ((!isChatty || isListed || day.reference) && leadIn === '' && !isDateOnly) return false;
  const repeatsHeader =
    isChatty && previous?.type === 'day' && previous.weekdays[0] === weekdays[0];
  const maySkipNotes =
    /^(?:today|.*(?:date|workout|session|wod|day))?$/i.test(leadIn) ||
    isStyled(line) ||
    statements[index + 1]?.line === line;
  const next = statements[maySkipNotes ? findNextIndex(statements, index) : index + 1];
  const isSmallTalk = leadIn !== '' && next?.type === 'unclear' && next.line === line;
  return repeatsHeader || isSmallTalk || !DAY_CONTENT_TYPES.has(next?.type);
}

function opensWeek(week, next, { filledWeeks, hasEarlierWeek, isInsideDay }) {
  if (!filledWeeks.has(week)) {
    // "Week 4: deload" or "Week 2: same as week 1" repeats an earlier week.
    return hasEarlierWeek && week.weekNumbers.length > 0 && Boolean(week.reference ?? week.deload);
  }
  // "Strength (week 3)" inside a day titles a section; "Weeks 1-2: go easy on …" is advice.
  const titlesSection =
    (week.mayBeSection || week.line.indent > 0 || week.weekNumbers[0] > 2) &&
    isInsideDay &&
    !hasEarlierWeek &&
    next.type !== 'day';
  return !titlesSection && !(week.isSentence && filledWeeks.size === 1);
}

/** Turns the day and week labels that open nothing into notes. */
export function demoteEmptyHeaders(statements) {
  const filledWeeks = findFilledWeeks(statements);
  const firstDayIndex = statements.findIndex(
    ({ type, rank }) => type === 'day' || rank === HEADING_RANKS.workout,
  );
  const headings = statements.filter(({ rank }) => rank >= HEADING_RANKS.muscle);
  const headingTexts = new Set(headings.map(({ text }) => text.toLowerCase().replace(/:$/, '')));
  let hasEarlierWeek = false;
  return statements.map((statement, index) => {
    if (statement.type === 'day') {
      // "Push: Mon/Thu" places the workout that has the heading "Push".
      const isOverview = headingTexts.has(statement.leadIn.toLowerCase());
      if (isOverview || !isPassingMention(statements, index)) return statement;
      const listsExercises = recognizeExercise(statement.subtitle).mentions.length > 1;
      return toNote(statement, listsExercises ? WARNINGS.vague : null);
    }
    if (statement.type !== 'week') return statement;
    const isInsideDay = firstDayIndex >= 0 && firstDayIndex < index;
    if (!opensWeek(statement, statements[index + 1], { filledWeeks, hasEarlierWeek, isInsideDay }))
      return { ...toNote(statement), isGeneral: true };
    hasEarlierWeek = true;
    return statement;
  });
}
