import { readPhotoText } from '../photo/index.js';

export async function readLines(bytes) {
  const { text, uncertainLines } = await readPhotoText(bytes);
  const reasons = new Map(uncertainLines.map(({ number, reason }) => [number, reason]));
  return text.split('\n').map((line, index) => ({ text: line, doubt: reasons.get(index + 1) }));
}
