import CommentSheet from '../../../components/workout/CommentSheet';
import ExerciseMenu from '../../../components/workout/ExerciseMenu';
import PlatesSheet from '../../../components/workout/PlatesSheet';
import SetEditorSheet from '../../../components/workout/SetEditorSheet';
import SwapSheet from '../../../components/workout/SwapSheet';
import { useStoredState } from '../../../hooks/common/useStoredState';
import { useSheetSubmission } from '../../../hooks/workout/useSheetSubmission';

/** The open `sheet`, which is `{ name, slotId, setIndex }`. `workout` is that of useWorkout. */
export default function WorkoutSheets({ sheet, workout, onChange, onError }) {
  const { slotId, setIndex } = sheet;
  const plan = workout.plans.find((candidate) => candidate.slotId === slotId);
  const [bar, setBar] = useStoredState('barbell');
  const closeSheet = () => onChange(null);
  const { submit, sheetProps } = useSheetSubmission(closeSheet);

  if (sheet.name === 'set') {
    const { isLogged } = plan.rows[setIndex];
    const editSet = (values) => submit(() => workout.editSet(plan, setIndex, values));
    const logSet = (values) => submit(() => workout.logSet(plan, setIndex, { values }));
    return (
      <SetEditorSheet
        plan={plan}
        setIndex={setIndex}
        onSubmit={isLogged ? editSet : logSet}
        onSaveDraft={isLogged ? null : editSet}
        {...sheetProps}
      />
    );
  }
  if (sheet.name === 'comment') {
    const saveComment = (comment) => submit(() => workout.updateExercise(plan, { comment }));
    return (
      <CommentSheet
        title={plan.name}
        comment={plan.comment}
        onSubmit={saveComment}
        {...sheetProps}
      />
    );
  }
  if (sheet.name === 'swap') {
    const swapExercise = (name) => submit(() => workout.swapExercise(plan, name));
    return <SwapSheet plan={plan} onSubmit={swapExercise} {...sheetProps} />;
  }
  if (sheet.name === 'plates') {
    return <PlatesSheet plan={plan} bar={bar} onChangeBar={setBar} onClose={closeSheet} />;
  }
  return (
    <ExerciseMenu
      plan={plan}
      onComment={() => onChange({ name: 'comment', slotId })}
      onSwap={() => onChange({ name: 'swap', slotId })}
      onUpdate={(fields) => workout.updateExercise(plan, fields).catch(onError)}
      onClose={closeSheet}
    />
  );
}
