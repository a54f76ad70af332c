import { RefusalError } from '@chalkpost/domain/refusal';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useAccount } from '../auth/useAccount';

/** Both mutations resolve to the verified `{ plan }`; a cancelled purchase resolves to null. */
export function useBilling() {
  const { api, billing } = useServices();

  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    enabled: billing !== null,
  });

  const purchase = useMutation({
    async mutationFn(planId) {
      const receipt = await billing.purchase(planId);
      return receipt && api.call('verifyPurchase', { receipt });
    },
  });

  const restore = useMutation({
    async mutationFn() {
      const receipt = await billing.restore();
      if (!receipt) throw new RefusalError('no-purchase', 'No purchase to restore');
      return api.call('verifyPurchase', { receipt });
    },
  });

  return { isAvailable: billing !== null, plansQuery, purchase, restore };
}

/** On each foreground, reports a renewal, a cancellation or an unverified purchase to the server. */
export function useSubscriptionSync() {
  const { api, billing } = useServices();
  const { role, planExpiresAt, willRenew } = useAccount();
  useQuery({
    queryKey: ['subscriptionSync'],
    enabled: billing !== null && role === 'trainer',
    async queryFn() {
      const status = await billing.status();
      if (status && (status.expiresAt !== planExpiresAt || status.willRenew !== willRenew)) {
        await api.call('verifyPurchase', { receipt: status.receipt });
      }
      return status;
    },
  });
}
