import { sanitizeHealthMonth, sanitizeSession } from '@chalkpost/domain/schemas/storedLogs';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

const SANITIZERS_BY_COLLECTION = { sessions: sanitizeSession, health: sanitizeHealthMonth };

export function isDocumentPath(path) {
  return path.split('/').length % 2 === 0;
}

/** Converts a source, `{ path, where, orderBy, limit }`, to a Firestore reference or query. */
export function toReference(firestore, source, cursor = null) {
  if (isDocumentPath(source.path)) return doc(firestore, source.path);
  const constraints = [
    ...(source.where ?? []).map((filter) => where(...filter)),
    source.orderBy && orderBy(...source.orderBy),
    cursor && startAfter(cursor),
    source.limit && limit(source.limit),
  ];
  return query(collection(firestore, source.path), ...constraints.filter(Boolean));
}

/** Returns a document's fields plus its id, with timestamps in milliseconds, or null. */
export function toDocument(snapshot) {
  if (!snapshot.exists()) return null;
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? Math.floor(value.toMillis()) : value,
  ]);
  return { ...Object.fromEntries(fields), id: snapshot.id };
}

function toSanitizedDocument(snapshot) {
  const document = toDocument(snapshot);
  const sanitizeDocument = SANITIZERS_BY_COLLECTION[snapshot.ref.parent.id];
  return document && sanitizeDocument ? sanitizeDocument(document) : document;
}

/** Every document that a screen or an export reads passes through here. */
export function toResult(snapshot) {
  return snapshot.docs ? snapshot.docs.map(toSanitizedDocument) : toSanitizedDocument(snapshot);
}

/** Returns a `toResult` for every snapshot of one listener, which converts only changed documents. */
export function createResultConverter() {
  const documentsById = new Map();
  return (snapshot) => {
    if (!snapshot.docs) return toResult(snapshot);
    for (const { type, doc: changed } of snapshot.docChanges()) {
      if (type === 'removed') documentsById.delete(changed.id);
      else documentsById.set(changed.id, toSanitizedDocument(changed));
    }
    return snapshot.docs.map(({ id }) => documentsById.get(id));
  };
}
