export function createDevMediaStore() {
  return null;
}
