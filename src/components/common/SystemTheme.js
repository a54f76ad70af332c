import { StatusBar } from 'expo-status-bar';
import { useTheme } from '../../context/ThemeContext';

/** Applies the theme to what the platform draws around the app's own views. */
export default function SystemTheme() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}
