import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

export default function NoteRow({ text, isOnSlot, onPress }) {
  return (
    <Touchable aria-label={`Note: ${text}`} onPress={onPress} style={styles.row}>
      <Icon
        name={isOnSlot ? 'return-down-forward' : 'chatbox-ellipses-outline'}
        size={16}
        tone="secondary"
      />
      <AppText variant="small" tone="secondary">
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
