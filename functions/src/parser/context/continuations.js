import { DOUBTS } from '../doubts.js';
import { opensBlock } from '../segments/blockPrefix.js';
import { hasScheme, isContentWord, isSetCount, isValue, isVolume } from '../segments/terms.js';
import { GROUP_WORDS, SET_LABEL_WORDS, SHARED_SCOPE_WORDS } from '../segments/vocabulary.js';
import { hasWordIn } from '../wordSet.js';
import {
  findNextIndex,
  hasOwnSets,
  hasVolume,
  isExercise,
  isNameOnly,
  isNestedUnder,
  isVolumeLine,
  toNote,
} from './statements.js';

const MAX_PARTS = 60;
const MIN_SESSION_SECONDS = 300;

/** "x3" or "3x" with no other number counts rounds. */
function isBareMultiplier(terms) {
  const values = terms.filter((term) => isValue(term) && !term.label);
  return (
    values.length === 1 &&
    !values[0].unit &&
    values[0].amount.max <= 10 &&
    terms.some(({ type }) => type === 'times')
  );
}

/** "45 minutes" above a list is the length of the workout, not of each exercise. */
function isSessionLength(terms) {
  return terms.some(
    (term) =>
      isValue(term) &&
      term.unit === 'seconds' &&
      term.amount.min * term.factor >= MIN_SESSION_SECONDS,
  );
}

function describeValues({ terms }) {
  const isMultiplier = isBareMultiplier(terms);
  return {
    hasVolume:
      !isMultiplier &&
      terms.some((term) => isVolume(term) && (term.evidence === 'strong' || hasScheme(terms))),
    hasCount: isMultiplier || terms.some((term) => isValue(term) && isSetCount(term)),
    isBlock: terms.some(opensBlock),
    isShared:
      hasWordIn(terms, SHARED_SCOPE_WORDS) ||
      terms.some(
        (term, index) =>
          /^(each|every|per)$/.test(term.value) &&
          /^(exercise|move|movement|station|lift)$/.test(terms[index + 1]?.value),
      ),
    isRest: terms.some(isValue) && terms.every((term) => !isValue(term) || term.label === 'rest'),
    isWordy: terms.filter(isContentWord).length > 2,
  };
}

/** Tells whether the exercise at `index` has no sets, on its line or on the lines below it. */
function lacksSets(statements, index) {
  const statement = statements[index];
  if (!isExercise(statement) || hasOwnSets(statement)) return false;
  const next = statements[findNextIndex(statements, index)];
  return (
    hasVolume(statement) ||
    next?.type !== 'values' ||
    !(isVolumeLine(next) || next.terms.some(isSetCount))
  );
}

function continuesSets(statement, exercise) {
  const { terms, line } = statement;
  const isLabelled =
    hasWordIn(terms, SET_LABEL_WORDS) ||
    terms.some(
      ({ type, value, label }) =>
        type === 'ordinal' || label === 'duration' || /^(then|\+|lastSet)$/.test(value),
    );
  const isLoggedSet = terms.some(
    (term, index) =>
      isValue(term) &&
      (/^(kg|lb|percent)$/.test(term.unit)
        ? terms[index - 1]?.type === 'times' || terms[index + 1]?.type === 'times'
        : term.amount.min > 20 && terms[index + 1]?.type === 'times'),
  );
  const hasLoad = (partTerms) =>
    partTerms.some(({ type, unit }) => type === 'at' || /^(kg|lb|percent)$/.test(unit));
  const isStacked = !exercise.parts[0].terms.some(isVolume);
  const isAdjacent = !line.followsBlank;
  if (exercise.followsValues) return false;
  return (
    isStacked ||
    isLabelled ||
    isLoggedSet ||
    isNestedUnder(line, exercise.line) ||
    (isAdjacent && hasLoad(terms) && hasLoad(exercise.parts[0].terms))
  );
}

/** Decides whether a line of numbers continues `open`, heads a block, or stands alone. */
function classifyValues(statements, index, open) {
  const statement = statements[index];
  if (statement.isInline) return 'block';
  const facts = describeValues(statement);
  const nextIndex = findNextIndex(statements, index);
  const headsList = lacksSets(statements, nextIndex) && !statements[nextIndex].line.followsBlank;
  const isAwaited =
    open &&
    !hasVolume(open) &&
    !(open.line.listStyle && statement.line.followsBlank && isNameOnly(statements[index - 3]));
  const endsNameList = isNameOnly(statements[index - 1]) && isNameOnly(statements[index - 2]);
  if (statement.isTentative) return isAwaited && !endsNameList ? 'continuation' : 'note';
  if (facts.isRest && !facts.isBlock) {
    const isGeneral =
      facts.isShared ||
      facts.isWordy ||
      /rounds?|circuits?|exercises/i.test(statement.line.text) ||
      (/between/i.test(statement.line.text) && open?.parts.length === 1);
    return open && !isGeneral && !statement.line.followsBlank ? 'continuation' : 'rest';
  }
  const startsWithSets =
    isValue(statement.terms[0]) &&
    hasScheme(statement.terms) &&
    open &&
    (open.parts.length > 1 || (isAwaited && !endsNameList)) &&
    !headsList;
  if ((facts.isShared || hasWordIn(statement.terms, GROUP_WORDS)) && !startsWithSets)
    return 'block';
  if (isAwaited) {
    const isEach = statement.terms.some(({ value }) => value === 'each') || facts.isBlock;
    return endsNameList && isEach ? 'block' : 'continuation';
  }
  if (facts.isBlock) return open && hasOwnSets(open) && !headsList ? 'note' : 'block';
  if (facts.hasVolume) {
    const headsNames = headsList && isNameOnly(statements[nextIndex]);
    if (open && continuesSets(statement, open) && !(headsNames && statement.line.followsBlank))
      return 'continuation';
    if (isSessionLength(statement.terms)) return 'note';
    if (isNameOnly(statements[nextIndex]) && lacksSets(statements, nextIndex)) return 'block';
    if (
      isNameOnly(statements[nextIndex]) &&
      (!open || open.followsValues) &&
      !statements[nextIndex].line.followsBlank
    )
      return 'prefix';
    const looksLikeSets =
      hasScheme(statement.terms) ||
      (statement.terms.some(({ unit }) => /^(kg|lb|reps)$/.test(unit)) &&
        !statement.terms.some(isContentWord));
    return looksLikeSets && !facts.isWordy ? 'orphan' : 'note';
  }
  if (facts.hasCount)
    return open?.parts.length > 1 && !hasOwnSets(open) && !headsList ? 'continuation' : 'block';
  return open && !facts.isWordy && !statement.terms.some((term) => term.evidence === 'weak')
    ? 'continuation'
    : 'note';
}

/** "Week 2: 4x6" under an exercise gives that exercise's sets for the week. */
function isWeeklyProgression(statement, next, open) {
  const belongsToOpen =
    open && (open.weeklyVariants || !hasVolume(open) || isNestedUnder(statement.line, open.line));
  return (
    statement.type === 'week' &&
    belongsToOpen &&
    next?.line === statement.line &&
    next.type === 'values'
  );
}

/** A description below a bare name may hold its numbers: "Lift the leg and hold for 5 seconds". */
function describesAwaitedSets({ type, terms }, open) {
  if (type !== 'note' || !terms || !open || hasVolume(open) || isSessionLength(terms)) return false;
  return (
    hasScheme(terms) ||
    terms.some(
      (term) =>
        isValue(term) &&
        /^(reps|times|seconds)$/.test(term.unit) &&
        !term.isCue &&
        term.label !== 'rest',
    )
  );
}

/** Finds the "3 rounds" of a longer remark that stands beside a list without sets. */
function findRoundsInNote(statements, index) {
  const { type, terms, isGeneral } = statements[index];
  if (type !== 'note' || !terms || isGeneral) return null;
  const speaksOfList = terms.some(({ value }) => /^(repeat|through|circuit)$/.test(value));
  const counts = terms.filter(
    (term) => isValue(term) && (term.unit === 'rounds' || (term.unit === 'times' && speaksOfList)),
  );
  const isListed = (position) => lacksSets(statements, position) && hasVolume(statements[position]);
  const bordersList = [1, -1].some((step) => isListed(index + step) && isListed(index + 2 * step));
  return counts.length === 1 && bordersList ? counts[0] : null;
}

function attachToNext(exercise, { line, terms }) {
  exercise.parts.push({ line, terms });
  exercise.followsValues = true;
}

/** Attaches each line of bare numbers to its exercise, or makes it a block, a rest or a note. */
export function attachContinuations(statements) {
  const result = [];
  let open = null;
  for (let index = 0; index < statements.length; index += 1) {
    const statement = statements[index];
    const { type, line, terms } = statement;
    if (isWeeklyProgression(statement, statements[index + 1], open)) {
      index += 1;
      const weekTerms = statements[index].terms;
      const baseParts =
        weekTerms.some(isVolume) && hasVolume(open)
          ? [{ ...open.parts[0], terms: open.name.terms }]
          : open.parts;
      const parts = [...baseParts, { line, terms: weekTerms }];
      (open.weeklyVariants ??= []).push({
        week: statement,
        exercise: { ...open, parts, weeklyVariants: null },
      });
      continue;
    }
    if (describesAwaitedSets(statement, open)) {
      open.parts.push({ line, terms });
      continue;
    }
    const rounds = findRoundsInNote(statements, index);
    if (rounds) result.push({ type: 'block', line, terms: [rounds] });
    if (type !== 'values') {
      const labelsSets =
        type === 'heading' &&
        isVolumeLine(statements[index + 1]) &&
        hasWordIn(terms, SET_LABEL_WORDS);
      if (type !== 'note' && type !== 'columns' && !labelsSets)
        open = isExercise(statement) ? statement : null;
      result.push(statement);
      continue;
    }
    const role = classifyValues(statements, index, open);
    if (role === 'continuation' && open.parts.length < MAX_PARTS) open.parts.push({ line, terms });
    else if (role === 'prefix')
      attachToNext(statements[findNextIndex(statements, index)], statement);
    else if (role === 'note') result.push(toNote(statement));
    else if (role === 'block' || role === 'rest') result.push({ ...statement, type: role });
    else result.push({ type: 'unclear', line, doubt: DOUBTS.missingName });
    if (role === 'block') open = null;
  }
  return result;
}
