import { useState } from 'react';
import { Platform } from 'react-native';
import { SIZES } from '../../constants/theme';
import BottomSheet from './BottomSheet';
import Column from './Column';
import ListRow from './ListRow';

/** A menu. Each of `actions` holds ListRow props; falsy entries are skipped. */
export default function ActionSheet({ title, actions, onClose }) {
  const [chosenAction, setChosenAction] = useState(null);

  function runAction(action) {
    onClose();
    action.onPress();
  }

  // iOS cannot present a picker or another sheet until this one has been dismissed.
  const handleChoice = Platform.OS === 'ios' ? setChosenAction : runAction;

  return (
    <BottomSheet
      title={title}
      maxWidth={SIZES.form}
      onClose={onClose}
      visible={!chosenAction}
      onDismiss={() => chosenAction && runAction(chosenAction)}
    >
      <Column gap="xs">
        {actions.filter(Boolean).map(({ key, ...action }) => (
          <ListRow
            key={key ?? action.title}
            trailing={null}
            {...action}
            onPress={() => handleChoice(action)}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}
