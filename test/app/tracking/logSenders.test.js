import { checkInSender } from '../../../src/services/senders/checkInSender';
import { habitEntrySender } from '../../../src/services/senders/habitEntrySender';
import { createFakeDatabase } from './createFakeDatabase';

describe.each([
  ['habitEntries', 'updatedAt', habitEntrySender],
  ['checkIns', 'submittedAt', checkInSender],
])('the sender of %s', (collectionName, versionField, sender) => {
  test.each([[[1, 2]], [[2, 1]]])(
    'keeps the newer version when they arrive as %j',
    async (versions) => {
      const database = createFakeDatabase();
      for (const version of versions) {
        await sender.send([{ id: 'x', [versionField]: version }], { database, userId: 'c' });
      }
      expect(database.documents.get(`users/c/${collectionName}/x`)[versionField]).toBe(2);
    },
  );
});
