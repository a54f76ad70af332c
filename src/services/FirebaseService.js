import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { getAuthPersistence } from './authPersistence';

export function initializeFirebase(settings) {
  const app = initializeApp(settings);
  return {
    auth: initializeAuth(app, { persistence: getAuthPersistence() }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
