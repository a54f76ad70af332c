import { useController } from 'react-hook-form';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Chip from '../common/Chip';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import TargetInputs from './TargetInputs';

export default function SetTargetCard({ control, index, fields, canRemove, onRemove, onSubmit }) {
  const setLabel = `Set ${index + 1}`;
  const { value: toFailure, onChange: setToFailure } = useController({
    control,
    name: `targets.${index}.toFailure`,
  }).field;
  return (
    <Card>
      <Row justify="space-between" wrap>
        <AppText variant="strong">{setLabel}</AppText>
        <Row gap="xs">
          <Chip
            role="checkbox"
            label="To failure"
            aria-label={`${setLabel}, To failure`}
            isSelected={toFailure}
            onPress={() => setToFailure(!toFailure)}
          />
          <IconButton
            icon="trash-outline"
            label={`Remove set ${index + 1}`}
            variant="plain"
            tone="secondary"
            disabled={!canRemove}
            onPress={onRemove}
          />
        </Row>
      </Row>
      <Row align="flex-start" wrap>
        <TargetInputs
          control={control}
          index={index}
          fields={fields}
          setLabel={setLabel}
          onSubmit={onSubmit}
        />
      </Row>
    </Card>
  );
}
