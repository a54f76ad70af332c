import { auditExercises } from './exercises.js';
import { auditNames } from './names.js';
import { auditNeighbours } from './neighbours.js';
import { auditNotes } from './notes.js';
import { auditSecondExercises } from './secondExercises.js';
import { auditSingleSets } from './singleSets.js';

const AUDITS = [
  auditExercises,
  auditNames,
  auditSecondExercises,
  auditNeighbours,
  auditNotes,
  auditSingleSets,
];

/** Stage 5: gives a warning to each statement whose reading the text around it puts in question. */
export function auditStatements(statements) {
  return AUDITS.reduce((current, applyAudit) => applyAudit(current), statements);
}
