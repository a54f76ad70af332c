import { habitEntrySchema } from '@chalkpost/domain/schemas/trackingPayloads';
import { createNewestWinsSender } from './createNewestWinsSender';

export const habitEntrySender = createNewestWinsSender({
  collectionName: 'habitEntries',
  versionField: 'updatedAt',
  schema: habitEntrySchema,
});
