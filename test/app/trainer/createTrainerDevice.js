import { addDays, toDateString } from '@chalkpost/domain/dates';
import { createMemoryServices } from '../support/createMemoryServices';

/** Returns the date `dayCount` days from the test's today. */
export function getRelativeDate(dayCount) {
  return addDays(toDateString(Date.now()), dayCount);
}

/** A trainer's device whose documents can be changed before launch. `api.call` is a spy. */
export function createTrainerDevice() {
  const device = createMemoryServices('trainer');
  const { documents } = device.services.database;
  jest.spyOn(device.services.api, 'call');

  function updateDocument(path, fields) {
    documents.set(path, { ...documents.get(path), ...fields });
  }

  /** Adds a client who has the scenario's schedules and summary, except for `fields`. */
  function addClient(linkId, fields) {
    documents.set(`links/${linkId}`, {
      ...documents.get('links/link'),
      clientId: linkId,
      clientName: linkId,
      ...fields,
    });
  }

  return { ...device, documents, link: documents.get('links/link'), updateDocument, addClient };
}
