import { StyleSheet, Text, View } from 'react-native';

// react-native-web does not implement announceForAccessibility.
export default function LiveAnnouncement({ announcement }) {
  return (
    <View aria-live="polite" style={styles.hidden}>
      <Text key={announcement.id}>{announcement.text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
