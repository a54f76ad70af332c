import SearchField from '../common/SearchField';

export default function ProgramSearchField({ value, onChangeText }) {
  return (
    <SearchField
      label="Search programs"
      placeholder="Title or exercise"
      value={value}
      onChangeText={onChangeText}
    />
  );
}
