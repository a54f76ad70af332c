import { groupBy } from '../../reading/arrays.js';
import { HEADING_RANKS } from '../headers/headings.js';
import { findNextIndex, toHeading } from '../statements.js';
import { createWordSet } from '../wordSet.js';

const NUMBERED_TITLE_PATTERN =
  /^([a-zà-ÿ]{2,12}(?: [a-zà-ÿ]{2,12})?) #?([1-7a-d])(?: ?[:(–—-]\D*)?$/i;
const TITLE_TYPES = createWordSet('note exercise heading');
const CONTENT_TYPES = createWordSet('exercise heading columns');
const PARTS_OF_A_WORKOUT = createWordSet(`
  set round circuit superset block part station exercise option phase step pair complex group series
  section level variation min minute triset cycle month tier
`);

function matchNumberedTitle(statement, index, statements) {
  const match = TITLE_TYPES.has(statement.type) && NUMBERED_TITLE_PATTERN.exec(statement.line.text);
  if (!match) return null;
  const [stem, ordinal] = [match[1].toLowerCase(), match[2].toLowerCase()];
  const next = statements[findNextIndex(statements, index)];
  const headsContent = CONTENT_TYPES.has(next?.type) && next.line !== statement.line;
  return headsContent && !stem.split(' ').some((word) => PARTS_OF_A_WORKOUT.has(word))
    ? { statement, stem, ordinal }
    : null;
}

/** Finds days that are numbered with a word of the trainer's own: "Lift 1", "Lift 2". */
export function markNumberedTitles(statements) {
  const matches = statements.map(matchNumberedTitle).filter(Boolean);
  const countsUp = ([first, second]) => ['12', 'ab'].includes(first.ordinal + second?.ordinal);
  const series = [...groupBy(matches, ({ stem }) => stem).values()].filter(countsUp);
  const titles = new Set(series.flat().map(({ statement }) => statement));
  return statements.map((statement) =>
    titles.has(statement) ? toHeading(statement, HEADING_RANKS.workout) : statement,
  );
}
