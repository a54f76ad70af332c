import ChipGroup from '../common/ChipGroup';
import Column from '../common/Column';
import ClientSearchField from '../roster/ClientSearchField';

/** `filter` is `{ searchText, isUnreadOnly }`. */
export default function InboxFilters({ filter, unreadThreadCount, onChange }) {
  return (
    <Column>
      <ClientSearchField
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChipGroup
        label="Filter chats"
        options={[
          { value: false, label: 'All' },
          { value: true, label: `Unread · ${unreadThreadCount}` },
        ]}
        value={filter.isUnreadOnly}
        onChange={(isUnreadOnly) => onChange({ ...filter, isUnreadOnly })}
      />
    </Column>
  );
}
