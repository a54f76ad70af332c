import * as z from 'zod';
import { isValidTimeZone } from '../dates.js';
import { MAX_DISPLAY_NAME_LENGTH } from '../limits.js';
import { createRequiredTextSchema, createTextSchema } from './fields.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 6;
/** Omits the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const INVITE_CODE_ALPHABET = 'ACDEFGHJKMNPRTWXY34679';

const EMAIL_ERROR = 'Enter one e-mail address, like name@example.com';

export const emailSchema = z
  .string({ error: EMAIL_ERROR })
  .max(254, { error: EMAIL_ERROR, abort: true })
  .regex(/^[^\r\n]*$/, EMAIL_ERROR)
  .trim()
  .toLowerCase()
  .pipe(z.email(EMAIL_ERROR));

function removeSeparators(code) {
  return code.replace(/[\s-]/g, '');
}

export const signInCodeSchema = z
  .string()
  .overwrite(removeSeparators)
  .length(SIGN_IN_CODE_LENGTH, 'Enter the 6 digits from the e-mail');

export const inviteCodeSchema = z
  .string()
  .overwrite(removeSeparators)
  .toUpperCase()
  .regex(/^[A-Z0-9]{6}$/, 'Enter the 6 characters from your trainer');

export const displayNameSchema = createRequiredTextSchema('Your name', MAX_DISPLAY_NAME_LENGTH);

export const timeZoneSchema = z.string().max(64).refine(isValidTimeZone, 'Unknown time zone');

export const inviteLabelSchema = createTextSchema('The name', MAX_DISPLAY_NAME_LENGTH);
