// The rules deny these collections, so the dev panel and the tests use the emulator's owner token.
import { getFirestore } from 'firebase-admin/firestore';

export const recordingMail = {
  async send(to, subject, body) {
    console.log(`Mail to ${to}: ${body.split('\n')[0]}`);
    await getFirestore().collection('devMail').add({ to, subject, body, sentAt: Date.now() });
  },
};

export const recordingPush = {
  async send(userId, title, body, data) {
    await getFirestore()
      .collection('devPushes')
      .add({ userId, title, body, data, sentAt: Date.now() });
  },
};

/** Verifies the receipts that the app's dev store writes. */
export const devStoreBilling = {
  async verifyReceipt(receipt) {
    const snapshot = await getFirestore().collection('devReceipts').doc(receipt).get();
    return snapshot.exists ? { subscriptionId: receipt, ...snapshot.data() } : null;
  },
};
