import { LinearGradient } from 'expo-linear-gradient';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

const CORNER_RADIUS_RATIO = 0.23;
const BUBBLE_PATH =
  'M388 306h248a108 108 0 0 1 108 108v144a108 108 0 0 1-108 108H470l-92 76c-12 10-28 1-28-13v-70a108 108 0 0 1-70-101V414a108 108 0 0 1 108-108z';

/** The shapes of assets/mark.svg. They are inline, since a browser cannot load an image offline. */
export default function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      aria-hidden
      colors={colors.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    >
      <Svg width={size} height={size} viewBox="160 165 704 704">
        <Path d={BUBBLE_PATH} fill={colors.onGradient} />
        <G fill={colors.gradient[1]}>
          <Rect x={338} y={470} width={348} height={32} rx={16} />
          <Rect x={366} y={430} width={34} height={112} rx={14} />
          <Rect x={408} y={396} width={42} height={180} rx={16} />
          <Rect x={574} y={396} width={42} height={180} rx={16} />
          <Rect x={624} y={430} width={34} height={112} rx={14} />
        </G>
      </Svg>
    </LinearGradient>
  );
}
