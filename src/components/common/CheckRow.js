import Icon from './Icon';
import ListRow from './ListRow';

const ICONS = {
  checkbox: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
};

/** A ListRow that is one checkbox or radio button. */
export default function CheckRow({ role = 'checkbox', isChecked, ...rowProps }) {
  const mark = (
    <Icon
      name={isChecked ? ICONS[role].checked : ICONS[role].unchecked}
      tone={isChecked ? 'primary' : 'outline'}
      size={28}
    />
  );
  return <ListRow role={role} aria-checked={isChecked} trailing={mark} {...rowProps} />;
}
