import { StyleSheet } from 'react-native';
import { SIZES } from '../../constants/theme';
import { useAnnouncer } from '../../context/ToastContext';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

/** `mainAction` holds the props of a Button. */
export default function EditorToolbar({ history, isReordering, onToggleReordering, mainAction }) {
  const announce = useAnnouncer();

  function handleUndo() {
    history.undoEdit();
    announce('Change undone');
  }

  function handleRedo() {
    history.redoEdit();
    announce('Change redone');
  }

  return (
    <Row wrap>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        disabled={!history.canUndo}
        onPress={handleUndo}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        disabled={!history.canRedo}
        onPress={handleRedo}
      />
      <IconButton
        icon="swap-vertical"
        label="Reorder"
        role="switch"
        aria-checked={isReordering}
        variant={isReordering ? 'filled' : 'surface'}
        onPress={onToggleReordering}
      />
      <Button {...mainAction} style={styles.mainAction} />
    </Row>
  );
}

const styles = StyleSheet.create({
  mainAction: { flexGrow: 1, maxWidth: SIZES.wideButton, marginLeft: 'auto' },
});
