import PastChatsScreen from '../../screens/chat/PastChatsScreen';
import ThreadScreen from '../../screens/chat/ThreadScreen';
import ChatScreen from '../../screens/client/ChatScreen';
import InboxScreen from '../../screens/trainer/InboxScreen';

export const CHAT_ROUTES = [
  { name: 'Inbox', path: 'inbox', title: 'Inbox', component: InboxScreen, role: 'trainer' },
  { name: 'Chat', path: 'chat', title: 'Chat', component: ChatScreen, role: 'client' },
  { name: 'Thread', path: 'threads/:linkId', title: 'Chat', component: ThreadScreen },
  { name: 'PastChats', path: 'past-chats', title: 'Past chats', component: PastChatsScreen },
];
