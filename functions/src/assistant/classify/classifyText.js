import { RULES_BY_TOPIC } from '../vocabulary/index.js';
import { findEvidence } from './findEvidence.js';
import { hasUnexplainedSymptom } from './hasUnexplainedSymptom.js';
import { normalizeText } from './normalizeText.js';

const EXTRA_MATCH_BONUS = 0.15;
const MAX_EXTRA_MATCHES = 3;
const MIN_SECONDARY_SCORE = 2;
const UNKNOWN_TOPIC = { topic: 'other', intent: 'general', score: 0 };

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

function rankTopics(normalizedText) {
  const evidence = findEvidence(normalizedText);
  const rankedTopics = Object.keys(RULES_BY_TOPIC)
    .map((topic) => scoreTopic(topic, evidence))
    .filter(Boolean)
    .sort((first, second) => second.score - first.score);
  return rankedTopics.length > 0 ? dropWeakerDiscomfort(rankedTopics) : [UNKNOWN_TOPIC];
}

/**
 * Returns the `{ topic, intent }` pairs of `text`: at least one, the leading one first. The leading
 * intent is `symptomCheck`, whatever the topic, if `text` has a symptom that no rule explains.
 */
export function classifyText(text) {
  const normalizedText = normalizeText(text);
  const [leading, ...others] = rankTopics(normalizedText);
  const needsCheck = hasUnexplainedSymptom(normalizedText, leading);
  return [
    needsCheck ? { ...leading, intent: 'symptomCheck' } : leading,
    ...others.filter(({ score }) => score >= MIN_SECONDARY_SCORE),
  ].map(({ topic, intent }) => ({ topic, intent }));
}
