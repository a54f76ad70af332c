import { WEEKDAY_NAMES } from '@chalkpost/domain/dates';
import { moveDay } from '@chalkpost/domain/editing/days';
import { findIndexById } from '@chalkpost/domain/editing/lists';
import { moveSlot } from '@chalkpost/domain/editing/slots';
import { findDay } from '@chalkpost/domain/programs';
import { StyleSheet } from 'react-native';
import { ROW_HIGHLIGHT, SIZES, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Row from '../common/Row';
import Tag from '../common/Tag';
import Touchable from '../common/Touchable';
import DeloadPreview from './DeloadPreview';
import ItemControls from './ItemControls';
import SlotRow from './SlotRow';

function describePosition({ id, name }, siblings) {
  return `${name} is now ${findIndexById(siblings, id) + 1} of ${siblings.length}`;
}

export default function DayCard({
  day,
  week,
  program,
  preferredUnit,
  isReordering,
  onEdit,
  onOpen,
}) {
  const weekdayName = day.weekday ? WEEKDAY_NAMES[day.weekday - 1] : 'Any day';

  function handleMoveDay(offset) {
    const nextProgram = moveDay(program, day.id, offset);
    onEdit(nextProgram, describePosition(day, findDay(nextProgram, day.id).week.days));
  }

  function handleMoveSlot(slot, offset) {
    const nextProgram = moveSlot(program, slot.id, offset);
    onEdit(nextProgram, describePosition(slot, findDay(nextProgram, day.id).day.slots));
  }

  function renderSlot(slot, index) {
    const controls = (
      <ItemControls
        name={slot.name}
        index={index}
        count={day.slots.length}
        isReordering={isReordering}
        onMove={(offset) => handleMoveSlot(slot, offset)}
        onOpenMenu={() => onOpen('slotMenu', { day, slot })}
      />
    );
    return (
      <SlotRow
        key={slot.id}
        slot={slot}
        preferredUnit={preferredUnit}
        controls={controls}
        onPress={() => onOpen('slot', { day, slot })}
      >
        {week.isDeload && (
          <DeloadPreview
            slot={slot}
            week={week}
            weeks={program.weeks}
            preferredUnit={preferredUnit}
          />
        )}
      </SlotRow>
    );
  }

  return (
    <Card role="group" aria-label={day.name} style={!day.isRest && styles.workoutCard}>
      <Row align="flex-start">
        <Touchable
          accessibilityHint="Edits the name, weekday and notes of this day"
          onPress={() => onOpen('day', { day })}
          style={styles.header}
        >
          <Row wrap>
            <AppText variant="heading">{day.name}</AppText>
            {!day.name.includes(weekdayName) && <Tag label={weekdayName} tone="secondary" />}
            {day.isRest && <Tag label="Rest day" icon="moon" tone="secondary" />}
          </Row>
          {day.notes ? (
            <AppText variant="small" tone="secondary">
              {day.notes}
            </AppText>
          ) : null}
        </Touchable>
        <ItemControls
          name={day.name}
          index={week.days.indexOf(day)}
          count={week.days.length}
          isReordering={isReordering}
          onMove={handleMoveDay}
          onOpenMenu={() => onOpen('dayMenu', { day })}
        />
      </Row>
      {day.slots.map(renderSlot)}
      {!day.isRest && !isReordering && (
        <Button
          label="Add exercise"
          aria-label={`Add exercise to ${day.name}`}
          icon="add"
          variant="tonal"
          isCompact
          onPress={() => onOpen('slot', { day })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  workoutCard: { flexGrow: 1 },
  header: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    ...ROW_HIGHLIGHT,
  },
});
