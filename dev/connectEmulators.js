import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { createDatabaseService } from '../src/services/DatabaseService';
import { initializeFirebase } from '../src/services/FirebaseService';
import { EMULATOR_PORTS, PROJECT_ID } from './emulators';

const SETTINGS = { projectId: PROJECT_ID, apiKey: 'demo-key' };

// Each tab uses its own host name, because a browser allows only six connections to one host.
function getEmulatorHost() {
  if (Platform.OS === 'web') return window.location.hostname;
  return Constants.expoConfig.hostUri.split(':')[0];
}

/** Returns the app's `firebase` handles, and an `adminDatabase` to which no rules apply. */
export function connectEmulators() {
  const host = getEmulatorHost();
  const firebase = initializeFirebase(SETTINGS);
  connectAuthEmulator(firebase.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, host, EMULATOR_PORTS.functions);

  const firestore = getFirestore(initializeApp(SETTINGS, 'admin'));
  connectFirestoreEmulator(firestore, host, EMULATOR_PORTS.firestore, { mockUserToken: 'owner' });
  return { firebase, adminDatabase: createDatabaseService({ ...firebase, firestore }) };
}
