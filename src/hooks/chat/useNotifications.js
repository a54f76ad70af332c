import { findFocusedRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { openTab } from '../../utils/navigation';
import { useAccount } from '../auth/useAccount';
import { useProgramAnnouncement } from './useProgramAnnouncement';
import { usePushRegistration } from './usePushRegistration';

function isThreadOpen(navigation, linkId) {
  const { name, params } = findFocusedRoute(navigation.getState());
  if (name === 'Chat') return true;
  return params?.linkId === linkId && (name === 'Thread' || params.tab === 'chat');
}

export function useNotifications(navigation) {
  const { push } = useServices();
  const { role } = useAccount();
  const showToast = useToast();
  usePushRegistration();
  useProgramAnnouncement();

  function openTarget({ kind, linkId }) {
    if (role === 'client') openTab(navigation, kind === 'message' ? 'Chat' : 'Today');
    else if (kind === 'message') navigation.navigate('Thread', { linkId });
    else navigation.navigate('ClientDetail', { linkId, tab: 'habits' });
  }

  const handleOpen = useEffectEvent(({ data }) => openTarget(data));
  const handleReceive = useEffectEvent(({ body, data }) => {
    const isRedundant =
      data.kind === 'program' || (data.kind === 'message' && isThreadOpen(navigation, data.linkId));
    if (!isRedundant) showToast(body, { label: 'Open', onPress: () => openTarget(data) });
  });

  useEffect(() => push.subscribe({ onReceive: handleReceive, onOpen: handleOpen }), [push]);
}
