import { getSharedText } from '@chalkpost/domain/review/pendingImports';
import { useEffect } from 'react';

// A browser has no share sheet, only the link. It is read before navigation rewrites the address.
let launchText = getSharedText(window.location.href);

export function useSharedText(onText) {
  useEffect(() => {
    if (!launchText) return;
    onText(launchText);
    launchText = null;
    window.history.replaceState(window.history.state, '', '/');
  }, [onText]);
}
