import { getFirstName } from '@chalkpost/domain/format';
import { MAX_CHECK_IN_PHOTOS } from '@chalkpost/domain/limits';
import { useNavigation } from '@react-navigation/native';
import EmptyState from '../../../components/common/EmptyState';
import PhotoGallery from '../../photos/PhotoGallery';

export default function PhotosTab({ link }) {
  const navigation = useNavigation();
  const emptyState = (
    <EmptyState
      icon="images-outline"
      title="No photos yet"
      message={`${getFirstName(link.clientName)} can add up to ${MAX_CHECK_IN_PHOTOS} photos to each weekly check-in.`}
      action={{
        label: 'Set up check-in',
        variant: 'tonal',
        onPress: () => navigation.navigate('HabitSetup', { linkId: link.id }),
      }}
    />
  );
  return (
    <PhotoGallery
      clientId={link.clientId}
      linkId={link.id}
      timeZone={link.summary.timeZone}
      emptyState={emptyState}
    />
  );
}
