import { toDateString } from '@chalkpost/domain/dates';
import { useQueries } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { syncHealthType } from '../../services/HealthSyncService';
import { useAccount } from '../auth/useAccount';
import { useOwnConsent } from './useHealthConsent';

/**
 * Syncs each shared type on mount, on each foreground, on reconnect and when the consent changes.
 * Returns a react-query result by type, whose data is the newest date that has a value, or null.
 */
export function useHealthSync() {
  const services = useServices();
  const { id: userId, linkId } = useAccount();
  const { consentQuery, sharedTypes } = useOwnConsent();
  const storedConsent = consentQuery.data;
  // The rules accept a type only once the server holds its consent.
  const types = services.health ? sharedTypes.filter((type) => storedConsent?.[type]) : [];

  const results = useQueries({
    queries: types.map((type) => ({
      queryKey: ['healthSync', linkId, type, storedConsent.updatedAt],
      gcTime: 0,
      queryFn: ({ signal }) =>
        syncHealthType(services, { userId, linkId, type, today: toDateString(new Date()), signal }),
    })),
  });
  return Object.fromEntries(types.map((type, index) => [type, results[index]]));
}
