import { RefusalError } from '@chalkpost/domain/refusal';
import { applyConsentChange, listSharedTypes } from '@chalkpost/domain/tracking/consent';
import { getNextVersionTime } from '@chalkpost/domain/versions';
import { useMutation } from '@tanstack/react-query';
import { HEALTH_TYPE_DETAILS } from '../../constants/healthTypes';
import { useServices } from '../../context/ServicesContext';
import { createId } from '../../services/DeviceService';
import { deleteHealthMonths } from '../../services/HealthSyncService';
import { buildConsentQuery } from '../../services/queries/tracking';
import { useAccount } from '../auth/useAccount';
import { useLiveQuery } from '../common/useLiveQuery';
import { useLocalDocuments } from '../common/useLocalDocuments';
import { useOutbox } from '../common/useOutbox';

/** The signed-in client's consent. `consent` and `sharedTypes` include unsynced changes. */
export function useOwnConsent() {
  const { id: userId, linkId } = useAccount();
  const consentQuery = useLiveQuery(linkId ? buildConsentQuery(userId, linkId) : null, {
    isPersisted: true,
  });
  const storedConsent = consentQuery.data ?? null;
  const consent = useLocalDocuments('healthConsent', linkId)
    .filter(({ updatedAt }) => updatedAt > (storedConsent?.updatedAt ?? 0))
    .reduce(applyConsentChange, storedConsent);
  return { consentQuery, consent, sharedTypes: listSharedTypes(consent) };
}

function formatTypes(types) {
  return types.map((type) => HEALTH_TYPE_DETAILS[type].label.toLowerCase()).join(', ');
}

function useEnqueueConsentChange() {
  const { linkId } = useAccount();
  const { consent } = useOwnConsent();
  const outbox = useOutbox();
  return (types, isShared) =>
    outbox.enqueue({
      kind: 'healthConsent',
      // A later change must not replace a queued withdrawal, whose deletion has yet to run.
      id: createId(),
      payload: {
        linkId,
        types,
        isShared,
        updatedAt: getNextVersionTime(Date.now(), consent?.updatedAt),
      },
      label: `${isShared ? 'Share' : 'Stop sharing'} ${formatTypes(types)}`,
    });
}

/** Returns a mutation that takes types. It is the only caller of the system's access prompt. */
export function useShareHealthTypes() {
  const { health } = useServices();
  const enqueueChange = useEnqueueConsentChange();
  return useMutation({
    async mutationFn(types) {
      const grantedTypes = await health.requestAccess(types);
      if (grantedTypes.length > 0) await enqueueChange(grantedTypes, true);
      const deniedTypes = types.filter((type) => !grantedTypes.includes(type));
      if (deniedTypes.length === 0) return;
      throw new RefusalError(
        'health-denied',
        `Access was denied for ${formatTypes(deniedTypes)}`,
        `Chalkpost won't ask again unless you do. If no prompt appears, allow it in ${health.name}.`,
      );
    },
  });
}

/** Returns a mutation that takes a type, stops sharing it and deletes its stored values. */
export function useWithdrawHealthType() {
  const enqueueChange = useEnqueueConsentChange();
  return useMutation({ mutationFn: (type) => enqueueChange([type], false) });
}

export function useDeleteHealthData() {
  const { database } = useServices();
  const { id: userId } = useAccount();
  const deleteType = (type) => deleteHealthMonths(type, { database, userId });
  return useMutation({
    mutationFn: () => Promise.all(Object.keys(HEALTH_TYPE_DETAILS).map(deleteType)),
  });
}

export function useOpenHealthSettings() {
  const { health } = useServices();
  return useMutation({ mutationFn: () => health.openSettings() });
}
