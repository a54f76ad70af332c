import { VARIANT_WORDS } from '../segments/vocabulary.js';
import { createWordSet, hasWordIn } from '../wordSet.js';

const DUMBBELL_WORDS = createWordSet('db dbs dumbbell dumbbells dumbell dumbells kb kettlebell');
const LOADED_WORDS = createWordSet(`
  barbell bb cable cables machine smith ez weighted weight landmine plate sled sandbag trap hex loaded
`);
const UNLOADED_WORDS = createWordSet(
  'bodyweight trx ring rings band banded air wall jump jumping reaches mobility',
);
const LOADED_MOVEMENT_WORDS = createWordSet(`
  press presses curl curls row rows fly flys flyes flies extension extensions ext pulldown pulldowns
  pushdown pushdowns shrug shrugs clean snatch jerk carry
`);

const UNLOADED_MOVEMENT_WORDS = createWordSet(`
  ab abs core up ups stretch stretches circles rolls jumps hops bounds kicks taps touches crawl drill
  drills pose twists rotations swings skips reaches rocks breathing cars mobility
`);
const UNILATERAL_WORDS = createWordSet(
  'single one 1arm 1leg side split sl sa unilateral alternating',
);

/** Describes what the numbers of an exercise are likely to mean, from its name. */
export function describeExercise(name) {
  const entry = name?.entry;
  const words = name?.terms ?? [];
  const isVariant = name?.certainty !== 'known' || words.some(({ type }) => type !== 'word');
  const namesDumbbells = hasWordIn(words, DUMBBELL_WORDS);
  const namesLoad = namesDumbbells || hasWordIn(words, LOADED_WORDS);
  const isLoadedByDefault = entry
    ? entry.kind === 'weighted'
    : hasWordIn(words, LOADED_MOVEMENT_WORDS);
  // "Seated rowing" and "T-bar rowing" are lifts.
  const isRowingLift =
    entry?.id === 'rowing-machine' &&
    words.at(-1).value === 'rowing' &&
    hasWordIn(words, VARIANT_WORDS);
  const isCardio = entry?.pattern === 'cardio' && !isRowingLift;
  return {
    isWeighted: isVariant
      ? namesLoad || isRowingLift || (isLoadedByDefault && !hasWordIn(words, UNLOADED_WORDS))
      : isLoadedByDefault,
    isBodyweight:
      entry?.kind === 'bodyweight' &&
      !namesLoad &&
      !/^(lunge|calf|bridge|hinge)$/.test(entry.pattern),
    isBarbell: entry?.equipment === 'barbell' && !namesDumbbells,
    isOlympic: entry?.pattern === 'olympic',
    isMachine: entry?.equipment === 'machine',
    isDumbbell: namesDumbbells || entry?.equipment === 'dumbbell' || entry?.pattern === 'lunge',
    isCardio,
    isUnknown:
      !entry &&
      !namesLoad &&
      !hasWordIn(words, UNLOADED_WORDS) &&
      !hasWordIn(words, UNLOADED_MOVEMENT_WORDS),
    isStretch: entry?.pattern === 'stretch',
    isAssisted: words.some(({ value }) => value === 'assisted'),
    isUnilateral: entry?.pattern === 'lunge' || hasWordIn(words, UNILATERAL_WORDS),
    isNamed: Boolean(name),
    isHold:
      (entry?.kind === 'timed' &&
        !isCardio &&
        (!isVariant || /^(planks?|stretch|sit|hang)$/.test(words.at(-1).value))) ||
      /^holds?$/.test(words.at(-1)?.value),
    isMeasuredInMinutes: entry?.kind === 'timed' && !/swim|sprint|shuttle|stride/.test(entry.id),
    usesBox: words.some(({ value }) => /^(box|step|deficit|block|hurdle)$/.test(value)),
  };
}
