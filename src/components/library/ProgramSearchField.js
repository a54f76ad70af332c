import TextField from '../common/TextField';

export default function ProgramSearchField({ value, onChangeText }) {
  return (
    <TextField
      label="Search programs"
      isLabelHidden
      placeholder="Search by title or exercise"
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
      value={value}
      onChangeText={onChangeText}
    />
  );
}
