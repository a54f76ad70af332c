import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import Icon from '../components/common/Icon';
import SystemTheme from '../components/common/SystemTheme';
import { createPaperTheme } from '../config/libraryThemes';
import { PALETTES } from '../constants/theme';
import { ThemeContext } from './ThemeContext';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} />,
};

function useIsMotionReduced() {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

export default function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme();
  const isMotionReduced = useIsMotionReduced();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const colors = isDark ? PALETTES.dark : PALETTES.light;
  const theme = useMemo(
    () => ({ colors, isDark, isMotionReduced }),
    [colors, isDark, isMotionReduced],
  );
  const paperTheme = useMemo(
    () => ({ ...createPaperTheme(colors, isDark), animation: { scale: isMotionReduced ? 0 : 1 } }),
    [colors, isDark, isMotionReduced],
  );

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <SystemTheme />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
