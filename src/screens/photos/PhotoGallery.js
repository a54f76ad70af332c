import { formatDate } from '@chalkpost/domain/dates';
import { groupPhotosByDate } from '@chalkpost/domain/tracking/photos';
import { useState } from 'react';
import { FlatList } from 'react-native';
import Column from '../../components/common/Column';
import PagingFooter from '../../components/common/PagingFooter';
import QueryBoundary from '../../components/common/QueryBoundary';
import { getContentStyle } from '../../components/common/Screen';
import SectionTitle from '../../components/common/SectionTitle';
import CompareBar from '../../components/photos/CompareBar';
import PhotoGrid from '../../components/photos/PhotoGrid';
import { useUserId } from '../../hooks/auth/useAccount';
import { usePhotoPages } from '../../hooks/photos/usePhotoQueries';
import DeletePhotoButton from './DeletePhotoButton';
import PhotoThumbnail from './PhotoThumbnail';
import PhotoViewerSheet from './PhotoViewerSheet';

/** A client's photos by date. The client passes a null `linkId`, and can delete them. */
export default function PhotoGallery({ clientId, linkId, timeZone, emptyState }) {
  const isOwner = useUserId() === clientId;
  const { photos, firstPageQuery, olderPagesQuery } = usePhotoPages(clientId, linkId);
  const [isComparing, setIsComparing] = useState(false);
  const [selectedIds, setSelectedIds] = useState([]);
  const selectedPhotos = photos.filter(({ id }) => selectedIds.includes(id));

  function togglePhoto(photoId) {
    setSelectedIds((ids) =>
      ids.includes(photoId) ? ids.filter((id) => id !== photoId) : [...ids, photoId],
    );
  }

  function clearSelection() {
    setSelectedIds([]);
    setIsComparing(false);
  }

  function renderDay({ item: day }) {
    const dateText = formatDate(day.date, 'd MMMM yyyy');
    return (
      <Column>
        <SectionTitle title={dateText} />
        <PhotoGrid>
          {day.photos.map((photo, index) => (
            <PhotoThumbnail
              key={photo.id}
              photo={photo}
              label={`Photo ${index + 1}, ${dateText}`}
              isSelected={isComparing ? selectedIds.includes(photo.id) : undefined}
              onPress={() => togglePhoto(photo.id)}
            />
          ))}
        </PhotoGrid>
      </Column>
    );
  }

  if (photos.length === 0) {
    return <QueryBoundary queries={[firstPageQuery]}>{() => emptyState}</QueryBoundary>;
  }

  // Queued photos are listed even if the stored ones have not loaded.
  const listFooter = (
    <QueryBoundary queries={[firstPageQuery]}>
      {() => <PagingFooter query={olderPagesQuery} pluralNoun="photos" />}
    </QueryBoundary>
  );

  return (
    <>
      <FlatList
        data={groupPhotosByDate(photos, timeZone)}
        keyExtractor={({ date }) => date}
        renderItem={renderDay}
        windowSize={5}
        contentContainerStyle={getContentStyle()}
        ListFooterComponent={listFooter}
      />
      {photos.length > 1 && (
        <CompareBar
          isComparing={isComparing}
          selectedCount={selectedPhotos.length}
          onStart={() => setIsComparing(true)}
          onCancel={clearSelection}
        />
      )}
      {selectedPhotos.length === (isComparing ? 2 : 1) && (
        <PhotoViewerSheet
          photos={selectedPhotos}
          timeZone={timeZone}
          footer={isOwner && !isComparing && <DeletePhotoButton photoId={selectedPhotos[0].id} />}
          onClose={clearSelection}
        />
      )}
    </>
  );
}
