import EmptyState from '../../components/common/EmptyState';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import { useActiveLinksQuery } from '../../hooks/links/useLinks';
import InboxList from '../chat/InboxList';
import PastChatsButton from '../chat/PastChatsButton';

export default function InboxScreen({ navigation }) {
  const linksQuery = useActiveLinksQuery();
  const openThread = (linkId) => navigation.navigate('Thread', { linkId });

  return (
    <Screen title="Inbox" actions={<PastChatsButton />} isScrollable={false}>
      <QueryBoundary queries={[linksQuery]}>
        {(links) =>
          links.length > 0 ? (
            <InboxList links={links} onSelect={openThread} />
          ) : (
            <EmptyState
              icon="chatbubbles-outline"
              title="No chats yet"
              message="Each client gets a chat with you as soon as they join."
              action={{ label: 'Invite a client', onPress: () => navigation.navigate('Invite') }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
