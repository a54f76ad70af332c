import { randomUUID } from 'node:crypto';
import { listDays } from '@chalkpost/domain/programs';
import { applyAction } from '@chalkpost/domain/review/actions';
import { createReview } from '@chalkpost/domain/review/createReview';
import { appendReading, EMPTY_DRAFT } from '@chalkpost/domain/review/importDraft';
import { slotContentSchema } from '@chalkpost/domain/schemas/program';
import { parseProgramText } from '../../../functions/src/parser/index.js';

export const VAGUE_LINE = 'do the thing from last week';

export const LUNGE_CONTENT = slotContentSchema.parse({
  name: 'Lunge',
  kind: 'bodyweight',
  sets: 2,
  repsMin: 12,
  repsMax: 12,
});

export function createUncertainLine(number) {
  return { id: `warning-${number}`, number, reason: 'A digit is hard to read.' };
}

export function createDraft(text, uncertainNumbers = []) {
  const uncertainLines = uncertainNumbers.map(createUncertainLine);
  return appendReading(EMPTY_DRAFT, { text, uncertainLines }, 'photo');
}

/** `transformResult` can alter the parser's result, as a language model would. */
export function reviewText(text, { uncertainNumbers, transformResult = (result) => result } = {}) {
  const draft = createDraft(text, uncertainNumbers);
  const parseResult = transformResult(parseProgramText(text, { uncertainLines: draft.warnings }));
  return createReview(parseResult, { draft, unit: 'kg', createId: randomUUID, now: 0 });
}

export function resolveFirstFlag(state, type, changes) {
  return applyAction(state, { type, flagId: state.flags[0].id, changes });
}

/** Returns one array of slot names for each day. */
export function listSlotNames({ program }) {
  return listDays(program).map((day) => day.slots.map(({ name }) => name));
}

export function listDayNotes({ program }) {
  return listDays(program).map(({ notes }) => notes);
}
