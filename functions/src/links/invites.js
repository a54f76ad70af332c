import { randomInt } from 'node:crypto';
import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { INVITE_VALIDITY_DAYS } from '@chalkpost/domain/plans';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@chalkpost/domain/schemas/account';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { addFormatVersion, getAccountRef, getInviteRef, readDocument } from '../database.js';
import { renewLapsedPlan } from '../plans/purchases.js';
import { assertPlanAllows, readSeats, recordSeatChange } from '../plans/seats.js';

function generateCode() {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

async function findUnusedCode(transaction) {
  let code = generateCode();
  while (await readDocument(getInviteRef(code), transaction)) code = generateCode();
  return code;
}

export async function createInvite({ requestId, label }, context) {
  const { now } = context;
  await renewLapsedPlan(context);
  return getFirestore().runTransaction(async (transaction) => {
    const account = await readDocument(getAccountRef(context.account.id), transaction);
    const { openInvites, seatCount } = await readSeats(account.id, now);
    const repeatedInvite = openInvites.find((invite) => invite.requestId === requestId);
    if (repeatedInvite) return { code: repeatedInvite.id, expiresAt: repeatedInvite.expiresAt };
    assertPlanAllows(account, seatCount + 1, now);

    const code = await findUnusedCode(transaction);
    const expiresAt = now + INVITE_VALIDITY_DAYS * MS_PER_DAY;
    transaction.create(
      getInviteRef(code),
      addFormatVersion({
        trainerId: account.id,
        requestId,
        label: label || null,
        createdAt: now,
        expiresAt,
        deleteAt: Timestamp.fromMillis(expiresAt),
      }),
    );
    recordSeatChange(account.id, transaction);
    return { code, expiresAt };
  });
}

/** Answers alike for an unknown code and another trainer's, so it cannot be used to guess codes. */
export async function revokeInvite({ code }, { account }) {
  const invite = await readDocument(getInviteRef(code));
  if (invite?.trainerId === account.id) await getInviteRef(code).delete();
  return {};
}
