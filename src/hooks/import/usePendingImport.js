import { useEffect, useEffectEvent } from 'react';
import { useToast } from '../../context/ToastContext';
import { openTab } from '../../utils/navigation';
import { useAccount } from '../auth/useAccount';
import { useImportDraft } from './useImportDraft';
import { usePendingImportsState } from './useShareIntake';

/** Consumes the user's PendingImports: a trainer lands on Import, and a client is told why not. */
export function usePendingImport(navigation) {
  const { role } = useAccount();
  const showToast = useToast();
  const { addSharedText } = useImportDraft();
  const [pendingImports, setPendingImports] = usePendingImportsState();

  const consumeImports = useEffectEvent(() => {
    if (role === 'trainer') {
      pendingImports.forEach(({ text }) => addSharedText(text));
      openTab(navigation, 'Import');
    } else {
      showToast('Importing shared text is for trainers. Your trainer sends you your programs.');
    }
    setPendingImports(null);
  });

  useEffect(() => {
    if (pendingImports.length > 0) consumeImports();
  }, [pendingImports]);
}
