export function createDevPush() {
  return null;
}
