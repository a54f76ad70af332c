import TextField from './TextField';

/** A search box whose `label` is also its default placeholder. */
export default function SearchField({ label, ...fieldProps }) {
  return (
    <TextField
      label={label}
      isLabelHidden
      icon="search"
      placeholder={label}
      returnKeyType="search"
      autoCorrect={false}
      clearButtonMode="while-editing"
      {...fieldProps}
    />
  );
}
