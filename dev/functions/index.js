import { initializeApp } from 'firebase-admin/app';
import { createChatCompletionsModel } from '../../functions/adapters/chatCompletionsModel.js';
import { readLanguageModelSettings } from '../../functions/settings.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { devStoreBilling, recordingMail, recordingPush } from './standIns.js';

initializeApp();

function createServices() {
  const modelSettings = readLanguageModelSettings(process.env);
  return {
    mail: recordingMail,
    push: recordingPush,
    billing: devStoreBilling,
    languageModel: modelSettings && createChatCompletionsModel(modelSettings),
    codeHashSecret: 'chalkpost-dev-code-hash-secret',
    // Every local browser and test calls from the same address.
    hourlyMailsPerCaller: 100_000,
  };
}

export const {
  requestCode,
  verifyCode,
  createTrainer,
  acceptInvite,
  createInvite,
  revokeInvite,
  endLink,
  parseProgram,
  extractFile,
  readPhoto,
  sendProgram,
  draftReply,
  registerPushToken,
  unregisterPushToken,
  verifyPurchase,
  deleteAccount,
  onProfileUpdated,
  onSessionWritten,
  onCheckInWritten,
  onReadCursorWritten,
  onMessageCreated,
  resumeDeletions,
} = createFunctions({ createServices });
