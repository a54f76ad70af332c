import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SPACING } from '../../constants/theme';

export default function LoadingState({ label = 'Loading' }) {
  return (
    <View style={styles.container}>
      <ActivityIndicator size={32} aria-label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
});
