import { MAX_EXERCISE_NAME_LENGTH, RANGES } from '@chalkpost/domain/limits';
import { slotContentSchema } from '@chalkpost/domain/schemas/program';
import { getStatementText } from '../context/statements.js';
import { createRangeDoubt } from '../doubts.js';
import { getLineNumberAt } from '../lines/joinWrappedLines.js';
import { isContentWord, sliceText } from '../segments/terms.js';
import { GROUP_WORDS } from '../segments/vocabulary.js';

const CONFIDENCE_BY_CERTAINTY = { known: 0.98, likely: 0.92, unknown: 0.8 };
const RANGES_BY_FIELD = Object.entries({
  sets: RANGES.sets,
  repsMin: RANGES.reps,
  repsMax: RANGES.reps,
  loadKg: RANGES.loadKg,
  seconds: RANGES.seconds,
  distanceM: RANGES.distanceM,
  percentOfMax: RANGES.percentOfMax,
  rpe: RANGES.rpe,
  rir: RANGES.rir,
  restSeconds: RANGES.restSeconds,
});

function isWithinRanges(values) {
  const areCountsWhole = [values.sets, values.repsMin, values.repsMax].every((count) =>
    Number.isInteger(count ?? 0),
  );
  return (
    areCountsWhole &&
    RANGES_BY_FIELD.every(
      ([field, { min, max }]) => (values[field] ?? min) >= min && (values[field] ?? min) <= max,
    )
  );
}

/** The schema words the problem; the cheap test before it keeps the schema off the usual path. */
function listRangeDoubts(slot) {
  const isValid =
    slot.name.length <= MAX_EXERCISE_NAME_LENGTH &&
    [slot, ...(slot.setTargets ?? [])].every(isWithinRanges);
  const issue = isValid ? null : slotContentSchema.safeParse(slot).error?.issues[0];
  return issue ? [createRangeDoubt(issue.message)] : [];
}

const areEqualTargets = (first, second) =>
  Object.keys(first).every((field) => first[field] === second[field]);

/** The words of a block ("for time", "EMOM 10 min") say more than the sets that it gives. */
function listBlockNotes(block) {
  const saysMore = ({ terms }) =>
    block.isInterval ||
    block.isTimeCapped ||
    terms.some(
      (term) =>
        (isContentWord(term) && !GROUP_WORDS.has(term.value)) ||
        term.label === 'cap' ||
        term.value === 'time' ||
        term.amount?.max > term.amount?.min,
    );
  return block.statements.filter(saysMore).map(getStatementText);
}

/** Returns `{ slot, notes, doubts, ownLineNumbers }` for an exercise and its prescription. */
export function buildSlot(exercise, prescription, sourceLines) {
  const { name, line, parts, block } = exercise;
  const { targets, setCount } = prescription;
  const listNumbers = (statements) => statements.flatMap((statement) => statement.line.numbers);
  const ownLineNumbers = [...new Set(listNumbers(parts))];
  const slot = {
    name: name.text ?? sliceText(line.text, name.terms),
    kind: prescription.kind,
    sets: setCount,
    ...targets[0],
    setTargets:
      targets.length === setCount && !targets.every((target) => areEqualTargets(target, targets[0]))
        ? targets
        : null,
    loadUnit: prescription.loadUnit,
    restSeconds: prescription.restSeconds,
    rir: prescription.rir,
    tempo: prescription.tempo,
    perSide: prescription.perSide,
    group: null,
    notes: null,
    line: getLineNumberAt(line, name.terms[0].start),
    lineNumbers: [...new Set([...ownLineNumbers, ...listNumbers(block?.statements ?? [])])].sort(
      (first, second) => first - second,
    ),
    sourceLine: ownLineNumbers.map((number) => sourceLines[number - 1]).join('\n'),
    confidence: CONFIDENCE_BY_CERTAINTY[name.certainty],
    reviewState: 'ok',
  };
  return {
    slot,
    ownLineNumbers,
    notes: [
      ...(block?.firstMember === exercise ? listBlockNotes(block) : []),
      ...prescription.notes,
    ],
    doubts: [...listRangeDoubts(slot), ...exercise.doubts, ...prescription.doubts],
  };
}
