import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { ConnectionError } from '../utils/errors';

export function createAuthService({ auth }) {
  return {
    /** Calls `onChange(userId)`, with null when signed out. Returns an unsubscribe function. */
    subscribe: (onChange) => onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),

    async signIn(customToken) {
      try {
        await signInWithCustomToken(auth, customToken);
      } catch (error) {
        throw new ConnectionError(error);
      }
    },

    signOut: () => signOut(auth),
  };
}
