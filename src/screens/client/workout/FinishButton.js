import { formatCount } from '@chalkpost/domain/format';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../../components/common/Button';
import ConfirmDialog from '../../../components/common/ConfirmDialog';

/** Finishes `workout`, after a question if sets remain. An untouched one is discarded instead. */
export default function FinishButton({ workout, remainingSetCount, onError }) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isComplete = remainingSetCount === 0;

  function finishWorkout() {
    setIsConfirming(false);
    workout.finishWorkout().catch(onError);
  }

  function discardWorkout() {
    navigation.goBack();
    workout.discardWorkout();
  }

  const dialogProps = workout.isUnchanged
    ? {
        title: 'Nothing logged yet',
        message: 'Tick a set to log it. If you discard this workout, you can start it again later.',
        confirmLabel: 'Discard workout',
        onConfirm: discardWorkout,
      }
    : {
        title: `Finish with ${formatCount(remainingSetCount, 'set')} left?`,
        message: 'Only the sets that you ticked are logged.',
        confirmLabel: 'Finish anyway',
        onConfirm: finishWorkout,
      };

  return (
    <>
      <Button
        label="Finish"
        variant={isComplete ? 'filled' : 'tonal'}
        onPress={isComplete ? finishWorkout : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          cancelLabel="Keep training"
          onCancel={() => setIsConfirming(false)}
          {...dialogProps}
        />
      )}
    </>
  );
}
