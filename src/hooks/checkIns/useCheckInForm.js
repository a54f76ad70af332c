import { formatDate } from '@chalkpost/domain/dates';
import { MAX_CHECK_IN_PHOTOS } from '@chalkpost/domain/limits';
import { RefusalError } from '@chalkpost/domain/refusal';
import { createCheckInFormSchema } from '@chalkpost/domain/schemas/tracking';
import { buildCheckIn, getInitialDraft } from '@chalkpost/domain/tracking/checkIns';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '../auth/useAccount';
import { useDefaultUnit } from '../auth/useProfile';
import { useOutbox } from '../common/useOutbox';
import { useStoredState } from '../common/useStoredState';
import { useCheckInPhotos } from '../photos/usePhotoQueries';
import { useDraftPhotos } from './useDraftPhotos';

function assertSendable({ answers, weightKg, photoIds }) {
  if (weightKg === null && photoIds.length === 0 && !answers.some(Boolean)) {
    throw new RefusalError('empty-check-in', 'Add an answer, your bodyweight or a photo first');
  }
  // Another device may have added photos to this week's check-in since the draft's were chosen.
  if (photoIds.length > MAX_CHECK_IN_PHOTOS) {
    throw new RefusalError(
      'too-many-photos',
      `A check-in holds up to ${MAX_CHECK_IN_PHOTOS} photos`,
    );
  }
}

function describeCheckIn({ weekStart, answers }) {
  return [`Check-in, week of ${formatDate(weekStart, 'd MMM')}`, ...answers.filter(Boolean)].join(
    '\n',
  );
}

/** The form for `week`, from useCheckInWeek. Each change is stored as a draft on the device. */
export function useCheckInForm(week, onSubmitted) {
  const { id: userId, linkId } = useAccount();
  const outbox = useOutbox();
  const defaultUnit = useDefaultUnit();
  const [storedDraft, setStoredDraft] = useStoredState(`checkInDraft:${linkId}`);
  const [initialDraft] = useState(() =>
    getInitialDraft({ ...week, storedDraft, unit: defaultUnit }),
  );
  const { weekStart, questions, unit, answers, weightText } = initialDraft;
  const { control, handleSubmit, subscribe } = useForm({
    resolver: standardSchemaResolver(createCheckInFormSchema(unit)),
    defaultValues: { answers, weightText },
  });

  const draftPhotos = useDraftPhotos();
  const submittedPhotos = useCheckInPhotos(userId, week.checkIn);
  const photos = [
    ...submittedPhotos.filter(({ id }) => !draftPhotos.photos.some((photo) => photo.id === id)),
    ...draftPhotos.photos,
  ];

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // react-hook-form mutates its `answers` array in place, and the store freezes what it holds.
        callback: ({ values }) =>
          setStoredDraft({ ...initialDraft, ...values, answers: [...values.answers] }),
      }),
    [subscribe, setStoredDraft, initialDraft],
  );

  const submission = useMutation({
    async mutationFn(values) {
      const fields = {
        ...values,
        linkId,
        weekStart,
        questions,
        photoIds: photos.map(({ id }) => id),
      };
      assertSendable(fields);
      const checkIn = buildCheckIn({ ...fields, previous: week.checkIn, now: Date.now() });
      await outbox.enqueue({
        kind: 'checkIn',
        id: checkIn.id,
        payload: checkIn,
        label: describeCheckIn(checkIn),
      });
      await draftPhotos.enqueueUploads(Date.now());
      await setStoredDraft(null);
      return checkIn;
    },
    onSuccess: (checkIn) => onSubmitted(checkIn),
  });

  const submitForm = handleSubmit((values) => submission.mutate(values));
  return { control, questions, unit, photos, draftPhotos, submission, submitForm };
}
