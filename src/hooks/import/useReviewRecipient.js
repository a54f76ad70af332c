import { toDateString } from '@chalkpost/domain/dates';
import {
  getClientToday,
  getFollowOnDate,
  getKeptStartDate,
  getSendEffect,
} from '@chalkpost/domain/editing/assignPreview';
import { useState } from 'react';
import { useNow } from '../common/useNow';

/** A client is filled in only if the trainer named them, or has no other. */
function findRecipient(links, linkId) {
  if (linkId) return links.find(({ id }) => id === linkId);
  return links.length === 1 ? links[0] : undefined;
}

/** Holds the client who gets the reviewed `program`, and the props of its start date picker. */
export function useReviewRecipient(program, links, initialLinkId) {
  const now = useNow();
  const [linkId, selectLink] = useState(initialLinkId);
  const [chosenDate, setChosenDate] = useState(null);

  const link = findRecipient(links, linkId);
  const today = link ? getClientToday(link, now) : toDateString(now);
  // If an earlier send landed but its reply was lost, the same date makes the retry a no-op.
  const startDate = chosenDate ?? (link && getKeptStartDate(link, program, now)) ?? today;
  return {
    link,
    selectLink,
    replacedTitles: link ? getSendEffect(link, { program, startDate }, now).replacedTitles : [],
    dateProps: {
      value: startDate,
      today,
      followOnDate: link && getFollowOnDate([link], now),
      onChange: setChosenDate,
    },
  };
}
