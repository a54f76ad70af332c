import { getCatalogue } from '@chalkpost/domain/exercises/catalogue';

const SCHEDULE_WORDS = `monday tuesday wednesday thursday friday saturday sunday mon tue tues wed
  thu thur thurs fri sat sun day week wk today tomorrow daily block phase deload rest off recovery
  active workout session program programme plan training home gym am pm upper lower full body
  strength hypertrophy power cardio conditioning mobility accessory accessories main finisher wod
  metcon skill warm warmup cool cooldown core arm ab`;

const PRESCRIPTION_WORDS = `exercise movement set rep round load weight note tempo time cap kg lb
  kilo pound sec second min minute km mile meter metre cal rpe rir rm amrap emom max failure each ea
  per side every superset circuit drop top light heavy easy hard moderate pace between bw db kb bb
  dl rdl ohp alt ext inc calves flyes banded paused one two three four five six eight ten twelve`;

const NOTE_WORDS = `a i the and or of on in at to for with without from by as if is it be do go no
  not then than this that you your we all any but so up down out over after before last next first
  same more less only keep slow slowly fast way control controlled brace tight tucked straight form
  focus squeeze breathe elbow knee heel feet add use try stop start finish work build feel good
  great can possible needed optional bottom range depth pain let me know how hi hey here thanks`;

let lexicon;

function createLexicon() {
  const spellings = getCatalogue().records.flatMap((record) => record.spellings);
  const baseWords = [SCHEDULE_WORDS, PRESCRIPTION_WORDS, NOTE_WORDS]
    .flatMap((list) => list.split(/\s+/))
    .concat(spellings.flat());
  const pairs = spellings.flatMap((words) =>
    words.slice(1).map((word, index) => `${words[index]} ${word}`),
  );
  const compounds = pairs
    .filter((pair) => / (up|down|over|back|out)$/.test(pair))
    .map((pair) => pair.replace(' ', ''));
  const words = new Set([...baseWords, ...compounds].flatMap(addPlural));
  const prefixes = [...words].flatMap((word) => [...word].map((_, end) => word.slice(0, end + 1)));
  return { words, prefixes: new Set(prefixes), pairs: new Set(pairs.flatMap(addPlural)) };
}

function addPlural(text) {
  if (text.length === 1) return [text];
  return [text, /(s|ch|sh|x)$/.test(text) ? `${text}es` : `${text}s`];
}

/** Returns the known `words`, their `prefixes`, and the word `pairs` of exercise names. */
export function getLexicon() {
  lexicon ??= createLexicon();
  return lexicon;
}
