import { useCallback } from 'react';
import { useToast } from '../../context/ToastContext';
import { openWebUrl } from '../../services/DeviceService';

export function useOpenWebUrl() {
  const showToast = useToast();
  return useCallback(
    (url) => openWebUrl(url).catch(() => showToast("Couldn't open this link")),
    [showToast],
  );
}
