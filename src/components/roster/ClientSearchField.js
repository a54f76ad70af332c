import TextField from '../common/TextField';

/** A picker with more clients than this gets a search field. */
export const SEARCH_THRESHOLD = 6;

export default function ClientSearchField(fieldProps) {
  return (
    <TextField
      label="Search clients"
      isLabelHidden
      placeholder="Search clients"
      inputMode="search"
      autoCorrect={false}
      clearButtonMode="while-editing"
      {...fieldProps}
    />
  );
}
