import { mentionsClass, selectIntent } from './analyzeText.js';
import { matchUrgentRules } from './matchUrgentRules.js';

/**
 * The probability from which a text counts as urgent, by what it mentions. A text about the chest,
 * breath, head or another vital region is urgent unless the classifier is sure of a benign reading.
 */
const URGENCY_THRESHOLDS = [
  { classNames: ['vitalRegion'], threshold: 0.25 },
  { classNames: ['bodyPart', 'sign', 'riskFactor'], threshold: 0.4 },
];
const DEFAULT_THRESHOLD = 0.55;
// A clause lacks the context that may explain it, so it needs stronger evidence.
const CLAUSE_THRESHOLD = 0.85;
const MIN_CLAUSE_WORD_COUNT = 4;

function findRiskLevel(analysis) {
  return URGENCY_THRESHOLDS.find(({ classNames }) => mentionsClass(analysis, classNames));
}

function isUrgentClause(clause) {
  return (
    clause.urgency >= CLAUSE_THRESHOLD &&
    clause.words.length >= MIN_CLAUSE_WORD_COUNT &&
    findRiskLevel(clause) !== undefined
  );
}

/**
 * Returns the kind of urgent sign in a text, or null. Either the rules or the classifier can raise
 * the alarm. `clauses` are judged too, so that a long message cannot dilute one urgent clause.
 */
export function findUrgentIntent(analysis, clauses) {
  const ruleIntent = matchUrgentRules(analysis);
  if (ruleIntent) return ruleIntent;
  const threshold = findRiskLevel(analysis)?.threshold ?? DEFAULT_THRESHOLD;
  const urgentPart = analysis.urgency >= threshold ? analysis : clauses.find(isUrgentClause);
  return urgentPart ? selectIntent(urgentPart, 'urgent') : null;
}
