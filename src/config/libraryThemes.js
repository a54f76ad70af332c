import { DarkTheme, DefaultTheme } from '@react-navigation/native';
// Paper's Babel plugin cannot resolve MD3DarkTheme, so importing it would bundle all of Paper.
import { DefaultTheme as baseTheme, configureFonts } from 'react-native-paper';

export function createPaperTheme(colors, isDark) {
  return {
    ...baseTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.fill,
      onPrimary: colors.onFill,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.divider,
      onSurfaceVariant: colors.secondary,
      surfaceDisabled: colors.divider,
      onSurfaceDisabled: colors.secondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.danger,
    },
  };
}

export function createNavigationTheme(colors, isDark) {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.fill,
    },
  };
}
