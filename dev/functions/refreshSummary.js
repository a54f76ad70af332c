import { refreshLink } from '../../functions/src/links/refreshLink.js';
import {
  computeChatFields,
  computeCheckInFields,
  computeCompletionFields,
} from '../../functions/src/links/summary.js';

/** Does the work of the triggers for a link whose documents were seeded while they were off. */
export function refreshSummary(linkId) {
  return refreshLink(linkId, async (link) => ({
    ...(await computeChatFields(link)),
    ...(await computeCompletionFields(link)),
    ...(await computeCheckInFields(link)),
  }));
}
