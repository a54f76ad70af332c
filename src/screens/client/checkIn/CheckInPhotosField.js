import { MAX_CHECK_IN_PHOTOS } from '@chalkpost/domain/limits';
import { useState } from 'react';
import ActionSheet from '../../../components/common/ActionSheet';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Column from '../../../components/common/Column';
import ErrorNotice from '../../../components/common/ErrorNotice';
import { useDeviceTimeZone } from '../../../hooks/common/useDeviceTimeZone';
import CheckInPhotoGrid from '../../photos/CheckInPhotoGrid';
import DeletePhotoButton from '../../photos/DeletePhotoButton';

/** `photos` are all of the check-in's; `draftPhotos`, from useDraftPhotos, edits the unsent ones. */
export default function CheckInPhotosField({ photos, draftPhotos }) {
  const timeZone = useDeviceTimeZone();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const { addition, removePhoto } = draftPhotos;
  const freeSlotCount = MAX_CHECK_IN_PHOTOS - photos.length;

  const addFrom = (source) => addition.mutate({ source, limit: freeSlotCount });
  const sourceActions = [
    { title: 'Take a photo', icon: 'camera-outline', onPress: () => addFrom('camera') },
    { title: 'Choose from library', icon: 'images-outline', onPress: () => addFrom('library') },
  ];

  function renderActions({ id, syncState }) {
    if (syncState !== 'draft') return <DeletePhotoButton photoId={id} />;
    return (
      <Button label="Remove photo" variant="tonal" tone="danger" onPress={() => removePhoto(id)} />
    );
  }

  return (
    <Column>
      <AppText variant="label" tone="secondary">
        Photos ({photos.length} of {MAX_CHECK_IN_PHOTOS})
      </AppText>
      <CheckInPhotoGrid photos={photos} timeZone={timeZone} renderActions={renderActions} />
      <ErrorNotice error={addition.error} />
      {freeSlotCount > 0 && (
        <Button
          label="Add photo"
          icon="camera-outline"
          variant="tonal"
          isLoading={addition.isPending}
          onPress={() => setIsChoosingSource(true)}
        />
      )}
      <AppText variant="small" tone="secondary">
        {photos.length > 0 && 'Tap a photo to remove it. '}
        Only you and your trainer can see these, and they carry no location.
      </AppText>
      {isChoosingSource && (
        <ActionSheet
          title="Add photo"
          actions={sourceActions}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </Column>
  );
}
