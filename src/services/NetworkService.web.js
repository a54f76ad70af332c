// In Chromium, NetInfo listens only to `navigator.connection` and misses these events.
export function subscribeToConnectivity(onChange) {
  const reportConnectivity = () => onChange(window.navigator.onLine);
  window.addEventListener('online', reportConnectivity);
  window.addEventListener('offline', reportConnectivity);
  reportConnectivity();
  return () => {
    window.removeEventListener('online', reportConnectivity);
    window.removeEventListener('offline', reportConnectivity);
  };
}
