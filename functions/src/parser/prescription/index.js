import { createUnexplainedDoubt, DOUBTS } from '../doubts.js';
import { sliceText } from '../segments/terms.js';
import { applyBlockDefaults } from './blockDefaults.js';
import { detectConventions } from './conventions.js';
import { buildGroups } from './groups.js';
import { getAmount, listItems } from './items.js';
import { mergeLists } from './lists.js';
import { collectNotes } from './notes.js';
import { expandGroups, getLoadUnit } from './setTargets.js';
import { describeExercise } from './traits.js';
import { assignWrittenRoles } from './writtenRoles.js';

const MAX_BARE_REST_MINUTES = 5;

function createDraft(parts, name) {
  const traits = describeExercise(name);
  const items = mergeLists(listItems(parts, name));
  assignWrittenRoles(items, traits);
  return { items, traits };
}

function findRestSeconds(items) {
  const item = items.find(({ role }) => role === 'rest');
  if (!item) return null;
  const isBareMinutes = !item.unit && getAmount(item) <= MAX_BARE_REST_MINUTES;
  return Math.round(getAmount(item) * (isBareMinutes ? 60 : item.factor));
}

function chooseKind(targets, groups, traits, conventions) {
  if (targets.some((target) => target.seconds !== null)) return 'timed';
  if (targets.some((target) => target.loadKg !== null || target.percentOfMax !== null))
    return 'weighted';
  if (groups.some(({ load }) => load?.unit === 'bodyweight')) return 'bodyweight';
  const [{ distanceM, repsMin }] = targets;
  if (repsMin === null && (traits.isCardio || traits.isHold)) return 'timed';
  // "500m row" is the rowing machine, not the barbell lift.
  if (distanceM !== null && traits.isBarbell) return 'timed';
  return traits.isWeighted || (traits.isUnknown && conventions.isMostlyWeighted)
    ? 'weighted'
    : 'bodyweight';
}

function markFailureSets(targets, items) {
  if (items.some(({ role }) => role === 'toFailure'))
    targets.forEach((target) => (target.toFailure = true));
  if (items.some(({ role }) => role === 'lastSetToFailure')) targets.at(-1).toFailure = true;
}

/** "3x?" and "100kg?" leave a value open, unlike the question "Can you do squats 3x10?". */
function isQuestioned(term, index, terms) {
  const previous = terms[index - 1];
  return (
    term.value === '?' &&
    (previous?.type === 'times' ||
      terms[index + 1]?.type === 'times' ||
      /^(kg|lb)$/.test(previous?.unit))
  );
}

function listUnexplainedDoubts(items, parts) {
  return items
    .filter(({ role }) => role === 'unexplained')
    .map(({ terms }) => {
      const { line } = parts.find((part) => part.terms.includes(terms[0]));
      return createUnexplainedDoubt(sliceText(line.text, terms));
    });
}

function readPrescription({ parts, name, block, sharedRest }, { items, traits }, context) {
  const { groups, doubts } = buildGroups(items, traits, context.conventions);
  const blockDraft = block && context.readShared(block);
  if (block) doubts.push(...applyBlockDefaults(groups, block, blockDraft));
  const expanded = expandGroups(groups, traits, context.unit);
  markFailureSets(expanded.targets, items);
  // A slot has one rest time, so any further one stays in the notes.
  items
    .filter(({ role }) => role === 'rest')
    .slice(1)
    .forEach((item) => (item.role = 'remark'));
  const terms = parts.flatMap((part) => part.terms);
  const loadItem = groups.find(({ load }) => load && getAmount(load) > 0)?.load;
  const rirItem = items.find(({ role }) => role === 'rir');
  const sharedItems = [
    ...(blockDraft?.items ?? []),
    ...(sharedRest ? context.readShared(sharedRest).items : []),
  ];
  const isPerSide = (term, index) =>
    (term.value === 'perSide' &&
      !items.some((item) => item.role === 'remark' && item.terms.includes(terms[index - 1]))) ||
    (/^(each|e)$/.test(term.value) &&
      terms[index - 1]?.type === 'quantity' &&
      !/^(kg|lb)$/.test(terms[index - 1].unit) &&
      !block?.isShared &&
      terms[index - 2]?.value !== 'at' &&
      (traits.isUnilateral || !items.some(({ unit }) => unit === 'sets')));
  return {
    kind: chooseKind(expanded.targets, groups, traits, context.conventions),
    setCount: expanded.setCount,
    targets: expanded.targets,
    loadUnit: loadItem ? getLoadUnit(loadItem, context.unit) : null,
    restSeconds: findRestSeconds(items) ?? findRestSeconds(sharedItems),
    rir: rirItem ? getAmount(rirItem) : null,
    tempo: terms.find(({ type }) => type === 'tempo')?.value ?? null,
    perSide: terms.some(isPerSide) || groups.some((group) => group.isPerSide),
    notes: collectNotes(parts, name, items),
    doubts: [
      ...(terms.some(isQuestioned) ? [DOUBTS.questionMark] : []),
      ...doubts,
      ...expanded.doubts,
      ...listUnexplainedDoubts(items, parts),
    ],
  };
}

/** Stage 6: works out what the numbers of each exercise mean. Returns a Map from the exercises. */
export function readPrescriptions(exercises, unit) {
  const drafts = exercises.map(({ parts, name }) => createDraft(parts, name));
  const conventions = detectConventions(drafts);
  const sharedDrafts = new Map();
  const readShared = (statement) => {
    if (!sharedDrafts.has(statement)) {
      const { items, traits } = createDraft([statement], null);
      sharedDrafts.set(statement, {
        items,
        groups: buildGroups(items, traits, conventions).groups,
      });
    }
    return sharedDrafts.get(statement);
  };
  const context = { conventions, unit, readShared };
  return new Map(
    exercises.map((exercise, index) => [
      exercise,
      readPrescription(exercise, drafts[index], context),
    ]),
  );
}
