import { useState } from 'react';
import PhotoGrid from '../../components/photos/PhotoGrid';
import PhotoThumbnail from './PhotoThumbnail';
import PhotoViewerSheet from './PhotoViewerSheet';

/** One check-in's photos. A tap opens one, with the optional `renderActions(photo)` below it. */
export default function CheckInPhotoGrid({ photos, timeZone, justify, renderActions }) {
  const [openPhotoId, setOpenPhotoId] = useState(null);
  const openPhoto = photos.find(({ id }) => id === openPhotoId);
  if (photos.length === 0) return null;
  return (
    <>
      <PhotoGrid justify={justify}>
        {photos.map((photo, index) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            label={`Photo ${index + 1}`}
            onPress={() => setOpenPhotoId(photo.id)}
          />
        ))}
      </PhotoGrid>
      {openPhoto && (
        <PhotoViewerSheet
          photos={[openPhoto]}
          timeZone={timeZone}
          footer={renderActions?.(openPhoto)}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </>
  );
}
