import { readPhotoText } from '../photo/index.js';

export async function readLines(bytes) {
  const { text, uncertainLines } = await readPhotoText(bytes);
  const lines = text.split('\n').map((line) => ({ text: line }));
  for (const { number, reason, ...evidence } of uncertainLines) {
    Object.assign(lines[number - 1], { warning: reason, evidence });
  }
  return lines;
}
