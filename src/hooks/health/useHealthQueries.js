import { listBodyweightPoints, listHealthPoints } from '@chalkpost/domain/tracking/healthCharts';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getDeviceTimeZone } from '../../services/DeviceService';
import {
  buildCheckInsQuery,
  buildConsentQuery,
  buildHealthMonthsQuery,
} from '../../services/queries/tracking';
import { useAccount } from '../auth/useAccount';
import { useLiveQuery } from '../common/useLiveQuery';
import { useOwnConsent } from './useHealthConsent';

/** The documents that cover a chart's ranges of up to three months, and those of ten years. */
const RECENT_LIMITS = { monthCount: 4, weekCount: 14 };
const FULL_LIMITS = { monthCount: 120, weekCount: 520 };
const RECENT_DAY_COUNT = 91;

function getLimits(dayCount) {
  return dayCount > RECENT_DAY_COUNT ? FULL_LIMITS : RECENT_LIMITS;
}

export function useConsentQuery(link) {
  return useLiveQuery(buildConsentQuery(link.clientId, link.id), { gcTime: 0 });
}

/** A coach's points of `type` for a chart range of `dayCount` days, or null for the default one. */
export function useHealthPointsQuery(link, type, dayCount) {
  const source = buildHealthMonthsQuery(
    link.clientId,
    link.id,
    type,
    getLimits(dayCount).monthCount,
  );
  // Nothing stays cached, because the client may withdraw the type while the tab is closed.
  return useLiveQuery(source, {
    gcTime: 0,
    placeholderData: keepPreviousData,
    select: listHealthPoints,
  });
}

/** Returns `{ queries, points }`: the signed-in client's weights from check-ins and health data. */
export function useOwnBodyweight(dayCount) {
  const { id: userId, linkId } = useAccount();
  const isWeightShared = useOwnConsent().sharedTypes.includes('weight');
  const limits = getLimits(dayCount);
  const checkInsQuery = useLiveQuery(buildCheckInsQuery(userId, null, limits.weekCount), {
    isPersisted: limits === RECENT_LIMITS,
    placeholderData: keepPreviousData,
  });
  // Health values are not persisted, so that a withdrawal leaves no copy on any device.
  const { data: months } = useLiveQuery(
    buildHealthMonthsQuery(userId, null, 'weight', limits.monthCount),
    {
      placeholderData: keepPreviousData,
    },
  );
  const checkIns = checkInsQuery.data;

  const points = useMemo(() => {
    const sharedMonths = (months ?? []).filter(
      (month) => isWeightShared || month.linkId !== linkId,
    );
    return listBodyweightPoints(checkIns ?? [], sharedMonths, getDeviceTimeZone());
  }, [checkIns, months, isWeightShared, linkId]);
  return { queries: [checkInsQuery], points };
}
