import { registerRootComponent } from 'expo';
import App from '../App';
import { createCoreServices } from '../src/services/createCoreServices';
import { connectEmulators } from './connectEmulators';
import DevPanel from './panel/DevPanel';
import { createDevBilling } from './standIns/devBilling';
import { createDevHealth } from './standIns/devHealth';
import { createDevMediaStore } from './standIns/devMediaStore';
import { createDevPush } from './standIns/devPush';
import { useLaunchLogin } from './testLogin';

const { firebase, adminDatabase } = connectEmulators();
const coreServices = createCoreServices(firebase);
const standInContext = { ...coreServices, firebase, adminDatabase };

const services = {
  ...coreServices,
  billing: createDevBilling(standInContext),
  health: createDevHealth(standInContext),
  mediaStore: createDevMediaStore(standInContext),
  push: createDevPush(standInContext),
};

function DevApp() {
  const isReady = useLaunchLogin(services.auth);
  return (
    <DevPanel services={services} adminDatabase={adminDatabase}>
      {isReady && <App services={services} />}
    </DevPanel>
  );
}

registerRootComponent(DevApp);
