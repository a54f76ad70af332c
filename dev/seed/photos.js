import sharp from 'sharp';
import { toJpegUri } from '../../src/utils/photos.js';
import { createSeedId } from './accounts.js';
import { seedDocuments } from './documents.js';
import { drawFigure, FIGURE_SIZE } from './drawFigure.js';

const THUMBNAIL_HEIGHT_PX = 360;

/** Resolves to `{ bytes, thumbnail }`. `figure` holds the options of drawFigure. */
export async function renderPhoto(figure = {}) {
  const bytes = await sharp(Buffer.from(drawFigure(figure)))
    .jpeg()
    .toBuffer();
  const thumbnailBytes = await sharp(bytes).resize({ height: THUMBNAIL_HEIGHT_PX }).toBuffer();
  return { bytes, thumbnail: toJpegUri(thumbnailBytes.toString('base64')) };
}

/** Seeds a result of renderPhoto, which may be reused. Resolves to the photo's id. */
export async function seedPhoto({ id: ownerId, linkId }, { bytes, thumbnail }, takenAt) {
  const id = createSeedId();
  const storagePath = `users/${ownerId}/media/${id}`;
  const photo = { linkId, ownerId, storagePath, takenAt, context: 'checkin', thumbnail };
  await seedDocuments([
    [storagePath, { linkId, bytes }],
    [`users/${ownerId}/photos/${id}`, { ...photo, ...FIGURE_SIZE }],
  ]);
  return id;
}
