import { useWindowDimensions } from 'react-native';
import FormField from '../common/FormField';

const MIN_WIDTH = 76;

/** A short FormField that shares a wrapping Row with others. */
export default function GridField(fieldProps) {
  const { fontScale } = useWindowDimensions();
  const style = { flexGrow: 1, flexBasis: MIN_WIDTH * fontScale };
  return <FormField selectTextOnFocus style={style} {...fieldProps} />;
}
