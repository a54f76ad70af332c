import { MS_PER_HOUR } from '@chalkpost/domain/dates';
import { randomInt } from 'node:crypto';
import { RefusalError } from '@chalkpost/domain/refusal';
import { SIGN_IN_CODE_LENGTH } from '@chalkpost/domain/schemas/account';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { addFormatVersion } from '../database.js';
import { consumeQuota, refundQuota } from '../rateLimits.js';
import { getSignInCodeRef, hashAddress, hashCode } from './signInCodes.js';

const CODE_VALIDITY_MINUTES = 10;
const HOURLY_MAILS_PER_ADDRESS = 6;

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function createMailQuota(subject, limit) {
  return { name: 'mail', subject, limit, windowMs: MS_PER_HOUR };
}

function formatMailBody(code) {
  return [
    `Your Chalkpost sign-in code is ${code}.`,
    `It works once, for ${CODE_VALIDITY_MINUTES} minutes.`,
    "If you didn't ask for it, you can ignore this e-mail.",
  ].join('\n\n');
}

/** Never reads the account, so known and unknown addresses get the same reply. */
export async function requestCode({ email }, { services, callerAddress, now }) {
  const { mail, codeHashSecret, hourlyMailsPerCaller } = services;
  const emailHash = hashAddress(codeHashSecret, email);
  const callerQuota = createMailQuota(
    hashAddress(codeHashSecret, callerAddress),
    hourlyMailsPerCaller,
  );
  const emailQuota = createMailQuota(emailHash, HOURLY_MAILS_PER_ADDRESS);
  const isAllowed = (await consumeQuota(callerQuota, now)) && (await consumeQuota(emailQuota, now));
  if (!isAllowed) {
    throw new RefusalError(
      'rate-limited',
      'Too many codes requested',
      'Use the newest code in your inbox, or try again in an hour.',
    );
  }

  const code = generateCode();
  const expiresAt = now + CODE_VALIDITY_MINUTES * 60_000;
  await getSignInCodeRef(emailHash).set(
    addFormatVersion({
      codeHash: hashCode(codeHashSecret, email, code),
      expiresAt,
      deleteAt: Timestamp.fromMillis(expiresAt),
    }),
  );

  try {
    await mail.send(email, 'Your Chalkpost sign-in code', formatMailBody(code));
  } catch (error) {
    // A mail server's error text can quote the message, so only its status codes are logged.
    logger.error('mail.send failed', { errorCode: error.code, responseCode: error.responseCode });
    await refundQuota(emailQuota, now);
    throw new RefusalError('mail-unavailable', "Couldn't send the code", 'Try again in a moment.');
  }
  return {};
}
