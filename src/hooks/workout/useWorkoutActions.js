import { useToast } from '../../context/ToastContext';
import { describeError } from '../../utils/errors';
import { useOpenWebUrl } from '../common/useOpenWebUrl';
import { useStableHandlers } from './useStableHandlers';

/** The handlers of the exercise cards, by slot id. `workout` is that of useWorkout. */
export function useWorkoutActions(workout, openSheet) {
  const showToast = useToast();
  const openWebUrl = useOpenWebUrl();
  const getPlan = (slotId) => workout.plans.find((plan) => plan.slotId === slotId);

  function showError(error) {
    const { message, detail } = describeError(error);
    showToast(`${message}. ${detail}`);
  }

  return useStableHandlers({
    showError,
    editSet: (slotId, setIndex) => openSheet({ name: 'set', slotId, setIndex }),
    openMenu: (slotId) => openSheet({ name: 'menu', slotId }),
    openPlates: (slotId) => openSheet({ name: 'plates', slotId }),
    openDemo: (slotId) => openWebUrl(getPlan(slotId).target.demoUrl),
    applyTarget: (slotId) => workout.applyTarget(getPlan(slotId)),
    addSet: (slotId) => workout.addSet(getPlan(slotId)).catch(showError),
    startHold: (slotId, setIndex) => workout.startHold(getPlan(slotId), setIndex),

    /** Calls `onLogged` once a tick is stored on the device. */
    toggleSet(slotId, setIndex, onLogged) {
      const plan = getPlan(slotId);
      const { isLogged, target, values } = plan.rows[setIndex];
      const isResultUnknown = target.toFailure && values.reps === null && values.seconds === null;
      if (isLogged) workout.unlogSet(plan, setIndex).catch(showError);
      else if (isResultUnknown) openSheet({ name: 'set', slotId, setIndex });
      else workout.logSet(plan, setIndex).then(onLogged).catch(showError);
    },

    finishHold({ hold: { slotId, setIndex }, endsAt }) {
      const plan = getPlan(slotId);
      if (plan.target.perSide) showToast('Time is up. Tick the set once both sides are done.');
      else if (plan.rows[setIndex]?.isLogged === false && !plan.isSkipped) {
        workout.logSet(plan, setIndex, { endedAt: endsAt }).catch(showError);
      }
    },
  });
}
