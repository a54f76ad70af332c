import { FORMAT_VERSION } from '@chalkpost/domain/limits';

export function writeEntry(storage, key, value) {
  return storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
}

function parseEntry(text) {
  try {
    return JSON.parse(text).value;
  } catch {
    return undefined;
  }
}

/** Returns `[key, value]` pairs. The value of a corrupt entry is undefined. */
export async function readEntries(storage) {
  const entries = await storage.entries();
  return entries.map(([key, text]) => [key, parseEntry(text)]);
}
