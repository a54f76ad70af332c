import { registerRootComponent } from 'expo';
import { createDevicePush } from './adapters/devicePush';
import { createFirestoreMediaStore } from './adapters/firestoreMediaStore';
import { createHealthReader } from './adapters/health';
import App from './App';
import { FIREBASE_SETTINGS, MISSING_SETTING_NAMES } from './src/config/firebaseSettings';
import MissingSettingsScreen from './src/screens/MissingSettingsScreen';
import { createCoreServices } from './src/services/createCoreServices';
import { initializeFirebase } from './src/services/FirebaseService';

if (MISSING_SETTING_NAMES.length > 0) {
  registerRootComponent(() => <MissingSettingsScreen names={MISSING_SETTING_NAMES} />);
} else {
  const coreServices = createCoreServices(initializeFirebase(FIREBASE_SETTINGS));
  const services = {
    ...coreServices,
    billing: null,
    health: createHealthReader(),
    mediaStore: createFirestoreMediaStore(coreServices.database),
    push: createDevicePush(),
  };
  registerRootComponent(() => <App services={services} />);
}
