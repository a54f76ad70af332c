import { useEffect, useEffectEvent } from 'react';
import { getDeviceTimeZone } from '../../services/DeviceService';
import { useIsOnline } from '../common/useIsOnline';
import { useNow } from '../common/useNow';
import { useProfileQuery, useUpdateProfile } from './useProfile';

const CHECK_INTERVAL_MS = 600_000;

/** Keeps the profile in the device's time zone, in which the trainer sees the client's status. */
export function useTimeZoneSync() {
  const profile = useProfileQuery().data;
  const updateProfile = useUpdateProfile();
  const canSync = useIsOnline() && Boolean(profile);
  const checkTime = useNow(CHECK_INTERVAL_MS);

  // The stored zone is not a dependency: two devices in different zones would overwrite each other
  // without end.
  const syncTimeZone = useEffectEvent(() => {
    const timeZone = getDeviceTimeZone();
    if (profile.timeZone !== timeZone) updateProfile.mutate({ timeZone });
  });
  useEffect(() => {
    if (canSync) syncTimeZone();
  }, [canSync, checkTime]);
}
