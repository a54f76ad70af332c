import { insertIntoComposer } from '@chalkpost/domain/thread';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAnnouncer } from '../../context/ToastContext';
import { useCallable } from '../common/useCallable';
import { useStoredState } from '../common/useStoredState';

export function useComposerText(linkId) {
  return useStoredState(`composer:${linkId}`, '');
}

export function useComposer(linkId, sendMessage) {
  const announce = useAnnouncer();
  const [text, setText] = useComposerText(linkId);
  const [drafts, setDrafts] = useState([]);

  const draftReply = useCallable('draftReply', {
    onSuccess({ draft }) {
      setText((currentText) => insertIntoComposer(currentText, draft, drafts.at(-1)));
      setDrafts([...drafts, draft]);
      announce('A draft is in the message box. It has not been sent.');
    },
  });

  const send = useMutation({
    mutationFn: sendMessage,
    onError: (error, body) => setText((currentText) => insertIntoComposer(currentText, body)),
  });

  function submitText() {
    draftReply.reset();
    // Reading and clearing in one update makes a double tap send once.
    setText((currentText) => {
      if (currentText.trim()) send.mutate(currentText.trim());
      return null;
    });
  }

  return {
    text,
    setText,
    submitText,
    requestDraft: () => draftReply.mutate({ threadId: linkId, variant: drafts.length }),
    isDrafting: draftReply.isPending,
    error: send.error ?? draftReply.error,
  };
}
