// A timer stores its end time, so it keeps running while the app is suspended or closed.

/** `hold` is the `{ slotId, setIndex }` of a timed set, or null for a rest. */
export function createTimer(totalSeconds, now, hold = null) {
  return { totalSeconds, endsAt: now + totalSeconds * 1000, hold };
}

export function extendTimer(timer, seconds) {
  return {
    ...timer,
    totalSeconds: timer.totalSeconds + seconds,
    endsAt: timer.endsAt + seconds * 1000,
  };
}

export function getRemainingSeconds({ endsAt, totalSeconds }, now) {
  return Math.min(totalSeconds, Math.max(0, Math.ceil((endsAt - now) / 1000)));
}

/** Formats seconds as `m:ss`. */
export function formatClock(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
