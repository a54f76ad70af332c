import { View } from 'react-native';
import { SPACING } from '../../constants/theme';

export default function Column({ gap = 'sm', align, flex, style, ...viewProps }) {
  return <View style={[{ gap: SPACING[gap], alignItems: align, flex }, style]} {...viewProps} />;
}
