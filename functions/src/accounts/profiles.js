import { addFormatVersion } from '../database.js';

/** Builds `users/{uid}` from the defaults and `fields`. */
export function buildProfile(fields = {}) {
  return addFormatVersion({
    displayName: '',
    unit: null,
    timeZone: 'UTC',
    notifications: { program: true, message: true, checkIn: true },
    ...fields,
  });
}
