import { suggestSwaps } from '@chalkpost/domain/exercises';
import { exerciseNameSchema } from '@chalkpost/domain/schemas/program';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import Column from '../common/Column';
import FormSheet from '../common/FormSheet';
import ListRow from '../common/ListRow';
import ExerciseNameField from '../program/ExerciseNameField';

const SUGGESTION_COUNT = 4;
const formSchema = z.object({ name: exerciseNameSchema });

/** `onSubmit` receives the name of the replacement. Other props go to FormSheet. */
export default function SwapSheet({ plan, onSubmit, ...sheetProps }) {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: '' },
    resolver: standardSchemaResolver(formSchema),
  });
  const suggestions = suggestSwaps(plan.target.name, { limit: SUGGESTION_COUNT }).filter(
    ({ id }) => id !== plan.key,
  );
  const submitName = ({ name }) => onSubmit(name);

  return (
    <FormSheet
      title={`Swap ${plan.name}`}
      submitLabel="Swap"
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(submitName)}
      {...sheetProps}
    >
      <ExerciseNameField control={control} label="Exercise to do instead" onPick={submitName} />
      <Column gap="none">
        {plan.swappedFrom && (
          <ListRow
            icon="arrow-undo-outline"
            title={`Back to ${plan.swappedFrom}`}
            onPress={() => submitName(plan.target)}
          />
        )}
        {suggestions.map((entry) => (
          <ListRow
            key={entry.id}
            icon="swap-horizontal"
            title={entry.name}
            onPress={() => submitName(entry)}
          />
        ))}
      </Column>
    </FormSheet>
  );
}
