import fc from 'fast-check';

const NAMES = [
  'Back squat',
  'DB bench press',
  'Lat pulldown',
  'RDL',
  'Seated row',
  'Zorblax press',
];
const HEADINGS = ['Monday', 'Wed - Upper', 'Friday'];
const NOTATIONS = [
  ({ name, sets, reps, loadKg }) => `${name} ${sets}x${reps} @ ${loadKg}kg`,
  ({ name, sets, reps, loadKg }) => `${name}: ${sets} sets of ${reps} at ${loadKg} kg`,
  ({ name, sets, reps, loadKg }) => `${name} - ${loadKg}kg - ${reps} reps - ${sets} sets`,
  ({ name, sets, reps, loadKg }) => `${sets} x ${reps} ${name} (${loadKg}kg)`,
];
const FRAGMENTS = `
  squat bench plank run curls push ups Monday Tue day week weeks rest deload superset rounds sets reps
  amrap emom rpe tempo kg lb min s m each same as then and of the usual notes A1 Exercise
  0 1 2 3 8 12 60 2.5 999999 x @ % - / + , . : ; ( ) ? | # * ~~ " 💪 жим
`
  .trim()
  .split(/\s+/);

const exerciseArbitrary = fc
  .record({
    name: fc.constantFrom(...NAMES),
    sets: fc.integer({ min: 1, max: 6 }),
    reps: fc.integer({ min: 1, max: 20 }),
    loadKg: fc.integer({ min: 4, max: 80 }).map((stepCount) => stepCount * 2.5),
    formatLine: fc.constantFrom(...NOTATIONS),
  })
  .map(({ formatLine, ...values }) => ({ values, line: formatLine(values) }));

/** A well-formed program: its `lines`, and the `expectedValues` of each of its exercises. */
export const programArbitrary = fc
  .array(fc.array(exerciseArbitrary, { minLength: 1, maxLength: 5 }), {
    minLength: 1,
    maxLength: HEADINGS.length,
  })
  .map((days) => ({
    lines: days.flatMap((day, index) => [HEADINGS[index], ...day.map(({ line }) => line)]),
    expectedValues: days.flat().map(({ values }) => values),
  }));

const fragmentArbitrary = fc
  .tuple(fc.constantFrom(...FRAGMENTS), fc.constantFrom(' ', ' ', ' ', '', '\n', '\t'))
  .map((parts) => parts.join(''));

/** Any text at all, and text made of the parser's own vocabulary in a random order. */
export const noiseArbitrary = fc.oneof(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), {
  arbitrary: fc.string({ unit: fragmentArbitrary, maxLength: 40, size: 'max' }),
  weight: 4,
});
