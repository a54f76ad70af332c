import { formatProgramSize } from '@chalkpost/domain/editing/library';
import { useState } from 'react';
import AppText from '../../../components/common/AppText';
import BottomSheet from '../../../components/common/BottomSheet';
import Column from '../../../components/common/Column';
import ListRow from '../../../components/common/ListRow';
import PagingFooter from '../../../components/common/PagingFooter';
import QueryBoundary from '../../../components/common/QueryBoundary';
import ProgramSearchField from '../../../components/library/ProgramSearchField';
import { useLibrarySearch } from '../../../hooks/programs/useLibrarySearch';

/** Chooses one of the trainer's programs. `onChoose` takes its id. */
export default function LibrarySheet({ onChoose, onClose }) {
  const [searchText, setSearchText] = useState('');
  const { query, matches } = useLibrarySearch(searchText);

  function renderLibrary(summaries) {
    if (summaries.length === 0 && !query.hasNextPage) {
      return (
        <AppText tone="secondary">No programs yet. Each one that you send is kept here.</AppText>
      );
    }
    return (
      <>
        <ProgramSearchField value={searchText} onChangeText={setSearchText} />
        <Column gap="none">
          {matches.map((summary) => (
            <ListRow
              key={summary.id}
              icon="barbell-outline"
              title={summary.title}
              subtitle={formatProgramSize(summary)}
              onPress={() => onChoose(summary.id)}
            />
          ))}
          {matches.length === 0 && !query.hasNextPage && (
            <AppText tone="secondary">No matching programs</AppText>
          )}
          <PagingFooter query={query} pluralNoun="programs" />
        </Column>
      </>
    );
  }

  return (
    <BottomSheet title="Choose a program" onClose={onClose}>
      <QueryBoundary queries={[query]}>{renderLibrary}</QueryBoundary>
    </BottomSheet>
  );
}
