import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { getLocaleUnit } from '../../services/DeviceService';
import { buildProfileQuery } from '../../services/queries/accounts';
import { useLiveQuery } from '../common/useLiveQuery';
import { useUserId } from './useAccount';

export function useProfileQuery() {
  return useLiveQuery(buildProfileQuery(useUserId()), { isPersisted: true });
}

/** Returns a mutation that merges its argument into the profile. */
export function useUpdateProfile() {
  const { database } = useServices();
  const { path } = buildProfileQuery(useUserId());
  return useMutation({ mutationFn: (changes) => database.write(path, changes, { merge: true }) });
}

/** Returns 'kg', 'lb', or null if loads show as the trainer wrote them. */
export function usePreferredUnit() {
  return useProfileQuery().data?.unit ?? null;
}

/** Returns the unit for a weight that has none written, such as bodyweight. */
export function useDefaultUnit() {
  return usePreferredUnit() ?? getLocaleUnit();
}
