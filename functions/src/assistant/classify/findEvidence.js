import { IDIOMS } from '../vocabulary/idioms.js';
import { RULES_BY_TOPIC } from '../vocabulary/index.js';
import { compilePhrase } from './compilePhrase.js';
import { getQualifier } from './getQualifier.js';

const SYMPTOM_TOPICS = new Set(['urgent', 'pain', 'soreness', 'illness']);
const THIRD_PARTY_EVIDENCE = { topic: 'other', intent: 'sympathy', weight: 2 };
const RECOVERY_EVIDENCE = { topic: 'progress', intent: 'recovery', weight: 1.8 };

const IDIOM_PATTERNS = IDIOMS.map(([phrase, meaning]) => [compilePhrase(phrase, 'g'), meaning]);

const RULES = Object.entries(RULES_BY_TOPIC).flatMap(([topic, rules]) =>
  rules.map(({ intent = 'general', weight, phrases, requires, ignoresQualifiers = false }) => ({
    evidence: { topic, intent, weight },
    patterns: phrases.map((phrase) => compilePhrase(phrase, 'g')),
    requiredPattern: requires ? compilePhrase(requires, 'g') : null,
    ignoresQualifiers,
  })),
);

function replaceIdioms(text) {
  return IDIOM_PATTERNS.reduce((result, [idiom, meaning]) => result.replace(idiom, meaning), text);
}

function isRuleApplicable({ requiredPattern }, text) {
  if (!requiredPattern) return true;
  return [...text.matchAll(requiredPattern)].some((match) => getQualifier(match) !== 'negated');
}

function interpretMatch(match, { evidence, ignoresQualifiers }) {
  const qualifier = ignoresQualifiers ? null : getQualifier(match);
  if (qualifier === null) return evidence;
  if (!SYMPTOM_TOPICS.has(evidence.topic)) return qualifier === 'negated' ? null : evidence;
  if (qualifier === 'thirdParty') return THIRD_PARTY_EVIDENCE;
  // An urgent sign that has passed still needs a doctor.
  if (evidence.topic === 'urgent') return qualifier === 'resolved' ? evidence : null;
  return qualifier === 'hypothetical' ? null : RECOVERY_EVIDENCE;
}

/** Returns one `{ topic, intent, weight }` for each vocabulary match in `normalizedText`. */
export function findEvidence(normalizedText) {
  const text = replaceIdioms(normalizedText);
  return RULES.filter((rule) => isRuleApplicable(rule, text)).flatMap((rule) =>
    rule.patterns
      .flatMap((pattern) => [...text.matchAll(pattern)])
      .map((match) => interpretMatch(match, rule))
      .filter(Boolean),
  );
}
