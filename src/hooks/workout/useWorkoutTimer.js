import { createTimer, extendTimer } from '@chalkpost/domain/workout/timer';
import { useAnnouncer } from '../../context/ToastContext';
import { playCompletionHaptic } from '../../services/HapticsService';
import { scheduleTimerAlert } from '../../services/TimerAlertService';
import { useSetStoredState, useStoredState } from '../common/useStoredState';

const STORAGE_KEY = 'workoutTimer';

/** Controls the timer of the session `sessionId` without rendering when it changes. */
export function useTimerControls(sessionId) {
  const setStoredTimer = useSetStoredState(STORAGE_KEY);

  function setTimer(timer) {
    setStoredTimer(timer && { ...timer, sessionId });
    scheduleTimerAlert(timer).catch((error) =>
      console.warn('Scheduling the timer alert failed', error),
    );
  }

  return {
    setTimer,
    stopTimer: () => setTimer(null),

    /** A timer that would already have ended only stops the previous one. */
    startTimer(seconds, { hold = null, startedAt = Date.now() } = {}) {
      const timer = createTimer(seconds, startedAt, hold);
      setTimer(timer.endsAt > Date.now() ? timer : null);
    },
  };
}

/** The one rest or hold timer of the session `sessionId`, which is kept on the device. */
export function useWorkoutTimer(sessionId) {
  const announce = useAnnouncer();
  const { setTimer, startTimer, stopTimer } = useTimerControls(sessionId);
  const [storedTimer, setStoredTimer] = useStoredState(STORAGE_KEY);
  const timer = storedTimer?.sessionId === sessionId ? storedTimer : null;

  return {
    timer,
    startTimer,
    stopTimer,
    addSeconds: (seconds) => setTimer(extendTimer(timer, seconds)),

    completeTimer() {
      setStoredTimer(null);
      playCompletionHaptic();
      announce(timer.hold ? 'Time is up' : 'Rest is over');
    },
  };
}
