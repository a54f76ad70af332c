import { getNameQualifier } from '@chalkpost/domain/clientNames';
import { hasUnreadMessages, listInboxLinks } from '@chalkpost/domain/inbox';
import { useState } from 'react';
import { FlatList } from 'react-native';
import InboxFilters from '../../components/chat/InboxFilters';
import InboxRow from '../../components/chat/InboxRow';
import AppText from '../../components/common/AppText';
import { getContentStyle } from '../../components/common/Screen';
import { SEARCH_THRESHOLD } from '../../components/roster/ClientSearchField';
import { useToday } from '../../hooks/common/useNow';

const NO_FILTER = { searchText: '', isUnreadOnly: false };

export default function InboxList({ links, selectedLinkId, onSelect }) {
  const today = useToday();
  const [filter, setFilter] = useState(NO_FILTER);
  const hasFilters = links.length > SEARCH_THRESHOLD;
  const filters = (
    <InboxFilters
      filter={filter}
      unreadThreadCount={links.filter(hasUnreadMessages).length}
      onChange={setFilter}
    />
  );
  return (
    <FlatList
      data={listInboxLinks(links, hasFilters ? filter : NO_FILTER)}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={hasFilters ? filters : null}
      ListEmptyComponent={
        <AppText tone="secondary" align="center">
          {filter.searchText ? 'No matching chats' : 'No unread chats'}
        </AppText>
      }
      renderItem={({ item: link }) => (
        <InboxRow
          link={link}
          nameQualifier={getNameQualifier(link, links)}
          today={today}
          isSelected={link.id === selectedLinkId}
          onPress={() => onSelect(link.id)}
        />
      )}
      contentContainerStyle={getContentStyle()}
    />
  );
}
