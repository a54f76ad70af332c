import { getNameQualifier } from '@chalkpost/domain/clientNames';
import {
  getFollowOnDate,
  getKeptStartDate,
  getLiveStartDates,
  getSendEffect,
} from '@chalkpost/domain/editing/assignPreview';
import { sortByClientName } from '@chalkpost/domain/roster';
import { listLiveSchedules } from '@chalkpost/domain/schedule';
import { useState } from 'react';
import { useNow, useToday } from '../common/useNow';

/**
 * Holds who gets a program, and from which date. Each of `recipients` is `{ linkId, name,
 * nameQualifier, isSelected, isOnProgram, liveTitles, liveStartDate, startDate, effect }`.
 * `liveStartDate` is null unless the client can stay on their schedule of this program.
 */
export function useAssignForm(program, links, { initialLinkId, editedStartDate }) {
  const now = useNow();
  const [chosenIds, selectIds] = useState(null);
  const [chosenDate, setStartDate] = useState(null);
  const [keepsStartDates, setKeepsStartDates] = useState(true);

  const defaultId = initialLinkId ?? (links.length === 1 ? links[0].id : null);
  const selectedLinks = links.filter(({ id }) => (chosenIds ?? [defaultId]).includes(id));
  // Start dates are in the client's time zone, so "Today" is theirs when there is one client.
  const today = useToday(selectedLinks.length === 1 ? selectedLinks[0].summary.timeZone : null);
  const startDate = chosenDate ?? today;

  const getLiveStartDate = (link) => getKeptStartDate(link, program, now, editedStartDate);
  const needsStartDate = (link) => !keepsStartDates || !getLiveStartDate(link);

  function toRecipient(link) {
    const liveStartDate = getLiveStartDate(link);
    const ownStartDate = needsStartDate(link) ? startDate : liveStartDate;
    return {
      linkId: link.id,
      name: link.clientName,
      nameQualifier: getNameQualifier(link, links),
      isSelected: selectedLinks.includes(link),
      isOnProgram: getLiveStartDates(link, now).has(program.id),
      liveTitles: listLiveSchedules(link.schedules, today).map(({ title }) => title),
      liveStartDate,
      startDate: ownStartDate,
      effect: getSendEffect(link, { program, startDate: ownStartDate }, now),
    };
  }

  const recipients = sortByClientName(links).map(toRecipient);
  return {
    recipients,
    selectedRecipients: recipients.filter(({ isSelected }) => isSelected),
    today,
    startDate,
    followOnDate: getFollowOnDate(selectedLinks.filter(needsStartDate), now),
    keepsStartDates,
    selectIds,
    setStartDate,
    setKeepsStartDates,
  };
}
