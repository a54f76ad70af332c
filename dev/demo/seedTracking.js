import {
  addDays,
  getWeekday,
  getWeekStart,
  listDates,
  toDateObject,
} from '@chalkpost/domain/dates';
import { addFormatVersion } from '../../functions/src/database.js';
import { firestore } from '../admin.js';
import { seedCheckIn, seedTemplate } from '../seed/checkIns.js';
import { POSES } from '../seed/drawFigure.js';
import { seedHabit } from '../seed/habits.js';
import { seedHealth } from '../seed/health.js';
import { generateHealthValue } from '../seed/healthValues.js';
import { renderPhoto, seedPhoto } from '../seed/photos.js';
import { HISTORY_WEEK_COUNT } from './seedTraining.js';
import { DEMO_ANSWERS, TRACKING_PROFILES } from './trackingProfiles.js';

const HISTORY_DAY_COUNT = HISTORY_WEEK_COUNT * 7;

function listDoneDates({ frequency, missInterval }, today) {
  const dates = listDates(addDays(today, -HISTORY_DAY_COUNT), HISTORY_DAY_COUNT);
  const dueDates = frequency === 'weekly' ? dates.filter((_, index) => index % 7 === 0) : dates;
  return dueDates.filter((_, index) => (dueDates.length - index) % missInterval !== 0);
}

function seedPoses(client, date, figure) {
  return Promise.all(
    POSES.map(async (pose, index) =>
      seedPhoto(
        client,
        await renderPhoto({ ...figure, pose }),
        toDateObject(date).getTime() + index,
      ),
    ),
  );
}

async function seedCheckIns(client, { lastCheckInWeeksAgo, paletteIndex, weightOffsetKg }, today) {
  for (let weeksAgo = lastCheckInWeeksAgo; weeksAgo <= HISTORY_WEEK_COUNT; weeksAgo += 1) {
    const date = addDays(today, -7 * weeksAgo);
    const hasPhotos = (weeksAgo - lastCheckInWeeksAgo) % 2 === 0;
    const figure = { paletteIndex, progress: 1 - weeksAgo / HISTORY_WEEK_COUNT };
    await seedCheckIn(client, date, {
      answers: DEMO_ANSWERS[weeksAgo % DEMO_ANSWERS.length],
      weightKg: Number((generateHealthValue('weight', date) + weightOffsetKg).toFixed(1)),
      photoIds: hasPhotos ? await seedPoses(client, date, figure) : [],
    });
  }
}

// A merge keeps the chat's cursor, which is in the same document.
function markEarlierWeeksReviewed({ linkId, trainerId }, today) {
  const cursor = {
    readAt: Date.now(),
    checkInCursor: toDateObject(getWeekStart(today)).getTime() - 1,
  };
  return firestore
    .doc(`links/${linkId}/reads/${trainerId}`)
    .set(addFormatVersion(cursor), { merge: true });
}

export async function seedTracking(client, today) {
  const profile = TRACKING_PROFILES[client.status];
  if (!profile) return;
  for (const { missInterval, ...habit } of profile.habits) {
    await seedHabit(client, {
      ...habit,
      doneDates: listDoneDates({ ...habit, missInterval }, today),
    });
  }
  await seedTemplate(client, { dueWeekday: getWeekday(today) });
  await markEarlierWeeksReviewed(client, today);
  await seedCheckIns(client, profile, today);
  await seedHealth(client, profile.healthTypes, addDays(today, -HISTORY_DAY_COUNT), today);
}
