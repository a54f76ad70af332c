import { useEffect, useEffectEvent } from 'react';
import TimerBar from '../../../components/workout/TimerBar';
import { useRemainingSeconds } from '../../../hooks/workout/useRemainingSeconds';

/** Counts `timer` down and calls `onEnd` once, also if it ended while the app was suspended. */
export default function Countdown({ timer, onEnd, children }) {
  const seconds = useRemainingSeconds(timer);
  const hasEnded = seconds === 0;
  const handleEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (hasEnded) handleEnd();
  }, [hasEnded]);

  return (
    <TimerBar
      label={timer.hold ? 'Go' : 'Rest'}
      seconds={seconds}
      fraction={seconds / timer.totalSeconds}
    >
      {children}
    </TimerBar>
  );
}
