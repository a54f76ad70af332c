import { hasSetsByReps } from '../outline/labels.js';
import { findNotationRole } from './cells.js';
import { restoreRangeFromDate } from './dateRanges.js';

const NUMBER = '\\d+(?:\\.\\d+)?';
const NUMBER_OR_RANGE = new RegExp(`^\\+?${NUMBER}(?:-${NUMBER})?$`);
const NUMBER_LIST = new RegExp(`^(${NUMBER}(?: ?[,/;-] ?${NUMBER})+) ?(kgs?|lbs?|%|s)?$`, 'i');
const MAX_BARE_REST_MINUTES = 5;
const MIN_BARE_REST_SECONDS = 10;
const MIN_USUAL_RPE = 5;
// Up to this value, a load could just as well be a rep count.
export const MAX_AMBIGUOUS_LOAD = 20;
export const MAX_USUAL_REPS = 30;
const OWN_UNIT = /kg|lb|kilo|pound|[%#]|rpe|rir|\d ?(?:rm|s)\b/i;
// The last number of "3x8 @ 60", "3x8x60", "3x8, 60" and "3x8 (60)".
const BARE_LOAD = /(?<=(?:@|\bat) ?)[\d.]+(?=$|,)|(?<=^\d+ ?[x×] ?[\d-]+[x×,( ]+)[\d.]+(?=\)?$)/g;
const PART_SEPARATOR = / ?(?:(?<!ma)x|[×*/|@]) ?(?=[\d+]|bw|amrap|max|(?:to )?fail)/i;

function isNumeric(text) {
  return NUMBER_OR_RANGE.test(text);
}

export function appendUnit(text, unit) {
  return isNumeric(text) ? `${text}${unit}` : text;
}

/** Splits "12/10/8" or "60, 70, 80kg" into a value a set. A range such as "8-12" stays whole. */
export function splitPerSetValues(text) {
  const [, numbers, unit = ''] = NUMBER_LIST.exec(text) ?? [];
  if (!numbers || isNumeric(numbers)) return [text];
  return numbers.split(/[,/;-]/).map((number) => `${number.trim()}${unit}`);
}

function normalizeNumbers(text, role) {
  const hasDecimalComma = !['reps', 'sets'].includes(role) && !/\d,\d+[,.]\d|\.\d+,\d/.test(text);
  return (hasDecimalComma ? text.replace(/(?<![x×]\d*)(\d),(\d{1,2})(?!\d)/g, '$1.$2') : text)
    .replace(/^['~≈@x×] ?(?=\d)| [@x×]$/g, '')
    .replace(/(\d)\.0{1,2}(?!\d)/g, '$1')
    .replace(/(?<=(?:[x×]|of) ?\d[^@(,]*) [-–—] (?=[\d.]+ ?(?:kg|lb|%))/i, ' @ ')
    .replace(/(\d) ?(?:[-–—−]|to) ?(?=\d)/g, '$1-');
}

function formatClockTime(text) {
  const [, first, second, third] = /^(\d{0,2}):(\d{2})(?::(\d{2}))?(?: AM)?$/.exec(text) ?? [];
  if (!second) return text;
  // A spreadsheet stores a typed "1:30" as 1:30:00, in hours and minutes.
  const [minutes, seconds] =
    third && Number(first) === 0 && (third !== '00' || Number(second) < 10)
      ? [second, third]
      : [first, second];
  const totalSeconds = Number(minutes) * 60 + Number(seconds);
  return totalSeconds % 60 === 0 ? `${totalSeconds / 60}min` : `${totalSeconds}s`;
}

function readRest(text, unit) {
  if (!isNumeric(text) || unit) return { rest: appendUnit(formatClockTime(text), unit) };
  const amount = parseFloat(text);
  if (amount === 0 || amount >= MIN_BARE_REST_SECONDS) return { rest: `${text}s` };
  if (!Number.isInteger(amount * 4))
    return { rest: `${text}min`, warning: `Check how long the rest of ${text} is.` };
  if (amount <= MAX_BARE_REST_MINUTES) return { rest: `${text}min` };
  return { rest: `${text}min`, warning: `Is the rest ${text} minutes or ${text} seconds?` };
}

function readMeasure(text, unit, assumedUnit) {
  if (Number(text) === 0) return {};
  const warning = isNumeric(text) && !unit ? `The file gives no unit for ${text}.` : undefined;
  return { measure: appendUnit(text, unit || assumedUnit), warning };
}

function readDuration(text, unit) {
  const fields = readMeasure(formatClockTime(text), unit, 's');
  const isAmbiguous = /^\d+:\d+:00$/.test(text);
  return isAmbiguous ? { ...fields, warning: `Check how long ${text} is meant to be.` } : fields;
}

function readLoad(text, unit) {
  if (Number(text) === 0) return {};
  const amount = Number(text);
  if (unit === '%' && amount <= 1.1) return { load: `${Number((amount * 100).toFixed(1))}%` };
  if (!unit && amount < 1 && amount > 0)
    return { load: text, warning: `Is ${text} a weight or a percentage?` };
  return { load: OWN_UNIT.test(text) ? text : text.replace(/\d(?=\D*$)/, `$&${unit}`) };
}

function readEffort(text, unit) {
  if (!isNumeric(text)) return /%|kg|lb/i.test(text) ? { load: text } : { effort: text };
  const amount = parseFloat(text);
  if (amount >= 1 && amount <= 10) {
    const warning = amount < MIN_USUAL_RPE ? `Is ${text} an RPE or reps in reserve?` : undefined;
    return { effort: `RPE ${text}`, warning };
  }
  return readLoad(text, unit || '%');
}

function readScheme(text, unit) {
  if (/^\+?[\d.,/ -]+(?:kgs?|lbs?|%)$|^bw$/i.test(text)) return { load: text };
  if (isNumeric(text) || /^[\d.]+ ?(?:kgs?|lbs?|%) ?[x×] ?[\d-]+$/i.test(text))
    return readSetValue(text, unit);
  return { scheme: text.replace(BARE_LOAD, `$&${unit}`) };
}

const READERS = {
  sets: (text) =>
    /\d ?[x×*] ?\w|sets? (?:of|x)|\d ?(?:min|sec|km)/i.test(text)
      ? { scheme: text }
      : { sets: text },
  reps: (text) => (text === '0' ? {} : { reps: formatClockTime(text) }),
  repsMin: (text) => ({ reps: text }),
  repsMax: (text) => ({ repsMax: text }),
  repsPerSide: (text) => ({ reps: `${text} each side` }),
  scheme: readScheme,
  setValue: readSetValue,
  load: readLoad,
  percent: (text) => ({ percent: readLoad(text, '%').load }),
  intensity: readEffort,
  rpe: (text, unit) =>
    isNumeric(text) && !unit ? { effort: `RPE ${text}` } : readEffort(text, unit),
  rir: (text) => ({ reserve: isNumeric(text) ? `RIR ${text}` : text }),
  tempo: (text) => ({ tempo: text }),
  rest: readRest,
  duration: readDuration,
  distance: (text, unit) => readMeasure(text, unit, 'm'),
};

/** Reads a cell under "Set 1", which may hold reps, a load, or both in either order. */
function readSetValue(text, unit) {
  const [, first, separator, second] =
    /^(.+?) ?([x×*@/(]|(?<=kgs?|lbs?|reps) )(?:at)? ?(\d[^)]*|bw)\)?$/i.exec(text) ?? [];
  const isLoad = (part) => /kg|lb|%|bw|\./i.test(part);
  if (!first && isLoad(text)) return readLoad(text, unit);
  if (!first) return isNumeric(text) ? { bareValue: text } : READERS.reps(text);
  const isMarked = separator === '@' || isLoad(first) || isLoad(second);
  const isLoadFirst = isMarked ? isLoad(first) : parseFloat(first) > parseFloat(second);
  const [load, reps] = isLoadFirst ? [first, second] : [second, first];
  const isAmbiguous = !isMarked && parseFloat(load) <= MAX_AMBIGUOUS_LOAD;
  const warning = isAmbiguous ? `In "${text}", check which is the weight.` : undefined;
  return { reps, ...readLoad(load, unit), warning };
}

/** Reads "3 / 8 / 60" by the `parts` of a header such as "Sets / Reps / kg", or returns null. */
function readParts(text, parts, unit) {
  const pieces = text.split(PART_SEPARATOR);
  const roles = pieces.map((piece, index) => parts[index]?.role ?? findNotationRole(piece));
  const fitsRole = (role, index) =>
    role && (role !== 'sets' || /^\d(?:-\d)?$|^10$/.test(pieces[index]));
  // The parser reads the customary notation, with any remarks around it.
  const isCustomary =
    roles[0] === 'sets' && hasSetsByReps(text) && [undefined, 'load'].includes(roles[2]);
  if (pieces.length < 2 || isCustomary || !roles.every(fitsRole)) return null;
  const fields = roles.map((role, index) =>
    READERS[role](pieces[index], parts[index]?.unit || (role === 'load' ? unit : '')),
  );
  return Object.assign({}, ...fields, { warning: fields.find(({ warning }) => warning)?.warning });
}

/** Returns the prescription fields that `cell` sets, plus `warning` if its reading is a guess. */
export function readValueCell(cell, { role, parts, unit: columnUnit }, loadUnit) {
  const unit = columnUnit || (['load', 'setValue', 'scheme'].includes(role) ? loadUnit : '');
  const restored = restoreRangeFromDate(cell);
  const text = normalizeNumbers(restored.text, role);
  const fields = (parts && readParts(text, parts, unit)) || READERS[role](text, unit);
  return { ...fields, warning: restored.warning ?? fields.warning };
}
