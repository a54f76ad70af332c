import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { createId } from '../../services/DeviceService';
import { copyText, hasShareSheet, shareText } from '../../services/ShareService';

/** Returns a mutation that takes the invite's label, which may be empty. */
export function useCreateInvite() {
  const { api } = useServices();
  // The id changes only on success, so a retry after a lost reply takes no second seat.
  const [requestId, setRequestId] = useState(createId);
  return useMutation({
    mutationFn: (label) => api.call('createInvite', { requestId, label }),
    onSuccess: () => setRequestId(createId()),
  });
}

/** Returns `{ shareInvite, copyCode }`, which both take an invite code. */
export function useInviteSharing() {
  const showToast = useToast();
  const reportFailure = () => showToast("Couldn't share. Read the code to your client instead.");

  async function copyAndConfirm(text, confirmation) {
    await copyText(text);
    showToast(confirmation);
  }

  async function shareInvite(code) {
    const message = `Train with me on Chalkpost. Sign in, choose Client and enter the code ${code}.`;
    if (hasShareSheet()) await shareText(message);
    else await copyAndConfirm(message, 'Invite copied. Paste it into a message.');
  }

  return {
    shareInvite: (code) => shareInvite(code).catch(reportFailure),
    copyCode: (code) => copyAndConfirm(code, 'Code copied').catch(reportFailure),
  };
}
