import { useState } from 'react';
import { useSendProgram } from './useSendProgram';

/**
 * Sends a program to recipients, each `{ linkId, name, startDate }`. `results` holds them with
 * their `refusal`, and `retry` sends again to the refused ones only.
 */
export function useAssignSender(programId) {
  const mutation = useSendProgram();
  const [results, setResults] = useState([]);

  function submitRequest(recipients, previousResults, onResults) {
    const startDatesByLinkId = Object.fromEntries(
      recipients.map(({ linkId, startDate }) => [linkId, startDate]),
    );

    function onSuccess(replies) {
      const refusals = new Map(replies.map(({ linkId, refusal }) => [linkId, refusal]));
      const newResults = recipients.map((item) => ({
        ...item,
        refusal: refusals.get(item.linkId),
      }));
      setResults([...previousResults, ...newResults]);
      onResults?.(newResults);
    }

    const linkIds = Object.keys(startDatesByLinkId);
    mutation.mutate({ programId, linkIds, startDatesByLinkId }, { onSuccess });
  }

  return {
    results,
    isSending: mutation.isPending,
    error: mutation.error,
    send: (recipients, onResults) => submitRequest(recipients, [], onResults),
    retry() {
      const failures = results.filter(({ refusal }) => refusal);
      const successes = results.filter(({ refusal }) => !refusal);
      submitRequest(failures, successes);
    },
  };
}
