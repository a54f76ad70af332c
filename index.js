import { registerRootComponent } from 'expo';
import { createDevicePush } from './adapters/devicePush';
import { createFirestoreMediaStore } from './adapters/firestoreMediaStore';
import { createHealthReader } from './adapters/health';
import App from './App';
import { getFirebaseSettings } from './src/config/firebaseSettings';
import { createCoreServices } from './src/services/createCoreServices';
import { initializeFirebase } from './src/services/FirebaseService';

const firebase = initializeFirebase(getFirebaseSettings());

const services = {
  ...createCoreServices(firebase),
  billing: null,
  health: createHealthReader(),
  mediaStore: createFirestoreMediaStore(firebase),
  push: createDevicePush(),
};

registerRootComponent(() => <App services={services} />);
