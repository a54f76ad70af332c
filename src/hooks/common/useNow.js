import { getDateInZone } from '@chalkpost/domain/dates';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { getDeviceTimeZone } from '../../services/DeviceService';

/** Returns the time, updated every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = 30_000) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);
  return now;
}

/** Returns today's date in `timeZone`, which defaults to the device's. */
export function useToday(timeZone) {
  const now = useNow();
  return useMemo(() => getDateInZone(now, timeZone ?? getDeviceTimeZone()), [now, timeZone]);
}
