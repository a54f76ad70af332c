import PhotoTile from '../../components/photos/PhotoTile';
import { useOutbox } from '../../hooks/common/useOutbox';
import { useThumbnailUri } from '../../hooks/photos/usePhotoUri';

export default function PhotoThumbnail({ photo, ...tileProps }) {
  const outbox = useOutbox();
  const uri = useThumbnailUri(photo);
  return (
    <PhotoTile
      uri={uri}
      syncState={photo.syncState}
      onRetry={() => outbox.retry(photo.outboxKey)}
      {...tileProps}
    />
  );
}
