import { View } from 'react-native';
import { SPACING } from '../../constants/theme';

export default function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...viewProps }) {
  const layout = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: SPACING[gap],
  };
  return <View style={[layout, style]} {...viewProps} />;
}
