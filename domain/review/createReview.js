import { DEFAULT_DELOAD_FACTOR } from '../limits.js';
import { assertProgramSize } from '../programs.js';
import { listFlags } from './flags.js';
import { listActiveWarnings } from './importDraft.js';

/** Gives the lines of a text without any recognised day somewhere to go. */
const FALLBACK_DAY = { name: 'Day 1', weekday: null, isRest: false, notes: null, slots: [] };

function ensureDay(weeks) {
  if (weeks.some(({ days }) => days.length > 0)) return weeks;
  const [firstWeek = { isDeload: false, notes: null }, ...laterWeeks] = weeks;
  return [{ ...firstWeek, days: [FALLBACK_DAY] }, ...laterWeeks];
}

/** The copies of a slot that "Mon/Thu" or "Weeks 1-3" makes share an `originId`. */
function assignIds(weeks, createId) {
  const originIdsByKey = new Map();

  function assignDayIds(day) {
    const occurrenceCounts = new Map();
    const slots = day.slots.map((slot) => {
      const content = JSON.stringify({ ...slot, group: null });
      occurrenceCounts.set(content, (occurrenceCounts.get(content) ?? 0) + 1);
      const originKey = `${occurrenceCounts.get(content)}:${content}`;
      const id = createId();
      if (!originIdsByKey.has(originKey)) originIdsByKey.set(originKey, id);
      return { ...slot, id, originId: originIdsByKey.get(originKey) };
    });
    return { ...day, id: createId(), slots };
  }

  return weeks.map((week) => ({
    ...week,
    id: createId(),
    deloadFactor: week.deloadFactor ?? DEFAULT_DELOAD_FACTOR,
    days: week.days.map(assignDayIds),
  }));
}

function listWarningLines(draft) {
  return listActiveWarnings(draft).map(({ id, number }) => ({ id, number }));
}

/**
 * Converts the result of `parseProgram` for `draft` into a review. Its `program` and `flags` never
 * change: the trainer's work is the list `actions`. Throws a RefusalError if it is too large.
 */
export function createReview(parseResult, { draft, unit, createId, now }) {
  const program = {
    id: createId(),
    title: parseResult.title,
    notes: parseResult.notes,
    sourceText: draft.text,
    sourceKind: draft.sourceKind,
    weeks: assignIds(ensureDay(parseResult.weeks), createId),
    createdAt: now,
  };
  const hasParsedDays = parseResult.weeks.some(({ days }) => days.length > 0);
  const defaultOwner = hasParsedDays ? program : program.weeks[0].days[0];
  const flags = listFlags(program, parseResult.lines, { defaultOwner, createId });
  const review = { program, flags, unit, warningLines: listWarningLines(draft), actions: [] };
  assertProgramSize(review);
  return review;
}

/** Returns true if parsing `draft` would give `review` again. */
export function isReviewOf(review, draft, unit) {
  return (
    review.program.sourceText === draft.text &&
    review.unit === unit &&
    JSON.stringify(review.warningLines) === JSON.stringify(listWarningLines(draft))
  );
}
