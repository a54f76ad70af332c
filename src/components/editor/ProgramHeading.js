import { formatProgramSize, summarizeProgram } from '@chalkpost/domain/editing/library';
import AppText from '../common/AppText';
import Column from '../common/Column';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

export default function ProgramHeading({ program, onPressEdit }) {
  return (
    <Row>
      <Column gap="xs" flex={1}>
        <AppText variant="title" role="heading" aria-level={2}>
          {program.title}
        </AppText>
        <AppText variant="small" tone="secondary">
          {formatProgramSize(summarizeProgram(program))}
        </AppText>
        {program.notes ? (
          <AppText variant="small" tone="secondary" numberOfLines={3}>
            {program.notes}
          </AppText>
        ) : null}
      </Column>
      <IconButton icon="create-outline" label="Edit title and notes" onPress={onPressEdit} />
    </Row>
  );
}
