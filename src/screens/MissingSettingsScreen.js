import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/common/EmptyState';
import { PALETTES } from '../constants/theme';
import ThemeProvider from '../context/ThemeProvider';

export default function MissingSettingsScreen({ names }) {
  return (
    <ThemeProvider appearance="dark">
      <View style={styles.screen}>
        <EmptyState
          icon="construct-outline"
          tone="danger"
          title="This build is missing settings"
          message={names.join('\n')}
        />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTES.dark.background },
});
