import { HINTS_BY_TOPIC } from '../vocabulary/hints.js';
import { IDIOMS } from '../vocabulary/idioms.js';
import { RULES_BY_TOPIC } from '../vocabulary/index.js';
import { compilePhrase } from './compilePhrase.js';
import { getClause } from './getClause.js';
import { getQualifier } from './getQualifier.js';

const SYMPTOM_TOPICS = new Set(['urgent', 'pain', 'soreness', 'illness']);
// "Not too heavy" cancels its topic, whereas "not hungry" is still about nutrition.
const NEGATABLE_TOPICS = new Set(['missed', 'too-easy', 'too-hard', 'progress']);
const HINT_WEIGHT = 0.5;
const THIRD_PARTY_EVIDENCE = { topic: 'other', intent: 'sympathy', weight: 2 };
const RECOVERY_EVIDENCE = { topic: 'progress', intent: 'recovery', weight: 1.8 };

const IDIOM_PATTERNS = IDIOMS.map(([phrase, meaning]) => [compilePhrase(phrase, 'g'), meaning]);

function compileRule(topic, { intent = 'general', weight, phrases, near, requires, ...options }) {
  return {
    evidence: { topic, intent, weight },
    patterns: phrases.map((phrase) => compilePhrase(phrase, 'g')),
    nearPattern: near ? compilePhrase(near, 'g') : null,
    requiredPattern: requires ? compilePhrase(requires, 'g') : null,
    ...options,
  };
}

const RULES = [
  ...Object.entries(RULES_BY_TOPIC).flatMap(([topic, rules]) =>
    rules.map((rule) => compileRule(topic, rule)),
  ),
  ...Object.entries(HINTS_BY_TOPIC).map(([topic, phrase]) =>
    compileRule(topic, { weight: HINT_WEIGHT, phrases: [phrase] }),
  ),
];

function replaceIdioms(text) {
  return IDIOM_PATTERNS.reduce((result, [idiom, meaning]) => result.replace(idiom, meaning), text);
}

function hasAffirmedMatch(text, pattern) {
  return [...text.matchAll(pattern)].some((match) => getQualifier(match) !== 'negated');
}

function hasOwnSign(clause, pattern) {
  return [...clause.matchAll(pattern)].some((match) =>
    [null, 'resolved'].includes(getQualifier(match)),
  );
}

function interpretMatch(match, { evidence, ignoresQualifiers }) {
  const qualifier = ignoresQualifiers ? null : getQualifier(match);
  if (qualifier === null) return evidence;
  if (NEGATABLE_TOPICS.has(evidence.topic) && qualifier === 'negated') return null;
  if (!SYMPTOM_TOPICS.has(evidence.topic)) return evidence;
  if (qualifier === 'thirdParty') return THIRD_PARTY_EVIDENCE;
  // An urgent sign that has passed still needs a doctor.
  if (evidence.topic === 'urgent') return qualifier === 'resolved' ? evidence : null;
  return qualifier === 'hypothetical' || evidence.weight === HINT_WEIGHT ? null : RECOVERY_EVIDENCE;
}

function isRuleApplicable({ patterns, requiredPattern, minMatchCount }, text) {
  if (requiredPattern && !hasAffirmedMatch(text, requiredPattern)) return false;
  if (!minMatchCount) return true;
  return patterns.filter((pattern) => hasAffirmedMatch(text, pattern)).length >= minMatchCount;
}

function findRuleEvidence(rule, text) {
  const matches = rule.patterns
    .flatMap((pattern) => [...text.matchAll(pattern)])
    .filter((match) => !rule.nearPattern || hasOwnSign(getClause(match), rule.nearPattern));
  if (matches.length === 0 || !isRuleApplicable(rule, text)) return [];
  return matches.map((match) => interpretMatch(match, rule)).filter(Boolean);
}

/** Returns one `{ topic, intent, weight }` for each vocabulary match in `normalizedText`. */
export function findEvidence(normalizedText) {
  const text = replaceIdioms(normalizedText);
  return RULES.flatMap((rule) => findRuleEvidence(rule, text));
}
