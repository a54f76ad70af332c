import { getDeloadSlot } from '@chalkpost/domain/deload';
import { findDay } from '@chalkpost/domain/programs';
import { getDisplayUnit } from '@chalkpost/domain/units';
import { Fragment } from 'react';
import { Divider } from 'react-native-paper';
import SlotSummary from '../program/SlotSummary';
import DeloadNotice from './DeloadNotice';
import NoteText from './NoteText';

/** The notes and exercises of one day of `assignment`, with any deload applied. */
export default function DayPreview({ assignment, dayId, preferredUnit }) {
  const { week, day } = findDay(assignment, dayId);

  function applyDeload(slot) {
    const unit = getDisplayUnit(preferredUnit, slot.loadUnit);
    return getDeloadSlot(slot, { week, weeks: assignment.weeks, unit });
  }

  return (
    <>
      {week.isDeload && <DeloadNotice deloadFactor={week.deloadFactor} />}
      <NoteText text={day.notes} />
      {day.slots.map((slot) => (
        <Fragment key={slot.id}>
          <Divider />
          <SlotSummary
            slot={week.isDeload ? applyDeload(slot) : slot}
            preferredUnit={preferredUnit}
          />
        </Fragment>
      ))}
    </>
  );
}
