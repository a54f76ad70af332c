import { groupBy } from '../../reading/arrays.js';
import { HEADING_RANKS } from '../segments/headings.js';
import { createWordSet } from '../wordSet.js';
import { findNextIndex } from './statements.js';

const NUMBERED_TITLE_PATTERN = /^(\p{L}{2,12}(?: \p{L}{2,12})?) #?([1-7a-d])(?:\s?[:(–—-]\D*)?$/iu;
const PARTS_OF_A_WORKOUT = createWordSet(`
  set round circuit superset block part station exercise option phase step pair complex group series
  section level variation min minute triset cycle month tier
`);

function matchNumberedTitle(statement, index, statements) {
  const next = statements[findNextIndex(statements, index)];
  const isCandidate =
    /^(note|exercise|heading)$/.test(statement.type) &&
    next &&
    next.line !== statement.line &&
    /^(exercise|heading|columns)$/.test(next.type);
  const [, stem, ordinal] =
    (isCandidate && NUMBERED_TITLE_PATTERN.exec(statement.line.text.toLowerCase())) || [];
  return stem && !stem.split(' ').some((word) => PARTS_OF_A_WORKOUT.has(word))
    ? { statement, stem, ordinal }
    : [];
}

/** Finds days that are numbered with a word of the trainer's own: "Lift 1", "Lift 2". */
export function markNumberedTitles(statements) {
  const series = [...groupBy(statements.flatMap(matchNumberedTitle), ({ stem }) => stem).values()];
  const countsUp = ([first, second]) => ['12', 'ab'].includes(first.ordinal + second?.ordinal);
  const titles = new Set(
    series.filter(countsUp).flatMap((matches) => matches.map(({ statement }) => statement)),
  );
  return statements.map((statement) => {
    const { line } = statement;
    return titles.has(statement)
      ? { type: 'heading', line, text: line.text, terms: [], rank: HEADING_RANKS.workout }
      : statement;
  });
}
