import { listDistinct, splitBefore } from '../arrays.js';
import { auditSetCounts } from './audit.js';
import { createLine } from './rows.js';
import {
  appendUnit,
  hasTarget,
  MAX_AMBIGUOUS_LOAD,
  MAX_USUAL_REPS,
  splitPerSetValues,
} from './values.js';

const LABELLED_NOTE = /^(?!rest|tempo|rpe|rir|load|weight:)[^:]+: /i;
const CONDITION = /(?:^|(?<=\.) )(If .*?(?:\.(?= )|$)) ?/;
const NOTED_VALUE = /\d ?(?:[x×] ?\d|kg|lb|%)|\b(?:rpe|rir|rest|tempo|superset|sets? of)\b/i;
const LOAD_UNIT = /kg|lb|%/i;
const SCHEME = /^(\d+(?:-\d+)?) ?(?:[x×*]|sets? (?:of|x)) ?([^x×*@]+|max)$/i;

/** A bare number under "Week 1" or "Set 1" is the reps, or the load if the reps are known. */
function resolveBareValue({ bareValue, ...fields }, loadUnit) {
  if (!bareValue || bareValue === '0') return fields;
  const question = `Is ${bareValue} the reps or the weight?`;
  if (!fields.reps && !fields.scheme) {
    return {
      ...fields,
      reps: bareValue,
      warning: fields.sets && parseFloat(bareValue) <= MAX_USUAL_REPS ? fields.warning : question,
    };
  }
  const isAmbiguous =
    !loadUnit && parseFloat(bareValue) <= MAX_AMBIGUOUS_LOAD && !bareValue.includes('.');
  return {
    ...fields,
    load: appendUnit(bareValue, loadUnit),
    warning: isAmbiguous ? question : fields.warning,
  };
}

/** Splits a simple scheme such as "3x8" into sets and reps. */
function resolveScheme({ scheme, ...fields }) {
  if (!scheme) return fields;
  const [, sets, reps] = SCHEME.exec(scheme) ?? /^(\d) ?\/ ?([\d-]+)$/.exec(scheme) ?? [];
  if (sets && !fields.sets && !fields.reps) return { ...fields, sets, reps };
  const isRepTarget = fields.sets ? !/\d ?[x×]/.test(scheme) : splitPerSetValues(scheme).length > 2;
  if (isRepTarget && !fields.reps) return { ...fields, reps: scheme };
  const warning = fields.reps ? `This row also says ${scheme}. Check which applies.` : undefined;
  return { ...fields, scheme, warning };
}

/** Expands "12/10/8" reps or "60/70/80" loads into a set each, where the set count agrees. */
function expandValueLists(fields) {
  const lists = ['reps', 'load', 'percent']
    .map((key) => [key, splitPerSetValues(fields[key] ?? '')])
    .filter(
      ([key, values]) => values.length > 1 && !(key === 'reps' && LOAD_UNIT.test(fields.reps)),
    );
  const setCount = Number(fields.sets ?? lists[0]?.[1].length);
  if (lists.length === 0) return [fields];
  const [, repsPerSide] = /^(\d+) ?\/ ?\1$/.exec(fields.reps) ?? [];
  if (repsPerSide && setCount !== 2)
    return expandValueLists({ ...fields, reps: `${repsPerSide} each side` });
  // With no set count, "43/30kg" is more often a choice than two sets.
  const isChoice = !fields.sets && setCount === 2 && lists[0][0] !== 'reps';
  if (isChoice || lists.some(([, values]) => values.length !== setCount)) {
    return [{ ...fields, warning: "The number of sets doesn't match the values listed." }];
  }
  return lists[0][1].map((_, index) => ({
    ...fields,
    ...Object.fromEntries(lists.map(([key, values]) => [key, values[index]])),
    sets: '1',
  }));
}

function listSetGroups(record, loadUnit) {
  const fields = resolveScheme(record.setNumber ? { ...record.fields, sets: '1' } : record.fields);
  if (record.perSetFields.length === 0) return expandValueLists(resolveBareValue(fields, loadUnit));
  const isMiscounted = fields.sets && Number(fields.sets) !== record.perSetFields.length;
  const warning = isMiscounted ? `The Sets column says ${fields.sets}. Check the sets.` : undefined;
  return record.perSetFields.map(resolveScheme).map((setFields) => {
    const sets = setFields.scheme ? undefined : '1';
    return resolveBareValue({ ...fields, sets, ...setFields, warning }, loadUnit);
  });
}

function formatVolume({ sets, reps, repsMax, measure, scheme }) {
  const setCount = sets?.replace(/ ?(?:sets?|rounds?|[x×])$/i, '');
  // The reps of a distance are its sets.
  if (!sets && Number(reps) && /\d ?k?m$/.test(measure)) return `${reps}x${measure}`;
  // One rep of a timed hold is just the hold.
  const repTarget = measure && reps === '1' ? '' : listDistinct([reps, repsMax]).join('-');
  const [target, extraTarget] = [repTarget, measure].filter(Boolean);
  const hasOwnCount = /^\d+ ?[x×]/.test(target);
  let volume = target && appendUnit(target, ' reps');
  if (setCount) volume = target && !hasOwnCount ? `${setCount}x${target}` : `${setCount} sets`;
  if (setCount && hasOwnCount) volume = `${volume} ${target}`;
  return [volume?.replace(/^([\d-]+)x(?=\D)/, '$1 x '), scheme, extraTarget]
    .filter(Boolean)
    .join(' ');
}

function formatSetGroup(group) {
  const [intensity, percent] = listDistinct([group.load, group.percent]);
  // After "@", a bare number up to 10 could be an RPE.
  const prefix = Number(intensity?.replace(/ each.*/, '')) <= 10 ? 'weight' : '@';
  const parts = [
    formatVolume(group),
    intensity && `${prefix} ${intensity}`,
    percent && `(${percent})`,
  ];
  return [...parts, group.effort, group.reserve].filter(Boolean).join(' ');
}

/** Collapses runs of equal single sets: three of "1x5 @ 60kg" give "3x5 @ 60kg". */
function collapseEqualSets(groups) {
  const differs = (group, index) =>
    group.sets !== '1' || formatSetGroup(group) !== formatSetGroup(groups[index - 1]);
  return splitBefore(groups, differs).map((run) =>
    run.length > 1 ? { ...run[0], sets: `${run.length}` } : run[0],
  );
}

function formatName({ order, group, exercise }) {
  const label = [order, group, `${group}${order}`].find((text) =>
    /^(?:[a-z]\d|\d[a-z])[.)]?$/i.test(text),
  );
  return label && exercise ? `${label.replace(/[.)]$/, '')}. ${exercise}` : exercise;
}

/** The parser reads numbers and weekdays in brackets after an exercise, but not after "Note:". */
function needsOwnLine(note) {
  if (!/\d|\Bday\b/.test(note) || note.includes('http')) return false;
  return LABELLED_NOTE.test(note) || CONDITION.test(note) || !NOTED_VALUE.test(note);
}

/** Writes the `records` of one exercise as a line: "Back Squat 4x6 @ 75kg, rest 150s (brace)". */
export function formatExercise(records, loadUnit) {
  const groups = records
    .flatMap((record) => listSetGroups(record, loadUnit))
    .map((group, _, all) => (all.length > 1 && group.reps ? { sets: '1', ...group } : group));
  const listValues = (key) => listDistinct(groups.map((group) => group[key]));
  const [rest, ...otherRests] = listValues('rest').map((text) => `rest ${text}`);
  const [tempo, ...otherTempos] = listValues('tempo').map((text) => `tempo ${text}`);
  const details = [...collapseEqualSets(groups).map(formatSetGroup), tempo, rest].filter(Boolean);
  const laterSetNotes = [...otherTempos, ...otherRests].map((text) => `later sets: ${text}`);
  const rowNotes = records
    .flatMap((record) => record.notes)
    .flatMap((note) => note.split(CONDITION));
  const notes = listDistinct([...rowNotes, ...laterSetNotes]);
  const figures = groups.some(hasTarget) ? notes.filter(needsOwnLine) : [];
  const noteText = notes
    .filter((note) => !figures.includes(note))
    .join('; ')
    .replaceAll('(', '[')
    .replaceAll(')', ']');
  const text = [formatName(records[0]), details.join(', '), noteText && `(${noteText})`];
  const [warning] = listDistinct([
    ...records.flatMap((r) => r.warnings),
    ...listValues('warning'),
    auditSetCounts(records),
  ]);
  const rows = records.map((record) => record.row);
  const line = createLine(text.filter(Boolean).join(' '), rows, warning);
  return figures.length > 0 ? [line, createLine(`Note: ${figures.join('; ')}`, rows)] : [line];
}
