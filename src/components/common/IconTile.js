import { View } from 'react-native';
import { getTint, RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Icon from './Icon';

/** An icon on a tinted circle. */
export default function IconTile({ icon, tone = 'primary', size = 40 }) {
  const { colors } = useTheme();
  const style = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: getTint(colors[tone]),
  };
  return (
    <View style={style}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}
