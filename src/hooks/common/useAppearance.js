import { useDeviceState } from './useStoredState';

/** Returns `[appearance, setAppearance]`, where appearance is 'system', 'light' or 'dark'. */
export function useAppearance() {
  return useDeviceState('appearance', 'system');
}
