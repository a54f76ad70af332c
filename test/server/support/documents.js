// Builders of valid documents. Each takes the fields that a test wants to differ.
import { addFormatVersion } from '../../../functions/src/database.js';
import { createEmptySummary } from '../../../functions/src/links/summary.js';

export const MONDAY = '2026-03-02';
export const MONDAY_NOON = Date.parse(`${MONDAY}T12:00:00Z`);
export const WORKOUT_KEY = `${MONDAY}_day1`;

export function buildLink(trainerId, clientId, fields) {
  return addFormatVersion({
    trainerId,
    clientId,
    trainerName: 'Tara Trainer',
    clientName: 'Cleo Client',
    inviteCode: 'ACDEFG',
    status: 'active',
    createdAt: MONDAY_NOON,
    endedAt: null,
    schedules: [],
    summary: createEmptySummary('UTC'),
    ...fields,
  });
}

export function buildSlot(fields) {
  const slot = { id: 'slot1', name: 'Squat', kind: 'weighted', sets: 3, repsMin: 5, loadKg: 100 };
  return { ...slot, sourceLine: 'Squat 3x5 100kg', ...fields };
}

export function buildWeeks(slots = [buildSlot()]) {
  return [{ id: 'week1', days: [{ id: 'day1', name: 'Legs', weekday: 1, slots }] }];
}

export function buildProgram(fields) {
  return addFormatVersion({
    title: 'Strength block',
    notes: null,
    sourceText: 'Mon: Squat 3x5 100kg',
    sourceKind: 'text',
    flaggedLines: [],
    weeks: buildWeeks(),
    createdAt: MONDAY_NOON,
    updatedAt: MONDAY_NOON,
    ...fields,
  });
}

export function buildSetLog(setIndex, fields) {
  return {
    slotId: 'slot1',
    setIndex,
    reps: 5,
    loadKg: 102.5,
    seconds: null,
    distanceM: null,
    isRemoved: false,
    loggedAt: MONDAY_NOON,
    updatedAt: MONDAY_NOON,
    ...fields,
  };
}

/** Returns the session fields that write `setLogs`. */
export function buildSetChanges(...setLogs) {
  const sets = Object.fromEntries(setLogs.map((setLog) => [`slot1_${setLog.setIndex}`, setLog]));
  return { sets, changedSetKeys: Object.keys(sets) };
}

export function buildSession(linkId, fields) {
  const exercise = {
    order: 0,
    name: 'Squat',
    key: 'squat',
    kind: 'weighted',
    target: buildSlot({ order: 0 }),
    isTargetReduced: false,
    setCount: 3,
    isSkipped: false,
    updatedAt: 0,
  };
  return addFormatVersion({
    linkId,
    assignmentId: 'assignment1',
    dayId: 'day1',
    dayName: 'Legs',
    notes: null,
    workoutKey: WORKOUT_KEY,
    scheduledDate: MONDAY,
    date: MONDAY,
    isDeload: false,
    deloadFactor: 0.6,
    startedAt: MONDAY_NOON,
    completedAt: null,
    comment: null,
    updatedAt: MONDAY_NOON,
    exerciseKeys: ['squat'],
    exercises: { slot1: exercise },
    ...buildSetChanges(buildSetLog(0)),
    ...fields,
  });
}

export function buildMessage(linkId, senderId, fields) {
  return addFormatVersion({ threadId: linkId, senderId, body: 'Hello', ...fields });
}

export function buildReadCursor(fields) {
  return addFormatVersion({ readAt: MONDAY_NOON, ...fields });
}

export function buildNote() {
  return addFormatVersion({ text: 'Prefers mornings', updatedAt: MONDAY_NOON });
}

export function buildHabit() {
  return addFormatVersion({
    name: 'Walk',
    frequency: 'daily',
    active: true,
    createdAt: MONDAY_NOON,
  });
}

export function buildTemplate() {
  return addFormatVersion({ questions: ['How did you sleep?'], dueWeekday: 7 });
}

export function buildHabitEntry(linkId) {
  return addFormatVersion({
    linkId,
    habitId: 'habit1',
    habitName: 'Walk',
    date: MONDAY,
    done: true,
    updatedAt: MONDAY_NOON,
  });
}

export function buildCheckIn(linkId, fields) {
  return addFormatVersion({
    linkId,
    weekStart: MONDAY,
    questions: ['How did you sleep?'],
    answers: ['Badly'],
    weightKg: 71.4,
    photoIds: ['photo1'],
    submittedAt: MONDAY_NOON,
    ...fields,
  });
}

export function buildPhoto(linkId, ownerId) {
  return addFormatVersion({
    linkId,
    ownerId,
    storagePath: `users/${ownerId}/media/photo1`,
    takenAt: MONDAY_NOON,
    context: 'checkin',
    thumbnail: 'data:image/jpeg;base64,/9j/2Q==',
    width: 1200,
    height: 1600,
  });
}

export function buildDeletedPhoto() {
  return addFormatVersion({ deletedAt: MONDAY_NOON });
}

export function buildConsent(linkId, fields) {
  const types = { steps: true, weight: false, heartRate: false, sleep: false };
  return addFormatVersion({ linkId, ...types, updatedAt: MONDAY_NOON, ...fields });
}

export function buildHealthMonth(linkId, fields) {
  return addFormatVersion({
    linkId,
    type: 'steps',
    month: '2026-03',
    unit: 'count',
    source: 'appleHealth',
    values: { [MONDAY]: 6200 },
    ...fields,
  });
}
