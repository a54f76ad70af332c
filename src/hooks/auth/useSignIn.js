import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useCallable } from '../common/useCallable';
import { useDeviceState } from '../common/useStoredState';

export function useSignIn() {
  const { api, auth } = useServices();
  // Stored, because the system may end the app while the user reads the e-mail.
  const [pendingEmail, setPendingEmail] = useDeviceState('pendingSignInEmail');
  // A code works once, so its token is kept in case only the second request fails.
  const tokenRef = useRef(null);

  const requestCode = useCallable('requestCode', {
    onSuccess: (result, { email }) => {
      tokenRef.current = null;
      return setPendingEmail(email);
    },
  });

  const verifyCode = useMutation({
    async mutationFn(code) {
      tokenRef.current ??= (await api.call('verifyCode', { email: pendingEmail, code })).token;
      await auth.signIn(tokenRef.current);
      await setPendingEmail(null);
    },
  });

  function changeEmail() {
    requestCode.reset();
    verifyCode.reset();
    setPendingEmail(null);
  }

  return { pendingEmail, requestCode, verifyCode, changeEmail };
}
