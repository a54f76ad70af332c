import { formatDate, toDateString } from '@chalkpost/domain/dates';
import { getOtherPartyName } from '@chalkpost/domain/thread';
import { FlatList } from 'react-native';
import Avatar from '../../components/common/Avatar';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import ListRow from '../../components/common/ListRow';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen, { getContentStyle } from '../../components/common/Screen';
import { useAccount } from '../../hooks/auth/useAccount';
import { useEndedLinksQuery } from '../../hooks/chat/useEndedLinksQuery';

export default function PastChatsScreen({ navigation }) {
  const { role } = useAccount();
  const linksQuery = useEndedLinksQuery();

  function renderLink({ item: link }) {
    const name = getOtherPartyName(link, role);
    return (
      <Card>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={`Ended ${formatDate(toDateString(link.endedAt), 'd MMM yyyy')}`}
          onPress={() => navigation.navigate('Thread', { linkId: link.id })}
        />
      </Card>
    );
  }

  return (
    <Screen title="Past chats" isScrollable={false}>
      <QueryBoundary queries={[linksQuery]}>
        {(links) => (
          <FlatList
            data={links}
            renderItem={renderLink}
            onEndReached={() => linksQuery.hasNextPage && linksQuery.fetchNextPage()}
            contentContainerStyle={getContentStyle()}
            ListEmptyComponent={
              <EmptyState
                icon="archive-outline"
                title="No past chats"
                message="When you stop training with someone, your chat stays here to read."
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
