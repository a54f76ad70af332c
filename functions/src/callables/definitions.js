import { createTrainer } from '../accounts/createTrainer.js';
import { deleteAccount } from '../accounts/deleteAccount.js';
import { requestCode } from '../auth/requestCode.js';
import { verifyCode } from '../auth/verifyCode.js';
import { draftReply } from '../chat/draftReply.js';
import { acceptInvite } from '../links/acceptInvite.js';
import { endLink } from '../links/endLink.js';
import { createInvite, revokeInvite } from '../links/invites.js';
import { verifyPurchase } from '../plans/purchases.js';
import { extractFile, parseProgram, readPhoto } from '../programs/importProgram.js';
import { sendProgram } from '../programs/sendProgram.js';
import { registerPushToken, unregisterPushToken } from '../push/pushTokens.js';

const READER_OPTIONS = { memory: '1GiB', cpu: 2, concurrency: 1, timeoutSeconds: 120 };

/**
 * `access` is 'public', 'account' (any live account) or 'trainer'; a handler checks ownership.
 * `dailyLimit` caps the calls of one account. `options` are Cloud Functions runtime options.
 */
export const CALLABLES = {
  requestCode: { handler: requestCode, access: 'public' },
  verifyCode: { handler: verifyCode, access: 'public' },
  createTrainer: { handler: createTrainer, access: 'account' },
  acceptInvite: { handler: acceptInvite, access: 'account' },
  createInvite: { handler: createInvite, access: 'trainer' },
  revokeInvite: { handler: revokeInvite, access: 'trainer' },
  endLink: { handler: endLink, access: 'account' },
  parseProgram: { handler: parseProgram, access: 'trainer', dailyLimit: 2000 },
  extractFile: {
    handler: extractFile,
    access: 'trainer',
    dailyLimit: 300,
    options: READER_OPTIONS,
  },
  readPhoto: { handler: readPhoto, access: 'trainer', dailyLimit: 300, options: READER_OPTIONS },
  sendProgram: { handler: sendProgram, access: 'trainer', dailyLimit: 1000 },
  draftReply: { handler: draftReply, access: 'trainer', dailyLimit: 2000 },
  registerPushToken: { handler: registerPushToken, access: 'account' },
  unregisterPushToken: { handler: unregisterPushToken, access: 'account' },
  verifyPurchase: { handler: verifyPurchase, access: 'trainer', dailyLimit: 300 },
  deleteAccount: { handler: deleteAccount, access: 'account', options: { timeoutSeconds: 300 } },
};
