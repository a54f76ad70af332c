import { createReview } from '@chalkpost/domain/review/createReview';
import { listActiveWarnings } from '@chalkpost/domain/review/importDraft';
import { getTextLimitRefusal } from '@chalkpost/domain/review/sourceLines';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { createId } from '../../services/DeviceService';

/** Returns a mutation that takes `{ draft, unit }` and resolves to a new review. */
export function useParse() {
  const { api } = useServices();
  return useMutation({
    async mutationFn({ draft, unit }) {
      const refusal = getTextLimitRefusal(draft.text);
      if (refusal) throw refusal;
      const uncertainLines = listActiveWarnings(draft).map(({ number, reason }) => ({
        number,
        reason,
      }));
      const parseResult = await api.call('parseProgram', {
        text: draft.text,
        unit,
        uncertainLines,
      });
      return createReview(parseResult, { draft, unit, createId, now: Date.now() });
    },
  });
}
