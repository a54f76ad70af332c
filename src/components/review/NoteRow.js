import AppText from '../common/AppText';
import Icon from '../common/Icon';
import TouchableRow from './TouchableRow';

export default function NoteRow({ text, isOnSlot, onPress }) {
  return (
    <TouchableRow aria-label={`Note: ${text}`} onPress={onPress}>
      <Icon
        name={isOnSlot ? 'return-down-forward' : 'chatbox-ellipses-outline'}
        size={16}
        tone="secondary"
      />
      <AppText variant="small" tone="secondary">
        {text}
      </AppText>
    </TouchableRow>
  );
}
