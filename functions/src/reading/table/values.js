import { hasSetsByReps } from '../outline/labels.js';
import { findNotationRole } from './cells.js';
import { restoreRangeFromDate } from './dateRanges.js';

const NUMBER = '\\d+(?:\\.\\d+)?';
const NUMBER_OR_RANGE = new RegExp(`^\\+?${NUMBER}(?:-${NUMBER})?$`);
const NUMBER_LIST = new RegExp(`^(${NUMBER}(?: ?[,/;-] ?${NUMBER})+) ?(kgs?|lbs?|%|s)?$`, 'i');
// The commas of "60,70,80", "42.5,45" and "60,70" separate sets.
const COMMA_LIST = /\d,\d+[,.]\d|\.\d+,\d|[05],[1-46-9]0/;
const MAX_BARE_REST_MINUTES = 5;
const MIN_BARE_REST_SECONDS = 10;
const MIN_USUAL_RPE = 5;
// Up to this value, a load could just as well be a rep count.
export const MAX_AMBIGUOUS_LOAD = 20;
export const MAX_USUAL_REPS = 30;
const OWN_UNIT = /kg|lb|kilo|pound|[%#]|rpe|rir|\d ?rm\b/i;
// The last number of "3x8 @ 60", "3x8x60", "3x8, 60" and "3x8 (60)".
const BARE_LOAD = /(?<=(?:@|\bat) ?)[\d.]+(?=$|,)|(?<=^\d+ ?[x×] ?[\d-]+[x×,( ]+)[\d.]+(?=\)?$)/g;
// Matches before the rating of "≤8", "7/10" and "Hard (8)", but not of "Zone 2" or "2 RIR".
const RATING_START =
  /(?<=^\W*|^\D*\()(?=(?:10|\d)\b(?![\d. -]*(?:r[ie]|rm|in|sec|mi|mph|k[mp]|left|short|from)))/i;
const QUALIFIED_COUNT =
  /^([\d-]+)(?: (?:working|work|hard|total|sets?))*(?: ((?:per|each) (?:side|leg|arm))| \((.*warm.*|\D*)\))?$/i;
// The second part of "5 (3)" and of "40:20".
const LAST_PART = / \(([\d.-]+)\)$|(?<=^\d\d):(\d+)$/;
const PART_SEPARATOR = / ?(?:(?<!ma)x|[×*/|@]|(?<=[ s]):) ?(?=[\d+]|bw|amrap|max|(?:to )?fail)/i;

function isNumeric(text) {
  return NUMBER_OR_RANGE.test(text);
}

export const hasTarget = (fields) =>
  ['reps', 'scheme', 'bareValue', 'measure'].some((key) => fields[key]);

export const hasLoad = ({ load, bareValue, scheme }) =>
  Boolean(load ?? bareValue) || /@|kg|lb|[x×].*[x×]/i.test(scheme);

export function appendUnit(text, unit) {
  return isNumeric(text) ? `${text}${unit}` : text;
}

/** Splits "12/10/8" or "60, 70, 80kg" into a value a set. A range such as "8-12" stays whole. */
export function splitPerSetValues(text) {
  const [, numbers, unit = ''] = NUMBER_LIST.exec(text) ?? [];
  if (!numbers || isNumeric(numbers)) return [text];
  const separator = /[,/;]/.test(numbers) ? /[,/;]/ : '-';
  return numbers.split(separator).map((number) => `${number.trim()}${unit}`);
}

function normalizeNumbers(text, role) {
  const hasDecimalComma = !['reps', 'sets'].includes(role) && !COMMA_LIST.test(text);
  return (hasDecimalComma ? text.replace(/(?<![x×]\d*)(\d),(\d{1,2})(?!\d)/g, '$1.$2') : text)
    .replace(/^['~≈@x×] ?(?=\d)| [@x×]$|(?<=^1),(?=\d{3}\b)/g, '')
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
  if (!unit || OWN_UNIT.test(text)) return { load: text };
  return { load: text.replace(/(\d)(?:s\b)?(?=\D*(?:\(|$))/, `$1${unit}`) };
}

function labelRating(text, scale) {
  return text.toUpperCase().includes(scale) ? text : text.replace(RATING_START, `${scale} `);
}

function readEffort(text, unit) {
  if (/kg|lb/i.test(text)) return { load: text };
  if (text.includes('%')) return { percent: text };
  if (!isNumeric(text)) return { effort: labelRating(text, 'RPE') };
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

function readSets(text) {
  if (/\d ?[x×*] ?\w|sets? (?:of|x)|\d ?(?:min|sec|km)/i.test(text)) return { scheme: text };
  const [, sets = text, side, remark] = QUALIFIED_COUNT.exec(text) ?? [];
  return { sets, note: side ?? remark };
}

const READERS = {
  sets: readSets,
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
  rir: (text) => ({ reserve: labelRating(text, 'RIR') }),
  tempo: (text) => ({ tempo: text }),
  rest: readRest,
  duration: readDuration,
  distance: (text, unit) => readMeasure(text, unit, 'm'),
};

/** Reads a cell under "Set 1", which may hold reps, a load, or both in either order. */
function readSetValue(text, unit) {
  const [, first, separator, second] =
    /^(.+?) ?([x×*@/(]|(?<=kgs?|lbs?|reps) )(?:at)? ?(\d[^)]*|bw)\)?$/i.exec(text) ?? [];
  const isLoad = (part) => /kg|lb|%|bw|[.+]\d/i.test(part);
  if (!first && isLoad(text)) return readLoad(text, unit);
  if (!first) return isNumeric(text) ? { bareValue: text } : READERS.reps(text);
  const isMarked = separator === '@' || isLoad(first) || isLoad(second);
  const isLoadFirst = isMarked ? isLoad(first) : parseFloat(first) > parseFloat(second);
  const [load, reps] = isLoadFirst ? [first, second] : [second, first];
  const isAmbiguous =
    !isMarked && (parseFloat(load) <= MAX_AMBIGUOUS_LOAD || /[a-z] \(/.test(text));
  const warning = isAmbiguous ? `In "${text}", check which is the weight.` : undefined;
  return { reps, ...readLoad(load, unit), warning };
}

/** Reads "3 / 8 / 60" by the `parts` of a header such as "Sets / Reps / kg", or returns null. */
function readParts(text, parts, unit) {
  const splitParts = (item) => item.replace(LAST_PART, '/$1$2').split(PART_SEPARATOR);
  // The sets of "60x10, 70x8" give a list for each part.
  const pairs = text.split(/[,;] /).map(splitParts);
  const isList = pairs.every((pair) => pair.length === 2 && pair.every(isNumeric));
  const pieces = isList
    ? [0, 1].map((i) => pairs.map((pair) => pair[i]).join('/'))
    : splitParts(text);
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
  const mayBeReversed = roles[1] === 'sets' && parseFloat(pieces[1]) > parseFloat(pieces[0]);
  const warning = mayBeReversed
    ? `In "${text}", check which number is the sets.`
    : fields.find((field) => field.warning)?.warning;
  return Object.assign({}, ...fields, { warning });
}

/** A single value under "Tempo / Rest" or "Load / RPE" is the field that its notation shows. */
function choosePartRole(text, parts) {
  const roles = parts.map((part) => part.role);
  const shownRole = findNotationRole(text)?.replace('duration', 'rest');
  if (roles.includes(shownRole)) return shownRole;
  return roles.some((role) => /^(?:sets|reps|scheme)/.test(role)) ? 'scheme' : roles[0];
}

/** Returns the fields that `cell` sets, any `note` beside them, and a `warning` for a guess. */
export function readValueCell(cell, { role, parts, unit: columnUnit }, loadUnit) {
  const unit = columnUnit || (['load', 'setValue', 'scheme'].includes(role) ? loadUnit : '');
  const restored = restoreRangeFromDate(cell);
  const text = normalizeNumbers(restored.text, role);
  const readWhole = READERS[parts ? choosePartRole(text, parts) : role];
  const fields = (parts && readParts(text, parts, unit)) ?? readWhole(text, unit);
  return { ...fields, warning: restored.warning ?? fields.warning };
}
