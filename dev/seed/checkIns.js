import { getWeekStart, toDateObject } from '@chalkpost/domain/dates';
import { buildCheckIn, DEFAULT_TEMPLATE } from '@chalkpost/domain/tracking/checkIns';
import { seedDocuments } from './documents.js';

export function seedTemplate(client, fields) {
  return seedDocuments([
    [`links/${client.linkId}/templates/weekly`, { ...DEFAULT_TEMPLATE, ...fields }],
  ]);
}

/** Seeds a check-in that was submitted on `date`. */
export function seedCheckIn(
  client,
  date,
  { questions = DEFAULT_TEMPLATE.questions, ...fields } = {},
) {
  const checkIn = buildCheckIn({
    linkId: client.linkId,
    weekStart: getWeekStart(date),
    questions,
    answers: questions.map(() => 'All good.'),
    weightKg: null,
    photoIds: [],
    now: toDateObject(date).getTime(),
    ...fields,
  });
  return seedDocuments([[`users/${client.id}/checkIns/${checkIn.id}`, checkIn]]);
}
