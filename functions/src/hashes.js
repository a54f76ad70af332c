import { createHash, createHmac } from 'node:crypto';

/** Maps text of any length and alphabet to a valid document id. */
export function hashToId(text) {
  return createHash('sha256').update(text).digest('hex');
}

/** For guessable values, which an unkeyed hash would not hide from a reader of the database. */
export function hashWithSecret(secret, ...parts) {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
}
