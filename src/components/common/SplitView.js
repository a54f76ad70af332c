import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStylesHook, useIsWide } from '../../context/ThemeContext';

/** On a wide screen, shows `list` beside the Screen in `children`. */
export default function SplitView({ list, children }) {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={styles.layout}>
      {isWide && list && (
        <SafeAreaView edges={['top']} style={styles.list}>
          {list}
        </SafeAreaView>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  layout: { flex: 1, flexDirection: 'row' },
  list: {
    width: '32%',
    minWidth: 280,
    maxWidth: 400,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
}));
