import { getKeptStartDate, getSendEffect } from '@chalkpost/domain/editing/assignPreview';
import { getActiveSchedule } from '@chalkpost/domain/schedule';
import { useState } from 'react';
import { useNow, useToday } from '../common/useNow';

/**
 * Holds who gets a program, and from which date. Each of `recipients` is
 * `{ linkId, name, isSelected, currentTitle, liveStartDate, startDate, effect }`.
 * `liveStartDate` is null unless the client can stay on their schedule of this program.
 */
export function useAssignForm(program, links, initialLinkId) {
  const now = useNow();
  const [chosenIds, selectIds] = useState(null);
  const [chosenDate, setStartDate] = useState(null);
  const [keepsStartDates, setKeepsStartDates] = useState(true);

  const defaultId = initialLinkId ?? (links.length === 1 ? links[0].id : null);
  const selectedLinks = links.filter(({ id }) => (chosenIds ?? [defaultId]).includes(id));
  // Start dates are in the client's time zone, so "Today" is theirs when there is one client.
  const today = useToday(selectedLinks.length === 1 ? selectedLinks[0].summary.timeZone : null);
  const startDate = chosenDate ?? today;

  function toRecipient(link) {
    const liveStartDate = getKeptStartDate(link, program, now);
    const ownStartDate = keepsStartDates && liveStartDate ? liveStartDate : startDate;
    return {
      linkId: link.id,
      name: link.clientName,
      isSelected: selectedLinks.includes(link),
      currentTitle: getActiveSchedule(link.schedules, today)?.title ?? null,
      liveStartDate,
      startDate: ownStartDate,
      effect: getSendEffect(link, { programId: program.id, startDate: ownStartDate }, now),
    };
  }

  const recipients = links
    .map(toRecipient)
    .sort((left, right) => left.name.localeCompare(right.name));
  return {
    recipients,
    selectedRecipients: recipients.filter(({ isSelected }) => isSelected),
    today,
    startDate,
    keepsStartDates,
    selectIds,
    setStartDate,
    setKeepsStartDates,
  };
}
