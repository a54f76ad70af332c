import { buildExercisePlans } from '@chalkpost/domain/workout/exercisePlans';
import { formatVolume } from '@chalkpost/domain/workout/metrics';
import { getSessionUnit } from '@chalkpost/domain/workout/sessionUnits';
import { getSessionTotals } from '@chalkpost/domain/workout/totals';
import { useState } from 'react';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import SectionTitle from '../../../components/common/SectionTitle';
import StatTiles from '../../../components/common/StatTiles';
import CommentSheet from '../../../components/workout/CommentSheet';
import CommentText from '../../../components/workout/CommentText';
import ExerciseLog from '../../../components/workout/ExerciseLog';
import NoteText from '../../../components/workout/NoteText';
import SetEditorSheet from '../../../components/workout/SetEditorSheet';
import { useSessionCorrections } from '../../../hooks/workout/useSessionCorrections';
import { useSheetSubmission } from '../../../hooks/workout/useSheetSubmission';
import { useUnits } from '../../../hooks/workout/useUnits';
import SessionRecords from './SessionRecords';

/** A session's totals, records, comment and sets. The client can correct the last two. */
export default function SessionReport({ session }) {
  const units = useUnits();
  const [sheet, setSheet] = useState(null);
  const { submit, sheetProps } = useSheetSubmission(() => setSheet(null));
  const { saveComment, saveSet } = useSessionCorrections(session);

  const plans = buildExercisePlans({ session, units });
  const unit = getSessionUnit(session, units);
  const { setCount, volumeKg, minutes } = getSessionTotals(session);
  const stats = [
    { value: formatVolume(volumeKg, unit), label: `Volume (${unit})`, icon: 'barbell' },
    { value: minutes ? `${minutes} min` : '–', label: 'Time', icon: 'time', tone: 'info' },
    { value: setCount, label: 'Sets', icon: 'checkmark-done', tone: 'success' },
  ];

  function renderSetEditor({ plan, setIndex }) {
    const row = plan.rows[setIndex];
    const removeSet = () =>
      submit(() => saveSet(plan, { setIndex, values: row.values, isRemoved: true }));
    return (
      <SetEditorSheet
        plan={plan}
        setIndex={setIndex}
        onSubmit={(values) => submit(() => saveSet(plan, { setIndex, values }))}
        onRemove={row.isLogged ? removeSet : null}
        {...sheetProps}
      />
    );
  }

  return (
    <>
      <StatTiles stats={stats} />
      {session.completedAt !== null && <SessionRecords session={session} />}
      <NoteText text={session.notes} />
      <CommentText comment={session.comment} />
      <Button
        label={session.comment ? 'Edit comment' : 'Comment for your trainer'}
        icon="chatbubble-outline"
        variant="tonal"
        onPress={() => setSheet({ name: 'comment' })}
      />
      {plans.length > 0 && (
        <SectionTitle title="Your sets">
          <AppText variant="small" tone="secondary">
            Tap one to correct it
          </AppText>
        </SectionTitle>
      )}
      {plans.map((plan) => (
        <Card key={plan.slotId}>
          <ExerciseLog
            plan={plan}
            onEditSet={(setIndex) => setSheet({ name: 'set', plan, setIndex })}
          />
        </Card>
      ))}
      {sheet?.name === 'set' && renderSetEditor(sheet)}
      {sheet?.name === 'comment' && (
        <CommentSheet
          title="How did it go?"
          comment={session.comment}
          onSubmit={(comment) => submit(() => saveComment(comment))}
          {...sheetProps}
        />
      )}
    </>
  );
}
