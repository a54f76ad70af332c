import { webUrlSchema } from '@chalkpost/domain/schemas/program';
import { getLineNumberAt } from '../lines/joinWrappedLines.js';
import { getStatementText } from '../statements.js';
import { isContentWord, sliceText } from '../terms.js';
import { isWeight } from '../values.js';
import { GROUP_WORDS } from '../vocabulary.js';

const CONFIDENCE_BY_CERTAINTY = { known: 0.98, likely: 0.92, unknown: 0.8 };

function areAllEqual([first, ...others]) {
  const equalsFirst = (target) =>
    Object.keys(first).every((field) => target[field] === first[field]);
  return others.every((target) => target === first || equalsFirst(target));
}

function listLineNumbers(statements) {
  const numbers = new Set();
  for (const { line } of statements) line.numbers.forEach((number) => numbers.add(number));
  return [...numbers].sort((first, second) => first - second);
}

function saysMoreThanRounds(term) {
  const isRemark = isContentWord(term) && !GROUP_WORDS.has(term.value);
  return (
    isRemark ||
    isWeight(term) ||
    term.label === 'cap' ||
    term.value === 'time' ||
    term.amount?.max > term.amount?.min
  );
}

/** The words of a block ("for time", "EMOM 10 min") are kept on its first member. */
export function listBlockNotes(exercise) {
  const { block } = exercise;
  if (block?.firstMember !== exercise) return [];
  const isNoteworthy = ({ terms }) =>
    block.isInterval || block.isTimeCapped || terms.some(saysMoreThanRounds);
  return block.statements.filter(isNoteworthy).map(getStatementText);
}

/** A link on an exercise's line, or in a note right below it, is its demonstration video. */
function findDemoUrl(exercise, { link }) {
  const url =
    link ?? exercise.notes.map(({ text }) => /https?:\/\/\S+/i.exec(text)?.[0]).find(Boolean);
  return url && webUrlSchema.safeParse(url).success ? url : null;
}

/** Builds the slot of an exercise, as yet without its group, its notes and its warnings. */
export function buildSlot(exercise, prescription, sourceLines) {
  const { name, line, parts, block } = exercise;
  const { targets, setCount } = prescription;
  const [firstTarget] = targets;
  const ownLineNumbers = listLineNumbers(parts);
  return {
    name: name.text ?? sliceText(line.text, name.terms),
    kind: prescription.kind,
    sets: setCount,
    repsMin: firstTarget.repsMin,
    repsMax: firstTarget.repsMax,
    loadKg: firstTarget.loadKg,
    loadUnit: prescription.loadUnit,
    seconds: firstTarget.seconds,
    distanceM: firstTarget.distanceM,
    percentOfMax: firstTarget.percentOfMax,
    rpe: firstTarget.rpe,
    toFailure: firstTarget.toFailure,
    setTargets:
      targets.length === setCount && !areAllEqual(targets)
        ? targets.map((target) => ({ ...target }))
        : null,
    restSeconds: prescription.restSeconds,
    rir: prescription.rir,
    tempo: prescription.tempo,
    perSide: prescription.perSide,
    group: null,
    notes: null,
    demoUrl: findDemoUrl(exercise, prescription),
    line: getLineNumberAt(line, name.terms[0].start),
    lineNumbers: block ? listLineNumbers([...parts, ...block.statements]) : ownLineNumbers,
    sourceLine: ownLineNumbers.map((number) => sourceLines[number - 1]).join('\n'),
    confidence: CONFIDENCE_BY_CERTAINTY[name.certainty],
    reviewState: 'ok',
    reasons: [],
  };
}
