import { useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import Column from '../../../components/common/Column';
import EmptyState from '../../../components/common/EmptyState';
import { getContentStyle } from '../../../components/common/Screen';
import ClientCard from '../../../components/roster/ClientCard';
import RosterFilters from '../../../components/roster/RosterFilters';
import RosterStats from '../../../components/roster/RosterStats';
import { SIZES, SPACING } from '../../../constants/theme';
import { useIsWide } from '../../../context/ThemeContext';
import { useRoster } from '../../../hooks/roster/useRoster';

/** The Client Detail tab that shows why a client is in a category. */
const TABS_BY_CATEGORY = { checkInWaiting: 'habits', trainedToday: 'logs' };

function buildDetailParams(linkId, category) {
  if (category === null) return { linkId, category: undefined };
  return { linkId, category, tab: TABS_BY_CATEGORY[category] ?? 'program' };
}

/**
 * With `selectedLinkId` it is the compact list that stands beside Client Detail. `onSelect` takes
 * that screen's route params.
 */
export default function RosterList({ links, selectedLinkId, initialCategory, banner, onSelect }) {
  const { clients, matchingClients, filter, setFilter, clearFilter } = useRoster(
    links,
    initialCategory,
  );
  const isWide = useIsWide();
  const isCompact = Boolean(selectedLinkId);
  const fullLayout = isWide ? 'row' : 'card';

  const handleSelect = useCallback(
    (linkId) => onSelect(buildDetailParams(linkId, filter.category)),
    [onSelect, filter.category],
  );

  function renderClient({ item: client }) {
    return (
      <ClientCard
        client={client}
        layout={isCompact ? 'compact' : fullLayout}
        isSelected={client.linkId === selectedLinkId}
        onSelect={handleSelect}
      />
    );
  }

  return (
    <FlatList
      data={matchingClients}
      keyExtractor={(client) => client.linkId}
      renderItem={renderClient}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[getContentStyle(SIZES.wideContent), styles.list]}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {banner}
          {!isCompact && <RosterStats clients={clients} />}
          <RosterFilters
            clients={clients}
            filter={filter}
            isWrapping={isWide}
            onChange={setFilter}
          />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title="Nobody matches"
          message="Try another name or status."
          action={{ label: 'Show all clients', variant: 'tonal', onPress: clearFilter }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  header: { marginBottom: SPACING.sm },
});
