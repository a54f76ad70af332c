import { STATUS_LABELS } from '@chalkpost/domain/status';
import ChipGroup from '../common/ChipGroup';
import Column from '../common/Column';
import TextField from '../common/TextField';

const STATUS_OPTIONS = [
  { value: null, label: 'All' },
  ...['behind', 'trainedToday', 'onTrack', 'noProgram'].map((value) => ({
    value,
    label: STATUS_LABELS[value],
  })),
];

export default function RosterFilters({ filter, isWrapping, onChange }) {
  return (
    <Column>
      <TextField
        label="Search clients"
        isLabelHidden
        placeholder="Search clients"
        inputMode="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChipGroup
        label="Filter by status"
        options={STATUS_OPTIONS}
        value={filter.status}
        isScrollable={!isWrapping}
        isEdgeToEdge
        onChange={(status) => onChange({ ...filter, status })}
      />
    </Column>
  );
}
