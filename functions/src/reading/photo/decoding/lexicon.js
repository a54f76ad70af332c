import { getCatalogue } from '@chalkpost/domain/exercises/catalogue';
import { createWordSet } from '../../../parser/wordSet.js';
import { groupBy } from '../../arrays.js';

const SCHEDULE_WORDS =
  createWordSet(`monday tuesday wednesday thursday friday saturday sunday mon tue tues wed
  thu thur thurs fri sat sun day week wk today tomorrow daily block phase deload rest off recovery
  active workout session program programme plan training home gym am pm upper lower full body
  strength hypertrophy power cardio conditioning mobility accessory accessories main finisher wod
  metcon skill warm warmup cool cooldown core arm abs`);

const PRESCRIPTION_WORDS =
  createWordSet(`exercise movement set rep round load weight note tempo time cap kg lb
  kilo pound sec second min minute km mile meter metre cal rpe rir rm amrap emom max failure each ea
  per side every superset circuit drop top light heavy easy hard moderate pace between bw db kb bb
  dl rdl ohp alt ext inc calves flyes banded paused one two three four five six eight ten twelve
  kgs lbs dbs ups rds hspu ttb ctb wb du`);

const NOTE_WORDS =
  createWordSet(`a i the and or of on in at to for with without from by as if is it be do go no
  not then than this that you your we all any but so up down out over after before last next first
  same more less only keep slow slowly fast way control controlled brace tight tucked straight form
  focus squeeze breathe elbow knee heel feet add use try stop start finish work build feel good
  great can possible needed optional bottom range depth pain let me know how hi hey here thanks
  coach coaching cue working target both just like make lot now when total repetition`);

// Costs are negative log priors. A word is cheaper the more exercise names contain it.
const COMMON_WORD_COST = 1;
const RARE_WORD_COST = 2.2;

let lexicon;

function addPlural(text) {
  if (/^[a-z]{1,2}$/.test(text)) return [text];
  return [text, /(s|ch|sh|x)$/.test(text) ? `${text}es` : `${text}s`];
}

function createLexicon() {
  const spellings = getCatalogue().records.flatMap((record) => record.spellings);
  const pairs = spellings.flatMap((words) =>
    words.slice(1).map((word, index) => `${words[index]} ${word}`),
  );
  const compounds = pairs
    .filter((pair) => / (up|down|over|back|out)$/.test(pair))
    .map((pair) => pair.replace(' ', ''));

  const wordCosts = new Map();
  const addWord = (word, cost) => addPlural(word).forEach((form) => wordCosts.set(form, cost));
  const rareWords = [...spellings.flat(), ...compounds, ...NOTE_WORDS];
  for (const [word, uses] of groupBy(rareWords, (word) => word)) {
    addWord(word, Math.max(COMMON_WORD_COST, RARE_WORD_COST - Math.log(uses.length) / 2));
  }
  [...SCHEDULE_WORDS, ...PRESCRIPTION_WORDS].forEach((word) => addWord(word, COMMON_WORD_COST));

  const prefixes = [...wordCosts.keys()].flatMap((word) =>
    [...word].map((_, index) => word.slice(0, index + 1)),
  );
  return {
    wordCosts,
    prefixes: new Set(prefixes),
    pairs: new Set(pairs.flatMap(addPlural)),
    names: new Set(spellings.flatMap((words) => addPlural(words.join('')))),
  };
}

/**
 * Returns the `wordCosts` of known words, their `prefixes`, exercise `names` without spaces, and
 * the word `pairs` in those names.
 */
export function getLexicon() {
  lexicon ??= createLexicon();
  return lexicon;
}
