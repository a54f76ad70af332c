import NetInfo from '@react-native-community/netinfo';

// The default reachability check polls a third-party URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `onChange(isOnline)` now and on every change. Returns an unsubscribe function. */
export function subscribeToConnectivity(onChange) {
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
