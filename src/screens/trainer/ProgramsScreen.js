import { useState } from 'react';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import PagingFooter from '../../components/common/PagingFooter';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import CardGrid from '../../components/library/CardGrid';
import ProgramSearchField from '../../components/library/ProgramSearchField';
import { SIZES } from '../../constants/theme';
import { useLibrarySearch } from '../../hooks/programs/useLibrarySearch';
import { useProgramClients } from '../../hooks/programs/useProgramClients';
import { openTab } from '../../utils/navigation';
import LibraryCard from './programs/LibraryCard';
import NewProgramSheet from './programs/NewProgramSheet';
import ProgramActionSheet from './programs/ProgramActionSheet';

export default function ProgramsScreen({ navigation }) {
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const [isPullRefreshing, setIsPullRefreshing] = useState(false);
  const [selection, setSelection] = useState(null);
  const { query, matches, canLoadMore } = useLibrarySearch(searchText);
  const listClients = useProgramClients();

  // The refresh control pushes the list down, so a background refetch must not show it.
  async function handlePullRefresh() {
    setIsPullRefreshing(true);
    await query.refetch();
    setIsPullRefreshing(false);
  }

  function renderCard(summary) {
    return (
      <LibraryCard
        summary={summary}
        clients={listClients(summary.id)}
        onPress={() => navigation.navigate('ProgramEditor', { programId: summary.id })}
        onOpenMenu={() => setSelection({ summary, action: 'menu' })}
      />
    );
  }

  function renderLibrary(summaries) {
    if (summaries.length === 0 && !query.hasNextPage) {
      return (
        <EmptyState
          icon="barbell-outline"
          title="No programs yet"
          message="Paste one you've already written, or tap + to build one from scratch."
          action={{ label: 'Import a program', onPress: () => openTab(navigation, 'Import') }}
        />
      );
    }
    const searchField = <ProgramSearchField value={searchText} onChangeText={setSearchText} />;
    const noMatchState = (
      <EmptyState
        icon="search-outline"
        title="No matching programs"
        message="Try a word from its title, or one of its exercises."
        action={{ label: 'Clear search', variant: 'tonal', onPress: () => setSearchText('') }}
      />
    );
    return (
      <CardGrid
        data={matches}
        renderCard={renderCard}
        ListHeaderComponent={searchField}
        ListEmptyComponent={query.hasNextPage ? null : noMatchState}
        ListFooterComponent={<PagingFooter query={query} pluralNoun="programs" />}
        onEndReached={() => canLoadMore && query.fetchNextPage()}
        onEndReachedThreshold={0.2}
        refreshing={isPullRefreshing && query.isRefetching}
        onRefresh={handlePullRefresh}
      />
    );
  }

  const newButton = (
    <IconButton
      icon="add"
      label="New program"
      variant="filled"
      onPress={() => setIsCreating(true)}
    />
  );
  return (
    <Screen title="Programs" actions={newButton} maxWidth={SIZES.wideContent} isScrollable={false}>
      <QueryBoundary queries={[query]}>{renderLibrary}</QueryBoundary>
      {isCreating && <NewProgramSheet onClose={() => setIsCreating(false)} />}
      {selection && (
        <ProgramActionSheet
          {...selection}
          clients={listClients(selection.summary.id)}
          onChooseAction={(action) => setSelection({ ...selection, action })}
          onClose={() => setSelection(null)}
        />
      )}
    </Screen>
  );
}
