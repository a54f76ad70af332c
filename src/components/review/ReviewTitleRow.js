import { formatProgramSize } from '@chalkpost/domain/editing/library';
import { formatCount } from '@chalkpost/domain/format';
import { isWorkoutDay, listDays, listSlots } from '@chalkpost/domain/programs';
import AppText from '../common/AppText';
import Column from '../common/Column';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

export default function ReviewTitleRow({ program, onRename }) {
  const sizeText = formatProgramSize({
    weekCount: program.weeks.length,
    workoutCount: listDays(program).filter(isWorkoutDay).length,
  });
  return (
    <Row>
      <Column gap="xs" flex={1}>
        <AppText variant="title" role="heading" aria-level={2}>
          {program.title}
        </AppText>
        <AppText variant="small" tone="secondary">
          {sizeText} · {formatCount(listSlots(program).length, 'exercise')}
        </AppText>
      </Column>
      <IconButton icon="create-outline" label="Edit title and notes" onPress={onRename} />
    </Row>
  );
}
