import { addDays, getWeekday, getWeekStart, toDateObject } from '@chalkpost/domain/dates';
import { buildCheckIn, DEFAULT_TEMPLATE } from '@chalkpost/domain/tracking/checkIns';
import { applyConsentChange } from '@chalkpost/domain/tracking/consent';
import { buildHabitEntry } from '@chalkpost/domain/tracking/habits';
import { buildHealthMonths } from '@chalkpost/domain/tracking/health';
import { FIGURE_SIZE } from '../../../dev/seed/drawFigure.js';
import { generateDailyValues } from '../../../dev/seed/healthValues.js';

const SHARED_TYPES = ['steps', 'weight'];
const HABITS = [
  { id: 'daily', name: 'Eat a palm of protein with every meal and snack', frequency: 'daily' },
  { id: 'weekly', name: 'Meal prep', frequency: 'weekly' },
];

/** Returns `[path, fields]` entries for `documents`, each of which has an `id`. */
export function toEntries(collectionPath, documents) {
  return documents.map((document) => [`${collectionPath}/${document.id}`, document]);
}

function buildHabitEntries({ clientId, linkId, today, now }) {
  const createdAt = toDateObject(addDays(today, -14)).getTime();
  const habits = HABITS.map((habit) => ({ ...habit, active: true, createdAt }));
  const ticks = habits.map((habit) =>
    buildHabitEntry({ habit, linkId, date: addDays(today, -1), done: true, updatedAt: now }),
  );
  return [
    ...toEntries(`links/${linkId}/habits`, habits),
    ...toEntries(`users/${clientId}/habitEntries`, ticks),
  ];
}

function buildCheckInEntries({ clientId, linkId, today, thumbnail }, weeksAgo) {
  const date = addDays(today, -7 * weeksAgo);
  const takenAt = toDateObject(date).getTime();
  const id = `photo${weeksAgo}`;
  const storagePath = `users/${clientId}/media/${id}`;
  const photo = { id, linkId, ownerId: clientId, storagePath, takenAt, thumbnail, ...FIGURE_SIZE };
  const { questions } = DEFAULT_TEMPLATE;
  const checkIn = buildCheckIn({
    linkId,
    weekStart: getWeekStart(date),
    questions,
    answers: questions.map(() => 'Uncharacteristically good'),
    weightKg: 101.5 + weeksAgo,
    photoIds: [id],
    now: takenAt,
  });
  return [
    ...toEntries(`users/${clientId}/photos`, [photo]),
    ...toEntries(`users/${clientId}/checkIns`, [checkIn]),
  ];
}

function buildHealthEntries({ clientId, linkId, today, now }) {
  const change = { linkId, types: SHARED_TYPES, isShared: true, updatedAt: now };
  const months = SHARED_TYPES.flatMap((type) => {
    const dailyValues = generateDailyValues(type, addDays(today, -28), today);
    return buildHealthMonths({ linkId, type, source: 'healthConnect', dailyValues });
  });
  return [
    [`users/${clientId}/consents/${linkId}`, applyConsentChange(null, change)],
    ...toEntries(`users/${clientId}/health`, months),
  ];
}

/** Two habits, two past check-ins with a photo each, one due today, and shared health data. */
export function buildTrackingEntries(context) {
  const template = { ...DEFAULT_TEMPLATE, dueWeekday: getWeekday(context.today) };
  return [
    [`links/${context.linkId}/templates/weekly`, template],
    ...buildHabitEntries(context),
    ...buildCheckInEntries(context, 1),
    ...buildCheckInEntries(context, 2),
    ...buildHealthEntries(context),
  ];
}
