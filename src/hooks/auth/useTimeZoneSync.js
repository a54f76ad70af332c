import { useEffect } from 'react';
import { getDeviceTimeZone } from '../../services/DeviceService';
import { useIsOnline } from '../common/useIsOnline';
import { useNow } from '../common/useNow';
import { useProfileQuery, useUpdateProfile } from './useProfile';

const CHECK_INTERVAL_MS = 600_000;

/** Keeps the profile in the device's time zone, in which the trainer sees the client's status. */
export function useTimeZoneSync() {
  const storedTimeZone = useProfileQuery().data?.timeZone;
  const { mutate: updateProfile } = useUpdateProfile();
  const isOnline = useIsOnline();
  const checkTime = useNow(CHECK_INTERVAL_MS);

  useEffect(() => {
    const timeZone = getDeviceTimeZone();
    if (isOnline && storedTimeZone && storedTimeZone !== timeZone) updateProfile({ timeZone });
  }, [isOnline, storedTimeZone, updateProfile, checkTime]);
}
