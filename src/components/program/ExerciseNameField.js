import { searchExercises } from '@chalkpost/domain/exercises';
import { getCatalogue } from '@chalkpost/domain/exercises/catalogue';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import Button from '../common/Button';
import Column from '../common/Column';
import FormField from '../common/FormField';
import Row from '../common/Row';

const SUGGESTION_COUNT = 6;

/** The `name` field, with completions. `onPick` receives the chosen catalogue entry. */
export default function ExerciseNameField({ control, onPick, ...fieldProps }) {
  const name = useWatch({ control, name: 'name' });
  const [confirmedName, setConfirmedName] = useState(name);
  const query = useDeferredValue(name === confirmedName ? '' : name);
  const suggestions = useMemo(() => searchExercises(query, SUGGESTION_COUNT), [query]);

  // Otherwise the first keystroke would wait for the index to be built.
  useEffect(() => {
    getCatalogue();
  }, []);

  function handlePick(entry) {
    setConfirmedName(entry.name);
    onPick(entry);
  }

  return (
    <Column>
      <FormField control={control} name="name" label="Name" autoCorrect={false} {...fieldProps} />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          <Row role="group" aria-label="Suggested exercises">
            {suggestions.map((entry) => (
              <Button
                key={entry.id}
                label={entry.name}
                variant="tonal"
                tone="text"
                isCompact
                onPress={() => handlePick(entry)}
              />
            ))}
          </Row>
        </ScrollView>
      )}
    </Column>
  );
}
