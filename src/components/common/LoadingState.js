import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SPACING } from '../../constants/theme';

export default function LoadingState() {
  return (
    <View style={styles.container}>
      <ActivityIndicator size={32} aria-label="Loading" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
});
