import { useAccount } from '../hooks/auth/useAccount';
import { useUnreadCount } from '../hooks/chat/useUnreadCount';
import { getRoleRoutes } from './routes';

const MESSAGE_TAB_NAMES = ['Inbox', 'Chat'];

export function useTabs() {
  const { tabRoutes } = getRoleRoutes(useAccount().role);
  const unreadCount = useUnreadCount();
  return tabRoutes.map((tab) =>
    MESSAGE_TAB_NAMES.includes(tab.name) ? { ...tab, unreadCount } : tab,
  );
}
