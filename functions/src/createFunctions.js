import { RefusalError } from '@chalkpost/domain/refusal';
import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { resumeDeletions } from './accounts/deleteAccount.js';
import { getCallerAddress } from './callables/callerAddress.js';
import { CALLABLES } from './callables/definitions.js';
import { toHttpsError } from './callables/refusals.js';
import { runCallable } from './callables/runCallable.js';
import {
  handleCheckInWrite,
  handleMessageCreate,
  handleProfileUpdate,
  handleReadCursorWrite,
  handleSessionWrite,
} from './links/triggers.js';

/**
 * @typedef {object} Services
 * @property {{ send(to, subject, body) }} mail
 * @property {?{ send(userId, title, body, data) }} push
 * @property {?{ verifyReceipt(receipt) }} billing Resolves to
 *   `{ subscriptionId, planId, expiresAt, willRenew }`, or null for an unknown receipt.
 * @property {?object} languageModel See adapters/chatCompletionsModel.js.
 * @property {string} codeHashSecret
 * @property {number} hourlyMailsPerCaller
 */

/**
 * Defines every Cloud Function. `createServices` returns the Services. It runs on first use,
 * because the values of `secrets` do not exist while a deployment loads this module.
 */
export function createFunctions({ createServices, secrets = [] }) {
  const sharedOptions = { memory: '512MiB', maxInstances: 20, secrets };
  let services;

  function getServices() {
    services ??= createServices();
    return services;
  }

  function defineCallable(name) {
    return onCall({ ...sharedOptions, ...CALLABLES[name].options }, async (request) => {
      try {
        return await runCallable(name, request.data, {
          userId: request.auth?.uid,
          callerAddress: getCallerAddress(request.rawRequest.headers),
          services: getServices(),
          now: Date.now(),
        });
      } catch (error) {
        throw error instanceof RefusalError ? toHttpsError(error) : error;
      }
    });
  }

  // Triggers recompute from their sources and claim each push, so a retried event is harmless.
  function getTriggerOptions(document) {
    return { ...sharedOptions, document, retry: true };
  }

  function defineChangeTrigger(onEvent, document, handler) {
    return onEvent(getTriggerOptions(document), ({ params, data }) =>
      handler({ params, before: data.before.data(), after: data.after.data() }, getServices()),
    );
  }

  return {
    ...Object.fromEntries(Object.keys(CALLABLES).map((name) => [name, defineCallable(name)])),
    onProfileUpdated: defineChangeTrigger(onDocumentUpdated, 'users/{userId}', handleProfileUpdate),
    onSessionWritten: defineChangeTrigger(
      onDocumentWritten,
      'users/{userId}/sessions/{sessionId}',
      handleSessionWrite,
    ),
    onCheckInWritten: defineChangeTrigger(
      onDocumentWritten,
      'users/{userId}/checkIns/{checkInId}',
      handleCheckInWrite,
    ),
    onReadCursorWritten: defineChangeTrigger(
      onDocumentWritten,
      'links/{linkId}/reads/{userId}',
      handleReadCursorWrite,
    ),
    onMessageCreated: onDocumentCreated(
      getTriggerOptions('links/{linkId}/messages/{messageId}'),
      ({ params, data }) => handleMessageCreate({ params, after: data.data() }, getServices()),
    ),
    resumeDeletions: onSchedule(
      { schedule: 'every 15 minutes', maxInstances: 1, timeoutSeconds: 540 },
      resumeDeletions,
    ),
  };
}
