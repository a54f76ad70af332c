import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../context/ThemeContext';

/** A decorative Ionicon. The enclosing control carries the label. */
export default function Icon({ name, size = 20, tone = 'text', color, style }) {
  const { colors } = useTheme();
  return (
    <Ionicons name={name} size={size} color={color ?? colors[tone]} style={style} aria-hidden />
  );
}
