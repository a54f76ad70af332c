import { formatPlanStatus, getEffectivePlan, getPlanRefusal } from '@chalkpost/domain/plans';
import { useAccount } from '../auth/useAccount';
import { useNow } from '../common/useNow';
import { useActiveLinksQuery, useOpenInvites } from '../links/useLinks';

/** The trainer's plan as this device sees it. The server decides on every request. */
export function usePlanUsage() {
  const account = useAccount();
  const now = useNow();
  const clientCount = useActiveLinksQuery().data?.length ?? 0;
  const seatCount = clientCount + useOpenInvites().length;
  return {
    plan: getEffectivePlan(account, now),
    statusText: formatPlanStatus(account, now),
    seatCount,
    seatText: `${seatCount} of ${account.clientLimit} seats used`,
    clientLimit: account.clientLimit,
    planExpiresAt: account.planExpiresAt,
    willRenew: account.willRenew,
    sendRefusal: getPlanRefusal(account, seatCount, now),
    inviteRefusal: getPlanRefusal(account, seatCount + 1, now),
  };
}
