import { matchesQuery } from '@chalkpost/domain/search';
import { formatRelativeDate } from '@chalkpost/domain/dates';
import { useState } from 'react';
import AppText from '../common/AppText';
import BottomSheet from '../common/BottomSheet';
import CheckRow from '../common/CheckRow';
import Column from '../common/Column';
import PagingFooter from '../common/PagingFooter';
import SearchField from '../common/SearchField';

/** Chooses among logged `exercises`. `pager` reads older workouts, which may add more. */
export default function ExercisePickerSheet({
  exercises,
  selectedKey,
  today,
  pager,
  onSelect,
  onClose,
}) {
  const [searchText, setSearchText] = useState('');
  const matches = exercises.filter(({ name }) => matchesQuery([name], searchText));
  return (
    <BottomSheet title="Choose an exercise" onClose={onClose}>
      <SearchField label="Search exercises" value={searchText} onChangeText={setSearchText} />
      {matches.length === 0 && (
        <AppText tone="secondary">No exercise in these workouts has that name.</AppText>
      )}
      <Column role="radiogroup" aria-label="Exercise" gap="none">
        {matches.map(({ key, name, lastDate }) => (
          <CheckRow
            key={key}
            role="radio"
            title={name}
            subtitle={formatRelativeDate(lastDate, today)}
            isChecked={key === selectedKey}
            onPress={() => onSelect(key)}
          />
        ))}
      </Column>
      <PagingFooter query={pager} pluralNoun="exercises" />
    </BottomSheet>
  );
}
