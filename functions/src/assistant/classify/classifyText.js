import { RULES_BY_TOPIC } from '../vocabulary/index.js';
import { findEvidence } from './findEvidence.js';
import { normalizeText } from './normalizeText.js';

const EXTRA_MATCH_BONUS = 0.15;
const MAX_EXTRA_MATCHES = 3;
const MIN_SECONDARY_SCORE = 2;

function scoreTopic(topic, allEvidence) {
  const evidence = allEvidence.filter((entry) => entry.topic === topic);
  if (evidence.length === 0) return null;
  const strongest = evidence.reduce((best, entry) => (entry.weight > best.weight ? entry : best));
  const bonus = EXTRA_MATCH_BONUS * Math.min(evidence.length - 1, MAX_EXTRA_MATCHES);
  return { topic, intent: strongest.intent, score: strongest.weight + bonus };
}

// Pain and soreness share words but get opposite advice, so only the likelier one is kept.
function dropWeakerDiscomfort(rankedTopics) {
  const [, weaker] = rankedTopics.filter(({ topic }) => topic === 'pain' || topic === 'soreness');
  return rankedTopics.filter((entry) => entry !== weaker);
}

/** Returns the `{ topic, intent }` pairs of `text`: at least one, the leading one first. */
export function classifyText(text) {
  const evidence = findEvidence(normalizeText(text));
  const rankedTopics = Object.keys(RULES_BY_TOPIC)
    .map((topic) => scoreTopic(topic, evidence))
    .filter(Boolean)
    .sort((first, second) => second.score - first.score);
  if (rankedTopics.length === 0) return [{ topic: 'other', intent: 'general' }];

  return dropWeakerDiscomfort(rankedTopics)
    .filter(({ score }, index) => index === 0 || score >= MIN_SECONDARY_SCORE)
    .map(({ topic, intent }) => ({ topic, intent }));
}
