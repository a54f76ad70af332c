import { formatProgramSize, summarizeProgram } from '@chalkpost/domain/editing/library';
import { formatCount } from '@chalkpost/domain/format';
import { listSlots } from '@chalkpost/domain/programs';
import { attachUnits } from '../../utils/text';
import AppText from '../common/AppText';
import Column from '../common/Column';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

export default function ProgramHeading({ program, notes, onPressEdit }) {
  const exerciseText = formatCount(listSlots(program).length, 'exercise');
  return (
    <Row>
      <Column gap="xs" flex={1}>
        <AppText variant="title" role="heading" aria-level={2}>
          {program.title}
        </AppText>
        <AppText variant="small" tone="secondary">
          {attachUnits(`${formatProgramSize(summarizeProgram(program))} · ${exerciseText}`)}
        </AppText>
        {notes ? (
          <AppText variant="small" tone="secondary" numberOfLines={3}>
            {notes}
          </AppText>
        ) : null}
      </Column>
      <IconButton icon="create-outline" label="Edit title and notes" onPress={onPressEdit} />
    </Row>
  );
}
