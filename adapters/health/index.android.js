export { createHealthConnectReader as createHealthReader } from './healthConnectReader';
