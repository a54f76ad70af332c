/** A browser has no health store. index.ios.js and index.android.js supply the phones' readers. */
export function createHealthReader() {
  return null;
}
