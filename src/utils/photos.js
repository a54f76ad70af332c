import { RefusalError } from '@chalkpost/domain/refusal';

export function toJpegUri(base64) {
  return `data:image/jpeg;base64,${base64}`;
}

export function createMissingPhotoError() {
  return new RefusalError('photo-missing', 'This photo is no longer available');
}
