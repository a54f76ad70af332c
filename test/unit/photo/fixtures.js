import { readFile } from 'node:fs/promises';

export function readFixture(fileName) {
  return readFile(new URL(`../../fixtures/photos/${fileName}`, import.meta.url));
}
