import { getExerciseKey } from './exercises/index.js';

/** Deterministic, so that two devices that start the same workout write the same document. */
export function getSessionId(linkId, workoutKey) {
  return `${linkId}_${workoutKey}`;
}

export function getSetKey(slotId, setIndex) {
  return `${slotId}_${setIndex}`;
}

function createSessionExercise(slot, order) {
  return {
    order,
    name: slot.name,
    key: getExerciseKey(slot.name),
    kind: slot.kind,
    target: slot,
    setCount: slot.sets,
    swappedFrom: null,
    isSkipped: false,
    comment: null,
    updatedAt: 0,
  };
}

/**
 * Starts a session for the scheduled `workout`, whose content is `day` in `week`. Every
 * `updatedAt` is 0, so that starting it on a second device replaces no edit from the first.
 */
export function createSession({ linkId, workout, week, day, today, now }) {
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
      day.slots.map((slot, order) => [slot.id, createSessionExercise(slot, order)]),
    ),
    sets: {},
    changedSetKeys: [],
  };
}

/** Lists the exercises of a session in order, each with `slotId` and its logged `sets`. */
export function listSessionExercises(session) {
  const loggedSets = Object.values(session.sets)
    .filter((set) => !set.isRemoved)
    .sort((left, right) => left.setIndex - right.setIndex);
  return Object.entries(session.exercises)
    .map(([slotId, exercise]) => ({
      ...exercise,
      slotId,
      sets: loggedSets.filter((set) => set.slotId === slotId),
    }))
    .sort((left, right) => left.order - right.order);
}
