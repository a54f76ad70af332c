import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useUserScope } from '../../context/UserScopeContext';
import { getLocaleUnit } from '../../services/DeviceService';
import { buildProfileQuery } from '../../services/queries/accounts';
import { useLiveQuery } from '../common/useLiveQuery';
import { useUserId } from './useAccount';

export function useProfileQuery() {
  return useLiveQuery(buildProfileQuery(useUserId()), { isPersisted: true });
}

/** Returns a mutation that replaces the profile fields in its argument. */
export function useUpdateProfile() {
  const { database } = useServices();
  const { userId, liveQueries, queryClient } = useUserScope();
  const source = buildProfileQuery(userId);
  const { queryKey } = liveQueries.getOptions(source);
  return useMutation({
    mutationFn: (changes) => database.write(source.path, changes, { merge: true }),
    onSuccess: (result, changes) =>
      queryClient.setQueryData(queryKey, (profile) => ({ ...profile, ...changes })),
  });
}

/** Returns 'kg', 'lb', or null if loads show as the trainer wrote them. */
export function usePreferredUnit() {
  return useProfileQuery().data?.unit ?? null;
}

/** Returns the unit for a weight that has none written, such as bodyweight. */
export function useDefaultUnit() {
  const [localeUnit] = useState(getLocaleUnit);
  return usePreferredUnit() ?? localeUnit;
}
