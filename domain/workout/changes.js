// A "change" is `{ id, label, patch }`: one edit to one entry of a session. Its patch repeats the
// header and the exercise, so it can be stored even if every other change is lost.
import { findExercise, getExerciseKey } from '../exercises/index.js';
import { formatSetLog } from '../format.js';
import { getSetKey, listLoggedSets } from '../sessions.js';
import { getNextVersionTime } from '../versions.js';
import { pickSetValues } from './setValues.js';

const MAX_IDLE_MS = 3 * 3_600_000;
const MAX_WARM_UP_MS = 30 * 60_000;

function createChange(session, entryKey, label, fields) {
  const patch = { ...session, notes: null, exerciseKeys: [], exercises: {}, sets: {}, ...fields };
  return { id: `${session.id}:${entryKey}`, label, patch };
}

function appendComment(label, comment) {
  return comment ? `${label}: ${comment}` : label;
}

export function createStartChange(session) {
  return createChange(session, 'start', `${session.dayName}, started`, session);
}

/**
 * Returns the changes to store for the first `change` of `session`. A workout that was opened long
 * before, only to look at it, starts with that change.
 */
export function listFirstChanges(session, change, { now, today }) {
  const [firstSet] = listLoggedSets(change.patch);
  const startedAt = now - (firstSet?.seconds ?? 0) * 1000;
  const start = startedAt - session.startedAt > MAX_WARM_UP_MS ? { startedAt, date: today } : {};
  return [
    createStartChange({ ...session, ...start }),
    { ...change, patch: { ...change.patch, ...start } },
  ];
}

export function createCommentChange(session, comment, now) {
  const fields = { comment, updatedAt: getNextVersionTime(now, session.updatedAt) };
  return createChange(
    session,
    'comment',
    appendComment(`${session.dayName}, comment`, comment),
    fields,
  );
}

/** A workout that is finished hours after its last set ends at that set. */
export function createFinishChange(session, now) {
  const lastLoggedAt = Math.max(0, ...listLoggedSets(session).map(({ loggedAt }) => loggedAt));
  const isIdle = lastLoggedAt > 0 && now - lastLoggedAt > MAX_IDLE_MS;
  const completedAt = isIdle ? lastLoggedAt : now;
  return createChange(session, 'finish', `${session.dayName}, finished`, { completedAt });
}

export function createExerciseChange(session, slotId, fields, now) {
  const current = session.exercises[slotId];
  const exercise = {
    ...current,
    ...fields,
    updatedAt: getNextVersionTime(now, current?.updatedAt),
  };
  const label = appendComment(`${exercise.name}, changed`, exercise.comment);
  return createChange(session, `exercise:${slotId}`, label, { exercises: { [slotId]: exercise } });
}

/** Swapping to the prescribed exercise undoes the swap. */
export function createSwapChange(session, slotId, name, now) {
  const { target } = session.exercises[slotId];
  const key = getExerciseKey(name);
  const fields =
    key === getExerciseKey(target.name)
      ? { name: target.name, key, kind: target.kind, swappedFrom: null }
      : { name, key, kind: findExercise(name)?.kind ?? target.kind, swappedFrom: target.name };
  return createExerciseChange(session, slotId, fields, now);
}

/** Logs, corrects or, with `isRemoved`, unticks a set. `unit` is for the label only. */
export function createSetChange(
  session,
  { slotId, setIndex, values, unit, isRemoved = false },
  now,
) {
  const setKey = getSetKey(slotId, setIndex);
  const current = session.sets[setKey];
  const exercise = session.exercises[slotId];
  const set = {
    slotId,
    setIndex,
    ...pickSetValues(values),
    isRemoved,
    loggedAt: current && !current.isRemoved ? current.loggedAt : now,
    updatedAt: getNextVersionTime(now, current?.updatedAt),
  };
  const label = `${exercise.name}, set ${setIndex + 1}: ${isRemoved ? 'removed' : formatSetLog(set, unit)}`;
  return createChange(session, `set:${setKey}`, label, {
    exercises: { [slotId]: exercise },
    sets: { [setKey]: set },
  });
}
