import { toDateObject } from '@chalkpost/domain/dates';
import { buildHabitEntry } from '@chalkpost/domain/tracking/habits';
import { createSeedId } from './accounts.js';
import { seedDocuments } from './documents.js';

/** Seeds a habit that was ticked on each of `doneDates`, oldest first, and began on the first. */
export async function seedHabit(client, { doneDates = [], ...fields }) {
  const { linkId } = client;
  const createdAt = doneDates.length > 0 ? toDateObject(doneDates[0]).getTime() : Date.now();
  const habit = { id: createSeedId(), frequency: 'daily', active: true, createdAt, ...fields };
  const entries = doneDates.map((date) =>
    buildHabitEntry({ habit, linkId, date, done: true, updatedAt: toDateObject(date).getTime() }),
  );
  await seedDocuments([
    [`links/${linkId}/habits/${habit.id}`, habit],
    ...entries.map((entry) => [`users/${client.id}/habitEntries/${entry.id}`, entry]),
  ]);
  return habit;
}
