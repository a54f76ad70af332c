import { DEFAULT_REST_SECONDS } from '@chalkpost/domain/workout/sequence';
import { memo } from 'react';
import Button from '../../../components/common/Button';
import TimerBar from '../../../components/workout/TimerBar';
import { MAX_BAR_FONT_SCALE } from '../../../constants/theme';
import { useWorkoutTimer } from '../../../hooks/workout/useWorkoutTimer';
import Countdown from './Countdown';

const EXTRA_REST_SECONDS = 15;
const BAR_BUTTON_PROPS = { isCompact: true, maxFontScale: MAX_BAR_FONT_SCALE };

/** `onHoldEnd(timer)` is called when the countdown of a timed set runs out. */
function WorkoutTimer({ sessionId, onHoldEnd }) {
  const { timer, startTimer, stopTimer, addSeconds, completeTimer } = useWorkoutTimer(sessionId);

  function handleEnd() {
    completeTimer();
    if (timer.hold) onHoldEnd(timer);
  }

  if (!timer) {
    return (
      <TimerBar label="Rest" seconds={0}>
        <Button
          label="Start rest"
          icon="timer-outline"
          variant="text"
          {...BAR_BUTTON_PROPS}
          onPress={() => startTimer(DEFAULT_REST_SECONDS)}
        />
      </TimerBar>
    );
  }
  return (
    <Countdown timer={timer} onEnd={handleEnd}>
      {!timer.hold && (
        <Button
          label={`+${EXTRA_REST_SECONDS} s`}
          variant="tonal"
          {...BAR_BUTTON_PROPS}
          onPress={() => addSeconds(EXTRA_REST_SECONDS)}
        />
      )}
      <Button
        label={timer.hold ? 'Cancel' : 'Skip'}
        aria-label={timer.hold ? 'Cancel countdown' : 'Skip rest'}
        variant="tonal"
        {...BAR_BUTTON_PROPS}
        onPress={stopTimer}
      />
    </Countdown>
  );
}

export default memo(WorkoutTimer);
