export function createDevBilling() {
  return null;
}
