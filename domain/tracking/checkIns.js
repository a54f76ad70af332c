import { addDays, formatDate, getWeekStart } from '../dates.js';
import { convertFromKg } from '../units.js';
import { getNextVersionTime } from '../versions.js';

export const DEFAULT_TEMPLATE = {
  questions: [
    'How did training go this week?',
    'How were your sleep, energy and stress?',
    'Any pain or niggles?',
    'What do you want help with next week?',
  ],
  // A check-in counts for the week in which it is sent, so Friday leaves two days to be late.
  dueWeekday: 5,
};

function findCheckIn(checkIns, weekStart) {
  return checkIns.find((checkIn) => checkIn.weekStart === weekStart) ?? null;
}

/**
 * Returns this week's `{ status, weekStart, dueDate, checkIn }`. `status` is 'submitted',
 * 'optional' (the trainer has saved no template), 'upcoming', 'due' or 'overdue'.
 */
export function getCheckInWeek(template, checkIns, today) {
  const weekStart = getWeekStart(today);
  const checkIn = findCheckIn(checkIns, weekStart);
  const dueDate = template && addDays(weekStart, template.dueWeekday - 1);
  const week = { weekStart, dueDate, checkIn };
  if (checkIn) return { ...week, status: 'submitted' };
  if (!template) return { ...week, status: 'optional' };
  if (today < dueDate) return { ...week, status: 'upcoming' };
  return { ...week, status: today === dueDate ? 'due' : 'overdue' };
}

/** An unsent draft carries over to a later week; an unfinished edit of a past check-in does not. */
function canResumeDraft(draft, checkIns, weekStart) {
  return draft.weekStart === weekStart || !findCheckIn(checkIns, draft.weekStart);
}

/** Returns what the form opens with: `storedDraft`, this week's check-in, or blank answers. */
export function getInitialDraft({ storedDraft, template, checkIns, weekStart, unit }) {
  if (storedDraft && canResumeDraft(storedDraft, checkIns, weekStart)) {
    return { ...storedDraft, weekStart };
  }
  const checkIn = findCheckIn(checkIns, weekStart);
  const { questions } = checkIn ?? template ?? DEFAULT_TEMPLATE;
  return {
    weekStart,
    questions,
    answers: checkIn?.answers ?? questions.map(() => ''),
    weightText: checkIn?.weightKg ? String(convertFromKg(checkIn.weightKg, unit)) : '',
    unit,
  };
}

/** Returns a CheckIn that replaces `previous`, the same week's earlier submission, if any. */
export function buildCheckIn({ previous, now, ...fields }) {
  return {
    ...fields,
    id: `${fields.linkId}_${fields.weekStart}`,
    submittedAt: getNextVersionTime(now, previous?.submittedAt),
  };
}

function getAnswer(checkIn, question) {
  return checkIn?.answers[checkIn.questions.indexOf(question)] ?? null;
}

/** Pairs two check-ins' answers by question text. An answer is null where it was not asked for. */
export function pairAnswers(checkIn, previousCheckIn) {
  const currentRows = checkIn.questions.map((question, index) => ({
    question,
    answer: checkIn.answers[index],
  }));
  const removedRows = (previousCheckIn?.questions ?? [])
    .filter((question) => !checkIn.questions.includes(question))
    .map((question) => ({ question, answer: null }));
  return [...currentRows, ...removedRows].map((row) => ({
    ...row,
    previousAnswer: getAnswer(previousCheckIn, row.question),
  }));
}

export function formatWeek(weekStart, today) {
  if (weekStart === getWeekStart(today)) return 'This week';
  if (weekStart === getWeekStart(addDays(today, -7))) return 'Last week';
  return `Week of ${formatDate(weekStart, 'd MMM yyyy')}`;
}
