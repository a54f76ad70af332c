/** Returns a time after `previousTime`, even if another device's clock runs ahead of this one. */
export function getNextVersionTime(now, previousTime = 0) {
  return Math.max(now, previousTime + 1);
}

/** Returns, for each id in `documents`, the one with the highest `versionField`. */
export function keepNewestVersions(documents, versionField) {
  const documentsById = new Map();
  for (const document of documents) {
    const kept = documentsById.get(document.id);
    if (!kept || document[versionField] > kept[versionField]) {
      documentsById.set(document.id, document);
    }
  }
  return [...documentsById.values()];
}
