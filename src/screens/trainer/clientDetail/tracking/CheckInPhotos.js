import AppText from '../../../../components/common/AppText';
import { useCheckInPhotos } from '../../../../hooks/photos/usePhotoQueries';
import CheckInPhotoGrid from '../../../photos/CheckInPhotoGrid';

export default function CheckInPhotos({ link, checkIn }) {
  const photos = useCheckInPhotos(link.clientId, checkIn);
  if (checkIn.photoIds.length === 0) return <AppText tone="secondary">No photos</AppText>;
  if (photos.length === 0) return <AppText tone="secondary">Still uploading, or deleted</AppText>;
  return <CheckInPhotoGrid photos={photos} timeZone={link.summary.timeZone} />;
}
