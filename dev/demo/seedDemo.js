import { MS_PER_DAY, toDateString } from '@chalkpost/domain/dates';
import { runCallable } from '../../functions/src/callables/runCallable.js';
import { firestore } from '../admin.js';
import { refreshSummary } from '../functions/refreshSummary.js';
import { seedClient, seedTrainer } from '../seed/accounts.js';
import { runWithoutTriggers } from '../seed/documents.js';
import { DEMO_CLIENTS, DEMO_TRAINER } from './people.js';
import { seedChat } from './seedChat.js';
import { seedTracking } from './seedTracking.js';
import { HISTORY_WEEK_COUNT, seedTraining } from './seedTraining.js';

async function deleteDemoAccounts(now) {
  for (const { id } of [...DEMO_CLIENTS, DEMO_TRAINER]) {
    const { exists } = await firestore.doc(`accounts/${id}`).get();
    if (exists) await runCallable('deleteAccount', {}, { userId: id, now });
  }
}

/** Loads the demo accounts. They are kept for the rest of the day, then rebuilt from the date. */
export async function seedDemo(now) {
  const today = toDateString(new Date(now));
  const stateRef = firestore.doc('devState/demo');
  if ((await stateRef.get()).get('seedDate') === today) return;

  await runWithoutTriggers(async () => {
    await deleteDemoAccounts(now);
    const trainer = await seedTrainer(DEMO_TRAINER);
    const linkedAt = now - (HISTORY_WEEK_COUNT + 1) * 7 * MS_PER_DAY;
    for (const { id, name, status } of DEMO_CLIENTS) {
      const client = { ...(await seedClient(trainer, { id, name, linkedAt })), status };
      await seedTraining(client, today);
      await seedChat(client, now);
      await seedTracking(client, today);
      await refreshSummary(client.linkId);
    }
  });
  await stateRef.set({ seedDate: today });
}
