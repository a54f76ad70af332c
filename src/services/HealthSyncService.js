import { addDays } from '@chalkpost/domain/dates';
import {
  buildHealthMonths,
  getSyncStartDate,
  joinDailyValues,
} from '@chalkpost/domain/tracking/health';
import { buildHealthMonthsQuery } from './queries/tracking';

async function readCompleteDays(health, type, fromDate, toDate) {
  // The night that ends on `fromDate` starts on the day before, whose own value is incomplete.
  const dailyValues = await health.readDailyValues(type, addDays(fromDate, -1), toDate);
  return Object.fromEntries(
    Object.entries(dailyValues).filter(([date]) => date >= fromDate && date <= toDate),
  );
}

/**
 * Uploads the new and changed daily values of `type`, unless `signal` aborts first. Nothing is
 * queued: the health store keeps the data until the next sync. Resolves to the newest date for
 * which the store has a value, or to null.
 */
export async function syncHealthType(
  { health, database },
  { userId, linkId, type, today, signal },
) {
  // Only the newest month is read. Overlapping days of the month before it are written again.
  const monthsQuery = buildHealthMonthsQuery(userId, linkId, type, 1);
  const storedValues = joinDailyValues(await database.read(monthsQuery));
  const fromDate = getSyncStartDate(storedValues, today);
  const dailyValues = await readCompleteDays(health, type, fromDate, today);

  const { source } = health;
  for (const month of buildHealthMonths({ linkId, type, source, dailyValues, storedValues })) {
    if (signal.aborted) break;
    await database.write(`${monthsQuery.path}/${month.id}`, month, { merge: true });
  }
  return Object.keys(dailyValues).sort().at(-1) ?? null;
}

/** Includes the months stored under earlier links, which have no consent screen any more. */
export async function deleteHealthMonths(type, { database, userId }) {
  const monthsQuery = buildHealthMonthsQuery(userId, null, type);
  const months = await database.read(monthsQuery);
  await Promise.all(months.map(({ id }) => database.remove(`${monthsQuery.path}/${id}`)));
}
