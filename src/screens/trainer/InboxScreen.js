import EmptyState from '../../components/common/EmptyState';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import SplitView from '../../components/common/SplitView';
import { useIsWide } from '../../context/ThemeContext';
import { useActiveLinksQuery } from '../../hooks/links/useLinks';
import InboxList from '../chat/InboxList';
import PastChatsButton from '../chat/PastChatsButton';

export default function InboxScreen({ navigation }) {
  const linksQuery = useActiveLinksQuery();
  const isWide = useIsWide();
  const openThread = (linkId) => navigation.navigate('Thread', { linkId });
  const inbox = linksQuery.data?.length > 0 && (
    <InboxList links={linksQuery.data} onSelect={openThread} />
  );

  function renderContent() {
    if (!inbox) {
      return (
        <EmptyState
          icon="chatbubbles-outline"
          title="No chats yet"
          message="Each client gets a chat with you as soon as they join."
          action={{ label: 'Invite a client', onPress: () => navigation.navigate('Invite') }}
        />
      );
    }
    if (!isWide) return inbox;
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title="Choose a chat"
        message="It opens here, and Draft reply can start your answer."
      />
    );
  }

  return (
    <SplitView list={inbox}>
      <Screen title="Inbox" actions={<PastChatsButton />} isScrollable={false}>
        <QueryBoundary queries={[linksQuery]}>{renderContent}</QueryBoundary>
      </Screen>
    </SplitView>
  );
}
