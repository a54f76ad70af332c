import { getFirstName } from '@chalkpost/domain/format';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import Screen from '../../../components/common/Screen';
import { useUserId } from '../../../hooks/auth/useAccount';
import { useDeviceTimeZone } from '../../../hooks/common/useDeviceTimeZone';
import { useOutboxItems } from '../../../hooks/common/useOutbox';
import { useClientLinkQuery } from '../../../hooks/links/useLinks';
import { useCheckInPhotos } from '../../../hooks/photos/usePhotoQueries';
import CheckInPhotoGrid from '../../photos/CheckInPhotoGrid';

function describeDelivery(item, trainerName) {
  if (item?.syncState === 'refused') {
    return {
      icon: 'alert-circle-outline',
      tone: 'danger',
      title: 'Check-in not sent',
      message: item.reason,
    };
  }
  if (item?.syncState === 'pending') {
    const message = `It goes to ${trainerName} as soon as there is a connection.`;
    return { icon: 'cloud-upload-outline', title: 'Check-in saved', message };
  }
  const message = `It's with ${trainerName} now. You can edit it until Sunday.`;
  return { icon: 'checkmark-done', tone: 'success', title: 'Check-in sent', message };
}

export default function CheckInConfirmation({ checkIn, onEdit, onDone }) {
  const link = useClientLinkQuery().data;
  const timeZone = useDeviceTimeZone();
  const photos = useCheckInPhotos(useUserId(), checkIn);
  const [item] = useOutboxItems(
    ({ kind, payload }) => kind === 'checkIn' && payload.id === checkIn.id,
  );

  const footer = (
    <>
      <Button label="Edit check-in" variant="text" onPress={onEdit} />
      <Button label="Done" onPress={onDone} />
    </>
  );

  return (
    <Screen title="Check-in" footer={footer}>
      <EmptyState
        {...describeDelivery(item, link ? getFirstName(link.trainerName) : 'your trainer')}
      />
      <CheckInPhotoGrid photos={photos} timeZone={timeZone} justify="center" />
    </Screen>
  );
}
