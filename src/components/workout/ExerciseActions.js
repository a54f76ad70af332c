import { isBarbellLift } from '@chalkpost/domain/workout/plates';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import Button from '../common/Button';
import Row from '../common/Row';

function ExerciseActions({ slotId, name, canAddSet, hasDemo, actions }) {
  function renderAction(label, icon, action) {
    return (
      <Button
        label={label}
        aria-label={`${label}, ${name}`}
        icon={icon}
        variant="text"
        isCompact
        onPress={() => action(slotId)}
        style={styles.action}
      />
    );
  }

  return (
    <Row gap="none" justify="space-between" wrap>
      {canAddSet && renderAction('Add set', 'add', actions.addSet)}
      {isBarbellLift(name) && renderAction('Plates', 'barbell-outline', actions.openPlates)}
      {hasDemo && renderAction('Demo', 'play-circle-outline', actions.openDemo)}
    </Row>
  );
}

export default memo(ExerciseActions);

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACING.xs },
});
