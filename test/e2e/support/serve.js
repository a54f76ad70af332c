import { exitWithError } from '../../../dev/processes/startProcess.js';
import { startServers } from './startServers.js';

await startServers().catch(exitWithError);
