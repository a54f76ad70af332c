import { claimPendingImports } from '@chalkpost/domain/review/pendingImports';
import { getTextLimitRefusal } from '@chalkpost/domain/review/sourceLines';
import { useEffect } from 'react';
import { useToast } from '../../context/ToastContext';
import { createId } from '../../services/DeviceService';
import { useSharedText } from '../../services/ShareIntentService';
import { useUserId } from '../auth/useAccount';
import { useDeviceState, useStoredState } from '../common/useStoredState';

const NO_IMPORTS = [];

/** The signed-in user's PendingImports, each `{ id, userId, text, receivedAt }`. */
export function usePendingImportsState() {
  return useStoredState('pendingImports', NO_IMPORTS);
}

/** Stores shared text on the device, and moves it to the storage of the first signed-in user. */
export function useShareIntake() {
  const userId = useUserId();
  const showToast = useToast();
  const [unclaimedImports, setUnclaimedImports] = useDeviceState('unclaimedImports', NO_IMPORTS);
  const [, setPendingImports] = usePendingImportsState();

  useSharedText((text) => {
    const refusal = getTextLimitRefusal(text);
    if (refusal) {
      showToast(refusal.message);
    } else if (text.trim() !== '') {
      const pendingImport = { id: createId(), userId: null, text, receivedAt: Date.now() };
      setUnclaimedImports((imports) => [...imports, pendingImport]);
      if (!userId) showToast('Your text is saved. Sign in to import it.');
    }
  });

  useEffect(() => {
    if (!userId || unclaimedImports.length === 0) return;
    const claimedImports = claimPendingImports(unclaimedImports, userId, Date.now());
    setPendingImports((imports) => [...imports, ...claimedImports]);
    setUnclaimedImports(null);
  }, [userId, unclaimedImports, setPendingImports, setUnclaimedImports]);
}
