import { useCallback, useState } from 'react';
import LiveAnnouncement from '../components/common/LiveAnnouncement';
import Toast from '../components/common/Toast';
import { AnnouncerContext, ToastContext } from './ToastContext';

export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [announcement, setAnnouncement] = useState({ id: 0, text: '' });

  const announce = useCallback((text) => setAnnouncement(({ id }) => ({ id: id + 1, text })), []);
  const hideToast = useCallback(() => setToast(null), []);
  const showToast = useCallback((text, action) => setToast({ text, action }), []);

  return (
    <AnnouncerContext value={announce}>
      <ToastContext value={showToast}>
        {children}
        {toast && <Toast toast={toast} onDismiss={hideToast} />}
        <LiveAnnouncement announcement={announcement} />
      </ToastContext>
    </AnnouncerContext>
  );
}
