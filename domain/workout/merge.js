// A "patch" is a session that holds only some of its exercises and sets.
import { MAX_SETS_PER_WRITE } from '../limits.js';
import { listLoggedSets } from '../sessions.js';

function isNewer(entry, currentEntry) {
  return !currentEntry || entry.updatedAt > currentEntry.updatedAt;
}

function listNewerKeys(entries, currentEntries = {}) {
  return Object.keys(entries).filter((key) => isNewer(entries[key], currentEntries[key]));
}

function mergeEntries(entryMaps) {
  const merged = {};
  for (const entries of entryMaps) {
    for (const key of listNewerKeys(entries, merged)) merged[key] = entries[key];
  }
  return merged;
}

/**
 * Merges copies and patches of one session. For the comment, each exercise and each set, the
 * greatest `updatedAt` wins; on a tie, the first of `versions`. The earliest start and the earliest
 * finish are kept.
 */
export function mergeSessionVersions(versions) {
  const header = versions.reduce((newest, next) => (isNewer(next, newest) ? next : newest));
  const { startedAt, date } = versions.reduce((earliest, next) =>
    next.startedAt < earliest.startedAt ? next : earliest,
  );
  const finishTimes = versions.map((version) => version.completedAt).filter(Boolean);
  const completedAt = finishTimes.length > 0 ? Math.min(...finishTimes) : null;
  const notes = versions.find((version) => version.notes)?.notes ?? null;
  const exercises = mergeEntries(versions.map((version) => version.exercises));
  const sets = mergeEntries(versions.map((version) => version.sets));
  const loggedKeys = listLoggedSets({ sets }).map(({ slotId }) => exercises[slotId]?.key);
  const exerciseKeys = [...new Set(loggedKeys.filter(Boolean))].sort();
  return { ...header, startedAt, date, completedAt, notes, exercises, sets, exerciseKeys };
}

/**
 * Combines `storedSessions`, which may repeat a session, with this device's `patches`, newest
 * first. A correction to a session that is not in the list does not add that session.
 */
export function mergeSessionList(storedSessions, patches = []) {
  const versionsById = new Map();
  const openPatches = patches.filter(({ completedAt }) => completedAt === null);
  for (const { id } of [...storedSessions, ...openPatches]) versionsById.set(id, []);
  for (const version of [...storedSessions, ...patches])
    versionsById.get(version.id)?.push(version);
  return [...versionsById.values()]
    .map((versions) => (versions.length === 1 ? versions[0] : mergeSessionVersions(versions)))
    .sort((left, right) => right.startedAt - left.startedAt);
}

function hasChanges(merged, storedSession) {
  return (
    !storedSession ||
    ['startedAt', 'completedAt', 'notes', 'updatedAt'].some(
      (field) => merged[field] !== storedSession[field],
    ) ||
    ['exercises', 'sets'].some(
      (field) => listNewerKeys(merged[field], storedSession[field]).length > 0,
    )
  );
}

/**
 * Plans the next write that brings `storedSession` (null if absent) up to date with `patches`.
 * `document` is null if nothing is newer. `isFinal` is false while more sets remain to be written.
 */
export function planSessionWrite(storedSession, patches) {
  const patch = mergeSessionVersions(patches);
  const newerSetKeys = listNewerKeys(patch.sets, storedSession?.sets);
  const changedSetKeys = newerSetKeys.slice(0, MAX_SETS_PER_WRITE);
  const sets = Object.fromEntries(changedSetKeys.map((key) => [key, patch.sets[key]]));
  const merged = mergeSessionVersions([storedSession, { ...patch, sets }].filter(Boolean));
  return {
    document: hasChanges(merged, storedSession) ? { ...merged, changedSetKeys } : null,
    isFinal: changedSetKeys.length === newerSetKeys.length,
  };
}
