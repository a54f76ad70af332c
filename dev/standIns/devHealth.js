export function createDevHealth() {
  return null;
}
