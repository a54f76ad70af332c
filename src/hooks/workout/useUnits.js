import { useMemo } from 'react';
import { useDefaultUnit, usePreferredUnit } from '../auth/useProfile';

/** The reader's units, as domain/workout/sessionUnits.js takes them. */
export function useUnits() {
  const preferredUnit = usePreferredUnit();
  const defaultUnit = useDefaultUnit();
  return useMemo(() => ({ preferredUnit, defaultUnit }), [preferredUnit, defaultUnit]);
}
