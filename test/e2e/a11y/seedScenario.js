import { createSeedId, seedClient, seedTrainer } from '../../../dev/seed/accounts.js';
import { seedDocuments } from '../../../dev/seed/documents.js';
import { seedMessages } from '../../../dev/seed/messages.js';
import { renderPhoto } from '../../../dev/seed/photos.js';
import { buildScenario, CLIENT_NAME, TRAINER_NAME } from '../../support/screens/buildScenario.js';

/** Seeds buildScenario for new accounts. Returns `{ trainer, client, params }`. */
export async function seedScenario() {
  const trainer = await seedTrainer({ name: TRAINER_NAME });
  const client = await seedClient(trainer, { name: CLIENT_NAME });
  const { bytes, thumbnail } = await renderPhoto();
  const inviteCode = createSeedId().slice(0, 6).toUpperCase();
  const { entries, messages, params } = buildScenario({
    trainer,
    client,
    inviteCode,
    thumbnail,
    now: Date.now(),
  });
  const mediaEntries = entries
    .filter(([, { storagePath }]) => storagePath)
    .map(([, { storagePath, linkId }]) => [storagePath, { linkId, bytes }]);

  await seedDocuments([...entries, ...mediaEntries]);
  await seedMessages(client.linkId, messages);
  return { trainer, client, params };
}
