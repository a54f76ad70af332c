import { createWordSet, hasWordIn } from '../wordSet.js';
import { isWord } from './terms.js';

/** A heading starts a new day only if it ranks at least as high as the one that began the last. */
export const HEADING_RANKS = { notes: 0, section: 1, title: 2, muscle: 3, workout: 4, explicit: 5 };

const WORKOUT_WORDS = createWordSet('push pull upper lower full fullbody body day');
const MUSCLE_WORDS = createWordSet(`
  chest back legs leg arms arm shoulders shoulder delts biceps bicep bis bi triceps tricep tris tri
  glutes glute booty quads quad hamstrings hamstring hams posterior anterior torso limbs
`);
const SECTION_WORDS = createWordSet(`
  warm_up cool_down main core abs ab abdominals obliques calves forearms traps lats neck
  finisher finishers burnout accessory accessories assistance supplemental auxiliary isolation
  compound compounds primary secondary strength power hypertrophy endurance conditioning cardio hiit
  metcon wod skill skills mobility flexibility stretching stretches activation prep prehab rehab
  plyometrics plyos balance stability weightlifting gymnastics lifting weights calisthenics
  workout session training routine exercises lifts movements drills am pm morning afternoon evening
  superset circuit block part phase optional bonus extra extras gym home
`);
const NOTES_WORDS = createWordSet(`
  notes note tips progression nutrition diet goals goal guidelines rules reminders maxes prs pbs
  variations alternatives substitutions cues flags mistakes glossary records stats principles overload instructions summary equipment supplements macros benefits
`);
const NEUTRAL_WORDS = createWordSet(`
  and n or the of a b c d i ii iii work lift heavy light medium volume focus focused dominant total
  emphasis chain dynamic static general specific key current progressive important personal form
  safety kb db bodyweight pump horizontal vertical rear pre post today's todays my
`);

const MAX_HEADING_WORDS = 7;

function isHeadingWord({ value }) {
  return [WORKOUT_WORDS, MUSCLE_WORDS, SECTION_WORDS, NOTES_WORDS].some((set) => set.has(value));
}

/** "Conditioning A" and "Strength 2" are workouts, though "Circuit A" and "Part 2" are not. */
function isLetteredWorkout(terms) {
  const isLettered = /^[a-d]$/.test(terms.at(-1).value) || terms.at(-1).type === 'quantity';
  return (
    isLettered && /^(conditioning|strength|cardio|hypertrophy|power|gym|home)$/.test(terms[0].value)
  );
}

/** Returns the rank of `terms` as a heading, such as "Push day" or "Warm up", or null. */
export function rankHeading(allTerms) {
  const endIndex = allTerms.findIndex(
    (term, index) =>
      index > 0 && (term.type === 'open' || term.value === ':' || term.value === '-'),
  );
  const terms = endIndex < 0 ? allTerms : allTerms.slice(0, endIndex);
  const words = terms.filter(isWord);
  if (words.length === 0 || words.length > MAX_HEADING_WORDS) return null;
  const knownCount = words.filter(isHeadingWord).length;
  const otherCount = words.filter((word) => !NEUTRAL_WORDS.has(word.value)).length - knownCount;
  const isNamedDay =
    words.at(-1).value === 'day' &&
    words.length <= 4 &&
    !/^(a|per|every|each|good|great|nice|all|the|other|next|that)$/.test(words.at(-2)?.value);
  if (isNamedDay) return HEADING_RANKS.workout;
  if (
    allTerms.length === 2 &&
    allTerms[1].value === ':' &&
    /^(rest|intensity|tempo)$/.test(words[0].value)
  )
    return HEADING_RANKS.notes;
  if (knownCount === 0 || otherCount >= knownCount) return null;
  if (hasWordIn(words, NOTES_WORDS)) return HEADING_RANKS.notes;
  if (
    words.some(({ value }) => /^(warm up|cool down|finisher|superset|accessor\w+)$/.test(value))
  ) {
    return HEADING_RANKS.section;
  }
  const isBodyRegion =
    /^(upper|lower)$/.test(words[0].value) && /^(back|chest|abs)$/.test(words[1]?.value);
  if ((hasWordIn(words, WORKOUT_WORDS) && !isBodyRegion) || isLetteredWorkout(terms))
    return HEADING_RANKS.workout;
  return hasWordIn(words, MUSCLE_WORDS) ? HEADING_RANKS.muscle : HEADING_RANKS.section;
}
