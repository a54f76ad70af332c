import { formatDate } from '@chalkpost/domain/dates';
import { formatModifiers, formatPrescription } from '@chalkpost/domain/format';
import { formatSetLogs } from '@chalkpost/domain/workout/totals';
import { memo } from 'react';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { attachUnits } from '../../utils/text';
import AppText from '../common/AppText';
import Column from '../common/Column';
import NoteText from './NoteText';

/** The trainer's target and notes for `slot`, and what the client did last time. */
function ExerciseBrief({ slot, setTargets, lastTime, unit }) {
  const prescription = formatPrescription({ setTargets }, unit).join(', then ');
  const modifiers = formatModifiers(slot).join(' · ');
  return (
    <Column gap="xs">
      <AppText variant="label" tone="primary">
        Target: {attachUnits(prescription)}
      </AppText>
      {modifiers ? <AppText variant="small">{modifiers}</AppText> : null}
      {lastTime && (
        <AppText variant="small" tone="secondary">
          Last time ({formatDate(lastTime.date, 'd MMM')}): {formatSetLogs(lastTime.sets, unit)}
        </AppText>
      )}
      <NoteText text={slot.notes} />
    </Column>
  );
}

export default memo(ExerciseBrief, isDeepEqual);
