import { FlatList } from 'react-native';
import InboxRow from '../../components/chat/InboxRow';
import { getContentStyle } from '../../components/common/Screen';
import { useToday } from '../../hooks/common/useNow';

function getLastSentAt(link) {
  return link.summary.lastMessage?.sentAt ?? 0;
}

export default function InboxList({ links, selectedLinkId, onSelect }) {
  const today = useToday();
  return (
    <FlatList
      data={[...links].sort((left, right) => getLastSentAt(right) - getLastSentAt(left))}
      renderItem={({ item: link }) => (
        <InboxRow
          link={link}
          today={today}
          isSelected={link.id === selectedLinkId}
          onPress={() => onSelect(link.id)}
        />
      )}
      contentContainerStyle={getContentStyle()}
    />
  );
}
