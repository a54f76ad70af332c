import {
  createExerciseChange,
  createFinishChange,
  createSwapChange,
} from '@chalkpost/domain/workout/changes';
import {
  getAddedSetDrafts,
  getEditDrafts,
  getTargetDrafts,
} from '@chalkpost/domain/workout/drafts';
import { getRestSeconds } from '@chalkpost/domain/workout/sequence';
import { playCompletionHaptic, playTickHaptic } from '../../services/HapticsService';
import { runAfterNextPaint } from '../../store/deferNotification';
import { useStoredState } from '../common/useStoredState';
import { useExercisePlans } from './useExercisePlans';
import { useSessionWriter } from './useLocalSessions';
import { useSessionCorrections } from './useSessionCorrections';
import { useTimerControls } from './useWorkoutTimer';

const NO_DRAFTS = {};

/** The exercise plans of the open `session` and its edits. An edit rejects if storage is full. */
export function useWorkout(session) {
  const [drafts, setDrafts] = useStoredState(`workoutDrafts:${session.id}`, NO_DRAFTS);
  const { saveChange, unchangedSessionId, discardUnchangedSession } = useSessionWriter();
  const { saveSet } = useSessionCorrections(session);
  const { startTimer, stopTimer } = useTimerControls(session.id);
  const plans = useExercisePlans(session, drafts);

  const mergeDrafts = ({ slotId }, nextDrafts) =>
    setDrafts((current) => ({ ...current, [slotId]: { ...current[slotId], ...nextDrafts } }));
  const updateExercise = ({ slotId }, fields) =>
    saveChange(createExerciseChange(session, slotId, fields, Date.now()));

  function clearLocalState() {
    stopTimer();
    setDrafts(null);
  }

  return {
    plans,
    isUnchanged: unchangedSessionId === session.id,
    updateExercise,
    applyTarget: (plan) => mergeDrafts(plan, getTargetDrafts(plan)),

    startHold({ slotId, rows }, setIndex) {
      startTimer(rows[setIndex].values.seconds, { hold: { slotId, setIndex } });
    },

    /** `values` replace the row's. `endedAt` is when the rest starts, if that was before now. */
    async logSet(plan, setIndex, { values, endedAt = Date.now() } = {}) {
      await saveSet(plan, { setIndex, values: values ?? plan.rows[setIndex].values });
      if (values) mergeDrafts(plan, getEditDrafts(plan, setIndex, values));
      runAfterNextPaint(() => {
        playTickHaptic();
        startTimer(getRestSeconds(plans, plan, setIndex), { startedAt: endedAt });
      });
    },

    async unlogSet(plan, setIndex) {
      const { values } = plan.rows[setIndex];
      mergeDrafts(plan, getEditDrafts(plan, setIndex, values));
      await saveSet(plan, { setIndex, values, isRemoved: true });
    },

    async editSet(plan, setIndex, values) {
      if (plan.rows[setIndex].isLogged) await saveSet(plan, { setIndex, values });
      mergeDrafts(plan, getEditDrafts(plan, setIndex, values));
    },

    async addSet(plan) {
      mergeDrafts(plan, getAddedSetDrafts(plan));
      await updateExercise(plan, { setCount: plan.rows.length + 1 });
    },

    async swapExercise(plan, name) {
      await saveChange(createSwapChange(session, plan.slotId, name, Date.now()));
      setDrafts((current) => ({ ...current, [plan.slotId]: null }));
    },

    async finishWorkout() {
      await saveChange(createFinishChange(session, Date.now()));
      playCompletionHaptic();
      clearLocalState();
    },

    discardWorkout() {
      discardUnchangedSession();
      clearLocalState();
    },
  };
}
