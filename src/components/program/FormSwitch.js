import { useController } from 'react-hook-form';
import SwitchRow from '../common/SwitchRow';

/** A SwitchRow bound to the field `name` of a react-hook-form `control`. */
export default function FormSwitch({ control, name, ...rowProps }) {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow value={value} onValueChange={onChange} {...rowProps} />;
}
