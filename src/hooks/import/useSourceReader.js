import { MAX_PHOTO_BYTES, MAX_PHOTO_SIDE_PX } from '@chalkpost/domain/limits';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncer } from '../../context/ToastContext';
import { pickDocument } from '../../services/DocumentService';
import { compressImage, pickImages } from '../../services/ImageService';

export const MAX_PAGE_COUNT = 10;
const PHOTO_LIMITS = { maxSidePx: MAX_PHOTO_SIDE_PX, maxBytes: MAX_PHOTO_BYTES };

async function pickPhotoSources(api, imageSource) {
  const images = await pickImages({ source: imageSource, limit: MAX_PAGE_COUNT });
  return images.map((image, index) => ({
    kind: 'photo',
    name: images.length > 1 ? `photo ${index + 1} of ${images.length}` : 'your photo',
    async readText() {
      const { base64 } = await compressImage(image, PHOTO_LIMITS);
      return api.call('readPhoto', { base64 });
    },
  }));
}

async function pickFileSources(api) {
  const file = await pickDocument();
  if (!file) return [];
  return [{ kind: 'file', name: file.fileName, readText: () => api.call('extractFile', file) }];
}

/**
 * Reads chosen photos or a file in turn, passing each result to `onReading(reading, sourceKind)`.
 * `sourceName` names the one in progress. A failure stops the run and keeps the unread sources, so
 * that `retryReading` and `skipSource` continue in page order.
 */
export function useSourceReader(onReading) {
  const { api } = useServices();
  const announce = useAnnouncer();
  const [sourceName, setSourceName] = useState(null);
  const [failure, setFailure] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** A callable cannot be aborted, so its late result is discarded. */
  function cancelReading() {
    controllerRef.current?.abort();
    setSourceName(null);
    setFailure(null);
  }

  async function readSources(sources) {
    cancelReading();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    for (const [index, source] of sources.entries()) {
      setSourceName(source.name);
      try {
        const reading = await source.readText();
        if (!signal.aborted) await onReading(reading, source.kind);
        if (signal.aborted) return;
        announce(`Added the text of ${source.name}`);
      } catch (error) {
        if (signal.aborted) return;
        setFailure({ error, unreadSources: sources.slice(index) });
        break;
      }
    }
    setSourceName(null);
  }

  function readPickedSources(sourcesPromise) {
    return sourcesPromise.then(readSources, (error) => setFailure({ error, unreadSources: [] }));
  }

  return {
    sourceName,
    failure,
    cancelReading,
    readPhotos: (imageSource) => readPickedSources(pickPhotoSources(api, imageSource)),
    readFile: () => readPickedSources(pickFileSources(api)),
    retryReading: () => readSources(failure.unreadSources),
    skipSource: () => readSources(failure.unreadSources.slice(1)),
  };
}
