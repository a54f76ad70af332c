import { checkInSchema } from '@chalkpost/domain/schemas/trackingPayloads';
import { createNewestWinsSender } from './createNewestWinsSender';

export const checkInSender = createNewestWinsSender({
  collectionName: 'checkIns',
  versionField: 'submittedAt',
  schema: checkInSchema,
});
