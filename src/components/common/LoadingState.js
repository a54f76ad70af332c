import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import Spinner from './Spinner';

export default function LoadingState() {
  return (
    <View style={styles.container}>
      <Spinner label="Loading" size={32} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
});
