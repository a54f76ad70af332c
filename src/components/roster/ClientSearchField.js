import SearchField from '../common/SearchField';

/** A picker with more clients than this gets a search field. */
export const SEARCH_THRESHOLD = 6;

export default function ClientSearchField(fieldProps) {
  return <SearchField label="Search clients" inputMode="search" {...fieldProps} />;
}
