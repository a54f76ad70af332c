export { createAppleHealthReader as createHealthReader } from './appleHealthReader';
