import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createChatCompletionsModel } from './adapters/chatCompletionsModel.js';
import { createGorushPush } from './adapters/gorushPush.js';
import { createSmtpMail } from './adapters/smtpMail.js';
import { readLanguageModelSettings, readPushSettings, readRequiredSettings } from './settings.js';
import { createFunctions } from './src/createFunctions.js';
import { listPushTokens, removePushToken } from './src/push/pushTokens.js';

// Declaring the required settings makes `firebase deploy` stop at one that has no value.
const secrets = ['CODE_HASH_SECRET', 'SMTP_URL', 'API_KEYS'].map((name) => defineSecret(name));
defineString('MAIL_FROM', { description: 'Sender address of the sign-in e-mails' });

initializeApp();

function createServices() {
  const { codeHashSecret, smtpUrl, mailFrom, apiKeys } = readRequiredSettings(process.env);
  const pushSettings = readPushSettings(process.env);
  const modelSettings = readLanguageModelSettings(process.env);
  const tokenStore = { listPushTokens, removePushToken };
  return {
    mail: createSmtpMail({ url: smtpUrl, from: mailFrom }),
    push:
      pushSettings &&
      createGorushPush({ ...pushSettings, apiKey: apiKeys.pushGateway, tokenStore }),
    billing: null,
    languageModel:
      modelSettings &&
      createChatCompletionsModel({ ...modelSettings, apiKey: apiKeys.languageModel }),
    codeHashSecret,
    // Allows for a class that signs up together on one gym's Wi-Fi.
    hourlyMailsPerCaller: 60,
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
} = createFunctions({ createServices, secrets });
