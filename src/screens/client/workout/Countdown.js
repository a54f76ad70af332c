import { getRemainingSeconds } from '@chalkpost/domain/workout/timer';
import { useEffect, useEffectEvent } from 'react';
import TimerBar from '../../../components/workout/TimerBar';
import { useNow } from '../../../hooks/common/useNow';

const REFRESH_INTERVAL_MS = 500;

/** Counts `timer` down and calls `onEnd` once, also if it ended while the app was suspended. */
export default function Countdown({ timer, onEnd, children }) {
  const seconds = getRemainingSeconds(timer, useNow(REFRESH_INTERVAL_MS));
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
