import { getDeloadSetCount, hasReducedTarget } from './deload.js';
import { getExerciseKey } from './exercises/index.js';
import { findDay } from './programs.js';

/** Deterministic, so that two devices that start the same workout write the same document. */
export function getSessionId(linkId, workoutKey) {
  return `${linkId}_${workoutKey}`;
}

export function getSetKey(slotId, setIndex) {
  return `${slotId}_${setIndex}`;
}

/** The second argument is a week or a session. */
export function getPrescribedSetCount(slot, { isDeload, deloadFactor }) {
  return isDeload ? getDeloadSetCount(slot, deloadFactor) : slot.sets;
}

function createSessionExercise(slot, order, week, weeks) {
  return {
    order,
    name: slot.name,
    key: getExerciseKey(slot.name),
    kind: slot.kind,
    target: slot,
    isTargetReduced: week.isDeload && hasReducedTarget(slot, week, weeks),
    setCount: getPrescribedSetCount(slot, week),
    swappedFrom: null,
    isSkipped: false,
    comment: null,
    updatedAt: 0,
  };
}

/**
 * Starts a session for the scheduled `workout` of `assignment`. Every `updatedAt` is 0, so that
 * starting it on a second device replaces no edit from the first.
 */
export function createSession({ linkId, workout, assignment, today, now }) {
  const { week, day } = findDay(assignment, workout.dayId);
  return {
    id: getSessionId(linkId, workout.key),
    linkId,
    assignmentId: workout.assignmentId,
    dayId: day.id,
    dayName: day.name,
    notes: day.notes,
    workoutKey: workout.key,
    scheduledDate: workout.date,
    date: today,
    isDeload: week.isDeload,
    deloadFactor: week.deloadFactor,
    startedAt: now,
    completedAt: null,
    comment: null,
    updatedAt: 0,
    exerciseKeys: [],
    exercises: Object.fromEntries(
      day.slots.map((slot, order) => [
        slot.id,
        createSessionExercise(slot, order, week, assignment.weeks),
      ]),
    ),
    sets: {},
    changedSetKeys: [],
  };
}

export function listLoggedSets(session) {
  return Object.values(session.sets).filter((set) => !set.isRemoved);
}

/** Lists the exercises of a session in order, each with `slotId` and its logged `sets`. */
export function listSessionExercises(session) {
  const setsBySlotId = new Map(Object.keys(session.exercises).map((slotId) => [slotId, []]));
  for (const set of listLoggedSets(session)) setsBySlotId.get(set.slotId)?.push(set);
  return Object.entries(session.exercises)
    .map(([slotId, exercise]) => ({
      ...exercise,
      slotId,
      sets: setsBySlotId.get(slotId).sort((left, right) => left.setIndex - right.setIndex),
    }))
    .sort((left, right) => left.order - right.order);
}
