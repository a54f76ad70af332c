/** Returns a sender of whole documents that never replaces one whose `versionField` is newer. */
export function createNewestWinsSender({ collectionName, versionField, schema }) {
  return {
    isValidPayload: (payload) => schema.safeParse(payload).success,

    send([document], { database, userId }) {
      return database.update(`users/${userId}/${collectionName}/${document.id}`, (stored) =>
        stored && stored[versionField] >= document[versionField] ? null : document,
      );
    },
  };
}
