import { formatDate, toDateString } from './dates.js';

/** Returns text that identifies `link` if another of `links` has the same client name, or null. */
export function getNameQualifier(link, links) {
  const name = link.clientName.toLowerCase();
  const isDuplicate = links.some(
    ({ id, clientName }) => id !== link.id && clientName.toLowerCase() === name,
  );
  if (!isDuplicate) return null;
  return `Joined ${formatDate(toDateString(link.createdAt), 'd MMM yyyy')} · ${link.inviteCode}`;
}
