import { memoize } from '../memoize.js';
import { hasPrescription, NUMBER_WORDS } from '../outline/labels.js';

const MAX_HEADER_LENGTH = 48;

const UNIT_PATTERNS = {
  kg: /\b(?:kgs?|kilos?|kilograms?)\b/,
  lb: /\b(?:lbs?|pounds?)\b/,
  s: /\b(?:s|secs?|seconds?)\b/,
  min: /\b(?:mins?|minutes?)\b/,
  km: /\bkm\b/,
  mi: /\b(?:mi|miles)\b/,
  m: /\b(?:m|meters?|metres?)\b/,
  '%': /%|\bpercent(?:age)?\b|\bpct\b/,
};
const ROLE_BY_UNIT = {
  kg: 'load',
  lb: 'load',
  s: 'duration',
  min: 'duration',
  km: 'distance',
  mi: 'distance',
  m: 'distance',
  '%': 'percent',
};
const QUALIFIERS =
  /\b(?:target|goal|planned|prescribed|suggested|recommended|starting|start|working|work(?= sets)|(?:number|no) of|how many|of|in|(?:per|between|each) sets?|range|(?<= )count|(?<=s )to do|approx|mm ss|[01] 10)\b/g;

// The first match wins. Each pattern is tested against the whole header, less units and qualifiers.
const ROLE_PATTERNS = Object.entries({
  week: 'weeks?|wk|week (?:no|number)|woche|semana|semaine',
  day: 'days?|when|(?:training |workout |week ?)day|day (?:no|number|week|the week)|tag|dia|jour|giorno',
  date: 'date',
  title:
    'focus|split|session|routine|title|template|(?:day|workout|session|routine) (?:name|title|type|focus)',
  exercise:
    '(?:main |accessory )?(?:exercises?|excercises?|exersises?|movements?|moves?|lifts?|drills?|activity|stretch)(?: (?:name|title|description|exercise|movement|activity|[\\dabc]))?|ubung(?:en)?|ejercicios?|exercices?|esercizio?|exercicios?|oefening',
  name: 'name|item|station|machine|workouts?|training|what(?: to do)?',
  order: 'order|no|nr|n|num|s no|sr no|seq|ex|label|(?:ex|exercise) (?:no|order|number)',
  group: 'super ?sets?|ss|group|pair(?:ing)?|circuit',
  setNumber: 'set (?:no|number|order|index)',
  scheme:
    'sets? ?(?:x|and|by)? ?rep(?:etition)?s?(?: (?:x |or )?(?:time|duration|load|weight))?|(?:set |rep |set rep )?scheme|s ?x ?r|prescription|protocol|dose|dosage|rx',
  sets: 's|(?:total )?sets?|rounds?|intervals|satze|series?',
  repsMin: 'min reps?|reps? (?:min|low|from)',
  repsMax: 'max reps?|reps? (?:max|high|to)',
  reps: 'r|rep(?:etition)?s?(?: (?:or )?(?:time|duration|hold|distance))*|(?:time|duration) (?:or )?reps|qty|quantity|count|amount|herhalingen|repeticoes|wdh|wiederholungen|repeticiones|ripetizioni',
  repsPerSide: 'reps? (?:per |each )?(?:side|leg|arm)',
  load: 'w|(?:weights?|load(?:ing)?|wt|wgt|resistance)(?: (?:weight|load|intensity|resistance|band|rpe))?|gewicht|peso|carga|charge|poids|carico',
  intensity: 'intensity|effort|rpe (?:1 ?rm|load|rir)|intensity load',
  rpe: '(?:intensity |effort )?rpe',
  rir: 'rir|reps reserve',
  tempo: 'tempo|cadence',
  rest: '(?:rest|recovery|break)(?: (?:time|periods?|interval))?|ri|(?:time )?off|rust|pause|descanso|repos|recupero',
  duration: 'time|duration|(?:time )?on|hold(?: time)?|work(?: time)?',
  distance: 'distance|dist',
  unit: '(?:weight |load )?units?',
  notes:
    '(?:\\w+ ){0,2}(?:notes?|comments?|cues?|tips?|instructions?|remarks?|points|technique)|description|details|form|how to(?: \\w+)*|why|purpose|set ?up',
}).map(([role, source]) => [role, new RegExp(`^(?:${source})$`)]);

// Where no header names a role outright, one that mentions it ("Dumbbell weight") takes it.
const ROLE_KEYWORDS = Object.entries({
  exercise: /exercise|movement/i,
  rpe: /\b(?:rpe|effort)\b/i,
  rir: /\brir\b/i,
  rest: /\b(?:rest|recovery|break)\b/i,
  tempo: /\btempo\b/i,
  load: /\b(?:weights?|wt|load|kgs?|lbs?|how heavy)\b/i,
  reps: /\brep(?:etition)?s?\b|^(?:target|goal)$/i,
  sets: /\b(?:sets|rounds)\b/i,
  duration: /\b(?:duration|hold|seconds|how long)\b/i,
});
const RESULT_WORD = /(?:actual|result|done|complete|achieve|performed|\blog)\w*/i;
const REFERENCE_HEADER =
  /^level|difficulty|rating|priority|per (?:day|week)|weekly|heart|prev|last (?:w|time|ses)|warm|total(?! (?:weight|load))|vol(?:ume)?\b|tonnage|equipment|frequency|progress|incre|body|max|rm\b|\balt|\bsub|swap|regress|easier|harder|\b(?:add|next|step|change|bw|tm|hr|bpm|pr|pb|id|best|seat|pin|speed|incline|tut|tension|pace|setting|page|video|tutorial|link|k?cal(?:orie)?s?)\b/i;

const SET_GROUP_LABEL = /\b(?:top (?:set|single)|back[ -]?(?:off|down)s?(?: sets?)?)\b/;
const SET_LABEL = /\b(?:set|s|round) ?#?(\d{1,2})\b|^(\d{1,2})(?:st|nd|rd|th)(?: set\b|$)/;
const NUMBERED_SET_FIELD = /^(reps?|weight|load|wt|kg|lbs?) ?(\d{1,2})\b/;

const VALUE_ROLES = new Set(
  'scheme sets setNumber setValue reps repsMin repsMax repsPerSide load percent intensity rpe rir tempo rest duration distance'.split(
    ' ',
  ),
);

export function isValueRole(role) {
  return VALUE_ROLES.has(role);
}

export function findUnit(text) {
  const lowerCaseText = text.toLowerCase();
  const units = Object.keys(UNIT_PATTERNS).filter((key) => UNIT_PATTERNS[key].test(lowerCaseText));
  return units.length === 1 ? units[0] : '';
}

function matchRole(text) {
  const words = text.replace(/[^a-z0-9]+/g, ' ').replace(QUALIFIERS, ' ');
  const key = words.replace(/ +/g, ' ').trim();
  return { key, role: ROLE_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] };
}

function classifySingleField(text) {
  const unit = findUnit(text);
  const unitless = Object.values(UNIT_PATTERNS).reduce(
    (rest, unit) => rest.replace(unit, ' '),
    text,
  );
  const { key, role } = matchRole(unitless);
  if (
    unit === '%' &&
    (['load', 'intensity'].includes(role) || /\b(?:e?1 ?rm|rm|tm|max)$/.test(key))
  ) {
    return { role: 'percent', unit };
  }
  const unitRole = key === '' ? ROLE_BY_UNIT[unit] : undefined;
  return { role: matchRole(text).role ?? role ?? unitRole ?? 'other', unit };
}

/** Returns the fields that a header such as "Weight x Reps" or "Tempo / Rest" puts in one cell. */
function listFieldParts(text) {
  const parts = text.split(/ x | and |[/|@,&(:]/).map(classifySingleField);
  const roles = new Set(
    parts.map((part) => part.role).filter((role) => isValueRole(role) && role !== 'setNumber'),
  );
  return parts.length > 1 && roles.size === parts.length ? parts : undefined;
}

function classifyField(text) {
  const field = classifySingleField(text);
  const mayHaveParts = ['scheme', 'other'].includes(field.role) && /\W/.test(text);
  const [, outside, inside] = /^([^(]*)\(?([^)]*)/.exec(text);
  const parts = mayHaveParts && [inside, text, outside].map(listFieldParts).find(Boolean);
  if (parts) return { role: 'scheme', unit: field.unit, parts };
  if (field.role !== 'other' || isReferenceHeader(text.replace('video', ''))) return field;
  return { ...classifySingleField(text.replace(/\(.*\)/, '')), unit: field.unit };
}

/**
 * Returns `{ role, unit, parts, setKey }` for a header cell; an unknown header has role `other`.
 * Columns that describe the same set ("Set 1") or run of sets ("Back-off") share a `setKey`.
 */
export function classifyHeader(header) {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return { role: 'other', unit: '' };
  const text = header
    .normalize('NFD')
    .replace(/\p{M}|['’]s\b/gu, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/(?<=set )[a-z]+/, (word) => NUMBER_WORDS.indexOf(word) + 1 || word)
    .replace(/(?<=weight|load)\(s\)|(?<=weight|load|rest) ?[/&] ?(?:notes?|cues?)$/, '')
    .replace(/[×*]/g, ' x ')
    .replace(/#(?! ?\d)/g, ' no ')
    .replace(/^ no (?=sets|reps)/, '')
    .replace(/[_\s]+/g, ' ');

  const numberedField = NUMBERED_SET_FIELD.exec(text);
  if (numberedField) {
    const field = classifyField(text.replace(NUMBERED_SET_FIELD, '$1'));
    return { ...field, setKey: numberedField[2] };
  }
  const [groupLabel] = SET_GROUP_LABEL.exec(text) ?? [];
  if (groupLabel) {
    const remainder = text.replace(groupLabel, '').trim();
    return {
      ...classifyField(remainder || 'sets'),
      setKey: groupLabel.startsWith('top') ? 'top' : 'backOff',
    };
  }
  const setLabel = SET_LABEL.exec(text);
  if (!setLabel) return classifyField(text);
  const remainder = text.replace(SET_LABEL, '').trim();
  const field = remainder ? classifyField(remainder) : { role: 'setValue', unit: '' };
  return { ...field, setKey: setLabel[1] ?? setLabel[2] };
}

export const getHeaderRole = memoize((header) => classifyHeader(header).role);

/** Such a column records results, maxes or settings, and prescribes nothing. */
export function isReferenceHeader(header) {
  return REFERENCE_HEADER.test(header) || RESULT_WORD.test(header);
}

/** Returns what a column of results records, as "Reps" for "Reps done", or null for any other. */
export function findResultField(header) {
  const isResult = RESULT_WORD.test(header) && !REFERENCE_HEADER.test(header);
  return isResult ? header.replace(RESULT_WORD, '').trim() : null;
}

export function findMentionedRole(header) {
  if (header.length > MAX_HEADER_LENGTH || isReferenceHeader(header)) return undefined;
  return ROLE_KEYWORDS.find(([, keyword]) => keyword.test(header))?.[0];
}

/** Tells whether `header` names or mentions a part of a prescription, such as the sets. */
export function isValueHeader(header) {
  if (/^\d/.test(header) || hasPrescription(header)) return false;
  return isValueRole(getHeaderRole(header)) || isValueRole(findMentionedRole(header));
}

export function isExerciseHeader(header) {
  return getHeaderRole(header) === 'exercise';
}

export function isHeaderRow(cells) {
  const filledCells = cells.filter(Boolean);
  const startsWithNumber = (cell) => /^\d(?! ?rm|st|nd|rd|th)/i.test(cell);
  if (filledCells.length < 2) return false;
  // The only numbers in a header are columns counted from 1, as in "Exercise | Reps | 1 | 2 | 3".
  const numbers = filledCells.filter(startsWithNumber);
  if (numbers.length === 1 || numbers.some((cell, index) => cell !== `${index + 1}`)) return false;
  const roles = new Set(filledCells.map(getHeaderRole));
  const valueRoleCount = [...roles].filter(isValueRole).length;
  const hasNameColumn = roles.has('exercise') || roles.has('name');
  const hasDetailColumn =
    valueRoleCount > 0 || numbers.length > 0 || roles.has('day') || roles.has('week');
  if (valueRoleCount >= 2 || (hasNameColumn && hasDetailColumn)) return true;
  const mentionedRoles = filledCells.filter((cell) => !/\d/.test(cell)).map(findMentionedRole);
  return ['exercise', 'sets', 'reps'].filter((role) => mentionedRoles.includes(role)).length >= 2;
}
