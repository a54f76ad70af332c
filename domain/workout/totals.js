import { formatSetLog } from '../format.js';
import { listLoggedSets } from '../sessions.js';
import { getVolumeKg } from './metrics.js';

const NO_BREAK_SPACE = '\u00a0';
const IN_PROGRESS_MS = 12 * 3_600_000;

/** `minutes` is null for an unfinished session. */
export function getSessionTotals(session) {
  const sets = listLoggedSets(session);
  const { startedAt, completedAt } = session;
  return {
    setCount: sets.length,
    volumeKg: getVolumeKg(sets),
    minutes:
      completedAt === null ? null : Math.max(1, Math.round((completedAt - startedAt) / 60_000)),
  };
}

/** Tells a workout that is under way from one that was left unfinished. */
export function isInProgress({ startedAt, completedAt }, now) {
  return completedAt === null && now - startedAt < IN_PROGRESS_MS;
}

/** Returns a session that is under way, or else the newest one if it has sets but no finish. */
export function findResumableSession(sessions, now) {
  const [newest] = sessions;
  const isNewestUnfinished = newest?.completedAt === null && listLoggedSets(newest).length > 0;
  return (
    sessions.find((session) => isInProgress(session, now)) ?? (isNewestUnfinished ? newest : null)
  );
}

/** Formats `sets` as "3 sets of 5 × 100 kg" if they are equal, and otherwise as a list. */
export function formatSetLogs(sets, unit) {
  const texts = sets.map((set) => formatSetLog(set, unit).replaceAll(' ', NO_BREAK_SPACE));
  const isUniform = texts.length > 1 && new Set(texts).size === 1;
  return isUniform ? `${texts.length} sets of ${texts[0]}` : texts.join(', ');
}
