// firebase-admin bound to the emulators, for seeding, tests and benchmarks.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_HOST, EMULATOR_PORTS, OFFLINE_ENVIRONMENT, PROJECT_ID } from './emulators.js';

Object.assign(process.env, OFFLINE_ENVIRONMENT, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`,
});

const app = initializeApp({ projectId: PROJECT_ID });

export const auth = getAuth(app);
export const firestore = getFirestore(app);
