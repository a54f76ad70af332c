import { consentChangeSchema } from '@chalkpost/domain/schemas/trackingPayloads';
import { applyConsentChange } from '@chalkpost/domain/tracking/consent';
import { deleteHealthMonths } from '../HealthSyncService';
import { buildConsentQuery } from '../queries/tracking';

export const healthConsentSender = {
  isValidPayload: (payload) => consentChangeSchema.safeParse(payload).success,

  async send([change], context) {
    // The consent is written first, so that the rules deny any upload that is still in flight.
    const { path } = buildConsentQuery(context.userId, change.linkId);
    await context.database.update(path, (consent) => applyConsentChange(consent, change));
    if (change.isShared) return;
    for (const type of change.types) await deleteHealthMonths(type, context);
  },
};
