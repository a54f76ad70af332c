import { createUnreadableError } from './unreadable.js';

export async function extractFileText({ bytes, fileName }) {
  if (bytes.length === 0) throw createUnreadableError('The file is empty.');
  if (/\.(jpe?g|png|webp)$/i.test(fileName)) {
    const { readPhotoText } = await import('./photo/index.js');
    return readPhotoText(bytes);
  }
  return { text: new TextDecoder().decode(bytes), uncertainLines: [] };
}
