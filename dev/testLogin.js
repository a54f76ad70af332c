import { getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';

const launchUrl = getLinkingURL();
const launchUserId = launchUrl && new URL(launchUrl).searchParams.get('login');

/** The Auth emulator accepts unsigned JSON as a custom token. */
export function signInAs(auth, userId) {
  return auth.signIn(JSON.stringify({ uid: userId }));
}

/** Signs in as the user that the launch address names in `?login=`. Returns true once done. */
export function useLaunchLogin(auth) {
  const [isDone, setIsDone] = useState(!launchUserId);
  useEffect(() => {
    if (launchUserId) signInAs(auth, launchUserId).finally(() => setIsDone(true));
  }, [auth]);
  return isDone;
}
