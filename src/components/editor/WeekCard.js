import { updateWeek } from '@chalkpost/domain/editing/weeks';
import { MAX_WEEK_COUNT } from '@chalkpost/domain/limits';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Column from '../common/Column';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import SectionTitle from '../common/SectionTitle';
import DeloadControl from '../program/DeloadControl';

export default function WeekCard({ program, week, weekIndex, onEdit, onOpen }) {
  const weekCount = program.weeks.length;
  return (
    <Card gap="xs">
      <Row gap="none" align="flex-start">
        <Column flex={1}>
          <SectionTitle title={weekCount === 1 ? 'Every week' : `Week ${weekIndex + 1}`}>
            <Button
              label="Repeat"
              variant="text"
              isCompact
              disabled={weekCount >= MAX_WEEK_COUNT}
              onPress={() => onOpen('repeatWeek')}
            />
          </SectionTitle>
        </Column>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for week ${weekIndex + 1}`}
          variant="plain"
          tone="secondary"
          onPress={() => onOpen('weekMenu')}
        />
      </Row>
      {week.notes ? (
        <AppText variant="small" tone="secondary">
          {week.notes}
        </AppText>
      ) : null}
      <DeloadControl
        week={week}
        onChange={(changes) => onEdit(updateWeek(program, week.id, changes))}
      />
    </Card>
  );
}
