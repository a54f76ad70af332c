import { useState } from 'react';
import { getDeviceTimeZone } from '../../services/DeviceService';

export function useDeviceTimeZone() {
  const [timeZone] = useState(getDeviceTimeZone);
  return timeZone;
}
