import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import Row from '../../../components/common/Row';
import { SIZES, SPACING } from '../../../constants/theme';
import LibrarySheet from './LibrarySheet';

/** The Program tab's footer. It repeats Chat, whose tab is off the screen on a phone. */
export default function ProgramActions({ linkId }) {
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);

  function openAssign(programId) {
    setIsChoosing(false);
    navigation.navigate('Assign', { programId, linkId });
  }

  return (
    <Row wrap>
      <IconButton
        icon="chatbubble-outline"
        label="Open chat"
        onPress={() => navigation.setParams({ tab: 'chat' })}
      />
      <Button
        label="From library"
        variant="tonal"
        isCompact
        onPress={() => setIsChoosing(true)}
        style={styles.button}
      />
      <Button
        label="New program"
        isCompact
        onPress={() => navigation.navigate('ImportForClient', { linkId })}
        style={styles.button}
      />
      {isChoosing && <LibrarySheet onChoose={openAssign} onClose={() => setIsChoosing(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: SIZES.button, paddingHorizontal: SPACING.sm },
});
