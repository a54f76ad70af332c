import { createHealthReader } from '../../adapters/health';
import { generateDailyValues } from '../seed/healthValues';
import { createDevSetting } from './createDevSetting';

/** `accessSetting` is the simulated user's answer to the system prompt: 'grant' or 'deny'. */
function createSimulatedStore(storage) {
  const accessSetting = createDevSetting(storage, 'healthAccess', 'grant');
  const isGranted = async () => (await accessSetting.read()) === 'grant';
  return {
    source: 'healthConnect',
    name: 'Dev Health',
    accessSetting,
    requestAccess: async (types) => ((await isGranted()) ? types : []),
    readDailyValues: async (type, fromDate, toDate) =>
      (await isGranted()) ? generateDailyValues(type, fromDate, toDate) : {},
    openSettings: () => accessSetting.write('grant'),
  };
}

/** A phone uses its real health store. */
export function createDevHealth({ storage }) {
  return createHealthReader() ?? createSimulatedStore(storage);
}
