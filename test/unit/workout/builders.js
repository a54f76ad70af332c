import { addDays } from '@chalkpost/domain/dates';
import { validateProgram } from '@chalkpost/domain/programs';
import { createSession } from '@chalkpost/domain/sessions';
import { createFinishChange, createSetChange } from '@chalkpost/domain/workout/changes';
import { buildExercisePlans } from '@chalkpost/domain/workout/exercisePlans';
import { mergeSessionList, mergeSessionVersions } from '@chalkpost/domain/workout/merge';
import { indexPerformances, listPrefillSessions } from '@chalkpost/domain/workout/prefill';

export const MONDAY = '2026-03-02';
export const UNITS = { preferredUnit: null, defaultUnit: 'kg' };
export const SQUAT = {
  name: 'Squat',
  kind: 'weighted',
  sets: 3,
  repsMin: 5,
  loadKg: 100,
  loadUnit: 'kg',
};
export const PUSH_UP = { name: 'Push-up', kind: 'bodyweight', sets: 3, repsMin: 10 };
export const PLANK = { name: 'Plank', kind: 'timed', sets: 3, seconds: 45 };

/** Each of `weeks` is `{ slots, ...weekFields }` and gets one day. Slot ids are `slot0`, `slot1`… */
export function buildAssignment(weeks) {
  return validateProgram({
    title: 'Block',
    weeks: weeks.map(({ slots, ...weekFields }, weekIndex) => ({
      id: `week${weekIndex}`,
      ...weekFields,
      days: [
        {
          id: `day${weekIndex}`,
          name: 'Legs',
          notes: 'Warm up first',
          slots: slots.map((slot, index) => ({ id: `slot${index}`, ...slot })),
        },
      ],
    })),
  });
}

/** Starts the last week's day, `dayOffset` days after MONDAY. */
export function buildSession({
  slots = [SQUAT],
  dayOffset = 0,
  earlierWeeks = [],
  ...weekFields
} = {}) {
  const date = addDays(MONDAY, dayOffset);
  const dayId = `day${earlierWeeks.length}`;
  return createSession({
    linkId: 'link',
    workout: { key: `${date}_${dayId}`, date, dayId, assignmentId: 'assignment' },
    assignment: buildAssignment([...earlierWeeks, { slots, ...weekFields }]),
    today: date,
    now: Date.parse(date),
  });
}

export function applyChanges(session, ...changes) {
  return mergeSessionVersions([session, ...changes.map(({ patch }) => patch)]);
}

export function buildSetChange(
  session,
  { slotId = 'slot0', setIndex = 0, now = session.startedAt + 1, isRemoved, ...values } = {},
) {
  return createSetChange(session, { slotId, setIndex, values, unit: 'kg', isRemoved }, now);
}

export function logSet(session, options) {
  return applyChanges(session, buildSetChange(session, options));
}

/** Each of `sets` holds the options of buildSetChange; its index is the default `setIndex`. */
export function buildFinishedSession({ sets, ...options }) {
  const started = buildSession(options);
  const changes = sets.map((set, setIndex) => buildSetChange(started, { setIndex, ...set }));
  return applyChanges(
    started,
    ...changes,
    createFinishChange(started, started.startedAt + 3_600_000),
  );
}

export function buildSets(...loads) {
  return loads.map((loadKg) => ({ reps: 5, loadKg }));
}

/** `drafts` are those of the first exercise. */
export function buildPlans(session, { history = [], drafts, units = UNITS } = {}) {
  const performancesByKey = indexPerformances(
    listPrefillSessions(mergeSessionList(history), session.id),
  );
  return buildExercisePlans({
    session,
    units,
    performancesByKey,
    draftsBySlotId: { slot0: drafts },
  });
}

export function listLoads(plan) {
  return plan.rows.map(({ values }) => values.loadKg);
}
