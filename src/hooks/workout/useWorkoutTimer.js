import { createTimer, extendTimer } from '@chalkpost/domain/workout/timer';
import { useAnnouncer } from '../../context/ToastContext';
import { playCompletionHaptic } from '../../services/HapticsService';
import { scheduleTimerAlert } from '../../services/TimerAlertService';
import { useStoredState } from '../common/useStoredState';

/** The one rest or hold timer of the session `sessionId`, which is kept on the device. */
export function useWorkoutTimer(sessionId) {
  const announce = useAnnouncer();
  const [storedTimer, setStoredTimer] = useStoredState('workoutTimer');
  const timer = storedTimer?.sessionId === sessionId ? storedTimer : null;

  function setTimer(nextTimer) {
    setStoredTimer(nextTimer && { ...nextTimer, sessionId });
    scheduleTimerAlert(nextTimer).catch((error) =>
      console.warn('Scheduling the timer alert failed', error),
    );
  }

  return {
    timer,
    stopTimer: () => setTimer(null),
    addSeconds: (seconds) => setTimer(extendTimer(timer, seconds)),

    /** A timer that would already have ended only stops the previous one. */
    startTimer(seconds, { hold = null, startedAt = Date.now() } = {}) {
      const nextTimer = createTimer(seconds, startedAt, hold);
      setTimer(nextTimer.endsAt > Date.now() ? nextTimer : null);
    },

    completeTimer() {
      setStoredTimer(null);
      playCompletionHaptic();
      announce(timer.hold ? 'Time is up' : 'Rest is over');
    },
  };
}
