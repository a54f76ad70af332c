import { addDays, countDaysBetween, getDateInZone, getWeekStart } from './dates.js';
import { getActiveSchedule, getProgramEndDate } from './schedule.js';
import { matchesQuery } from './search.js';
import {
  getClientStatus,
  getLastTrainedDate,
  listMarkedWorkouts,
  STATUS_LABELS,
} from './status.js';

const ENDING_SOON_DAYS = 7;

/** The roster's filters, in the order in which they are offered. */
export const CATEGORY_LABELS = {
  behind: STATUS_LABELS.behind,
  checkInWaiting: 'Check-ins',
  endingSoon: 'Ending soon',
  trainedToday: STATUS_LABELS.trainedToday,
  onTrack: STATUS_LABELS.onTrack,
  noProgram: STATUS_LABELS.noProgram,
};

function countWeek(progress, weekStart) {
  const workouts = listMarkedWorkouts(progress, weekStart, addDays(weekStart, 6));
  const doneCount = workouts.filter(({ mark }) => mark === 'done').length;
  return { doneCount, totalCount: workouts.length };
}

/** Derives everything on a client's card from the link alone. */
export function summarizeClient({ id, clientName, schedules, summary }, now) {
  const { completions, timeZone } = summary;
  const today = getDateInZone(now, timeZone);
  const progress = { schedules, completions, today };
  const weekStart = getWeekStart(today);
  const schedule = getActiveSchedule(schedules, today);
  const endDate = schedule && getProgramEndDate(schedule);
  const isEndingSoon = endDate !== null && countDaysBetween(today, endDate) < ENDING_SOON_DAYS;

  return {
    linkId: id,
    name: clientName,
    today,
    schedule,
    status: getClientStatus({ schedules, completions, timeZone }, now),
    lastTrainedDate: getLastTrainedDate(completions, timeZone),
    thisWeek: countWeek(progress, weekStart),
    lastWeek: countWeek(progress, addDays(weekStart, -7)),
    imminentEndDate: isEndingSoon ? endDate : null,
    unreadCount: summary.unreadCounts.trainer,
    isCheckInWaiting: Boolean(summary.lastCheckIn?.isWaiting),
  };
}

/** Lower is more urgent. Last week counts because on a Monday nobody can be Behind. */
function getAttentionRank(client) {
  const reasons = [
    client.status === 'behind',
    client.unreadCount > 0,
    client.isCheckInWaiting,
    client.status === 'noProgram',
    client.imminentEndDate !== null,
    client.lastWeek.totalCount - client.lastWeek.doneCount >= 2,
  ];
  return reasons.includes(true) ? reasons.indexOf(true) : reasons.length;
}

export function sortByClientName(links) {
  return [...links].sort((left, right) => left.clientName.localeCompare(right.clientName));
}

export function sortByAttention(clients) {
  return [...clients].sort(
    (left, right) =>
      getAttentionRank(left) - getAttentionRank(right) || left.name.localeCompare(right.name),
  );
}

/** `category` is a key of CATEGORY_LABELS, or null for all clients. */
export function isInCategory(client, category) {
  if (category === 'checkInWaiting') return client.isCheckInWaiting;
  if (category === 'endingSoon') return client.imminentEndDate !== null;
  return category === null || client.status === category;
}

/** The search ignores case and accents. */
export function filterClients(clients, { category, searchText }) {
  return clients.filter(
    (client) => isInCategory(client, category) && matchesQuery([client.name], searchText),
  );
}
