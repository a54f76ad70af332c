import { CATEGORY_LABELS, isInCategory } from '@chalkpost/domain/roster';
import { STATUS_LABELS } from '@chalkpost/domain/status';
import ChipGroup from '../common/ChipGroup';
import Column from '../common/Column';
import ClientSearchField from './ClientSearchField';

/** Offers every status, and another category only while it has clients or is selected. */
function listOptions(clients, selectedCategory) {
  const options = Object.entries(CATEGORY_LABELS).flatMap(([value, label]) => {
    const clientCount = clients.filter((client) => isInCategory(client, value)).length;
    const isOffered = clientCount > 0 || value in STATUS_LABELS || value === selectedCategory;
    return isOffered ? [{ value, label: `${label} · ${clientCount}` }] : [];
  });
  return [{ value: null, label: `All · ${clients.length}` }, ...options];
}

export default function RosterFilters({ clients, filter, isWrapping, onChange }) {
  return (
    <Column>
      <ClientSearchField
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChipGroup
        label="Filter by status"
        options={listOptions(clients, filter.category)}
        value={filter.category}
        isScrollable={!isWrapping}
        isEdgeToEdge
        onChange={(category) => onChange({ ...filter, category })}
      />
    </Column>
  );
}
