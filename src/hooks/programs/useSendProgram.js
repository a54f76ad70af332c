import { RefusalError } from '@chalkpost/domain/refusal';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import { createId } from '../../services/DeviceService';
import { describeError } from '../../utils/errors';
import { useProgramWriter } from './usePrograms';

function isPlanRefusal(error) {
  return ['plan-expired', 'client-limit'].includes(error?.reason);
}

function throwSingleRefusal(results) {
  const refusal = results.length === 1 && results[0].refusal;
  if (refusal) throw new RefusalError(refusal.reason, refusal.message, refusal.detail);
}

/**
 * Returns a mutation that takes `{ program | programId, linkIds, startDate }` and resolves to
 * `[{ linkId, assignmentId, refusal }]`. `program` is saved first. The optional
 * `startDatesByLinkId` overrides `startDate`. The refusal of an only client is the mutation's
 * `error`. A plan refusal opens the Paywall and sets no `error`.
 */
export function useSendProgram({ onSuccess } = {}) {
  const { api } = useServices();
  const navigation = useNavigation();
  const writeProgram = useProgramWriter();
  const requestIdsRef = useRef(new Map());

  // The server creates one Assignment for each link and request id, so equal sends share an id.
  function getRequestId(request) {
    const requestKey = JSON.stringify(request);
    if (!requestIdsRef.current.has(requestKey)) requestIdsRef.current.set(requestKey, createId());
    return requestIdsRef.current.get(requestKey);
  }

  async function sendProgram({ program, programId = program.id, ...recipients }) {
    if (program) await writeProgram(program);
    const content = program && [program.title, program.notes, program.weeks];
    const getStartDate = (linkId) =>
      recipients.startDatesByLinkId?.[linkId] ?? recipients.startDate;

    const results = [];
    for (const startDate of new Set(recipients.linkIds.map(getStartDate))) {
      const linkIds = recipients.linkIds.filter((linkId) => getStartDate(linkId) === startDate);
      const requestId = getRequestId({ programId, startDate, content });
      try {
        const reply = await api.call('sendProgram', { requestId, programId, linkIds, startDate });
        results.push(...reply.results);
      } catch (error) {
        if (results.length === 0) throw error;
        const refusal = describeError(error);
        results.push(...linkIds.map((linkId) => ({ linkId, assignmentId: null, refusal })));
      }
    }
    throwSingleRefusal(results);
    return results;
  }

  const mutation = useMutation({
    mutationFn: sendProgram,
    onSuccess,
    onError(error) {
      if (isPlanRefusal(error)) navigation.navigate('Paywall');
    },
  });
  return { ...mutation, error: isPlanRefusal(mutation.error) ? null : mutation.error };
}
