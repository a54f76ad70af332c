import { DOUBTS } from '../doubts.js';
import { readTerms } from '../tokens/index.js';
import { tokenize } from '../tokens/lexer.js';
import { hasWordIn } from '../wordSet.js';
import { readBody } from './body.js';
import { findDayLabel, readDayLabel } from './dayHeader.js';
import { readImpliedRun } from './impliedRun.js';
import { readReference } from './references.js';
import { describesRest, isRestDayLine } from './restDay.js';
import {
  hasScheme,
  isValue,
  isVolume,
  sliceText,
  splitOutsideBrackets,
  trimTerms,
} from './terms.js';
import { ADVICE_WORDS, PROSE_WORDS } from './vocabulary.js';
import { findWeekLabel, isDeloadAnnouncement, readDeload, readWeekLabel } from './weekHeader.js';

const trimPunctuation = (tokens) =>
  trimTerms(tokens, ({ type, value }) => type === 'separator' && value !== '+');
const isChatty = (tokens) => hasWordIn(tokens, PROSE_WORDS) || hasWordIn(tokens, ADVICE_WORDS);

function prescribesWork(statement) {
  if (statement.type === 'values') return !statement.isTentative;
  if (statement.type !== 'exercise') return false;
  const { terms } = statement.parts[0];
  // "Block 1 workout 7" and "Pull (158 lb)" are titles.
  const needsMeasure = statement.isUnconfirmed || statement.headingRank;
  return needsMeasure
    ? hasScheme(terms) || terms.some((term) => isVolume(term) && term.unit && term.spelling !== ':')
    : terms.some(isValue);
}

function readDay(tokens, label, line) {
  const leadIn = tokens.slice(0, label.startIndex);
  const rest = trimPunctuation(tokens.slice(label.endIndex));
  const day = {
    type: 'day',
    line,
    text: sliceText(line.text, tokens),
    weekdays: label.weekdays,
    keys: label.keys,
    isDated: label.isDated,
    label: sliceText(line.text, tokens.slice(label.startIndex, label.endIndex)),
    leadIn: sliceText(
      line.text,
      trimTerms(leadIn, ({ type }) => type === 'separator' || type === 'open'),
    ),
    subtitle: sliceText(line.text, rest),
    isChatty: isChatty(leadIn),
    isRest: describesRest(rest) || (rest.length === 0 && describesRest(leadIn)),
    reference: readReference(rest),
  };
  if (day.isRest || day.reference?.isLabelled) return [day];
  if (tokens.length === 3 && tokens[1].value === '/')
    day.asValues = { type: 'values', line, terms: readTerms(tokens) };
  const terms = readTerms(rest);
  const body = readImpliedRun(terms, line) ?? readBody(terms, line);
  if (body.some(prescribesWork) || (body[0]?.type === 'unclear' && !day.reference)) {
    return [{ ...day, subtitle: '', reference: null }, ...body];
  }
  const fallback = body[0]?.type === 'exercise' ? body[0] : body[0]?.fallback;
  return [{ ...day, isChatty: day.isChatty || isChatty(rest), fallback }];
}

function readWeek(tokens, label, line) {
  if (!label.weekNumbers) return [{ type: 'unclear', line, doubt: DOUBTS.tooManyWeeks }];
  const rest = trimTerms(tokens.slice(label.endIndex), ({ type }) => type === 'separator');
  const week = {
    type: 'week',
    line,
    text: sliceText(line.text, tokens),
    weekNumbers: label.weekNumbers,
    hasRemark:
      label.startIndex > 0 || rest.some(({ type, value }) => type === 'word' && value !== 'deload'),
    hasTitle: label.startIndex > 0,
    deload: readDeload(tokens),
    reference: readReference(rest),
  };
  const leadingDay = label.startIndex > 0 && readDayLabel(tokens, 0);
  if (leadingDay)
    return [
      { ...week, hasRemark: false },
      ...readDay(tokens, { ...leadingDay, startIndex: 0 }, line),
    ];
  const content = rest.length > 0 && !week.reference ? readChunk(rest, line, false) : [];
  const hasContent = content.some(
    (statement) => statement.type === 'day' || prescribesWork(statement),
  );
  if (!hasContent) return [week];
  // In "Bench: week 1 3x10", the words before the week name the exercise.
  const leadIn =
    content[0].type === 'values'
      ? readBody(readTerms(tokens.slice(0, label.startIndex)), line)
      : [];
  return [
    ...leadIn.filter(({ type }) => type === 'exercise'),
    { ...week, hasRemark: week.hasTitle },
    ...content,
  ];
}

function readChunk(tokens, line, mayStartWeek = true) {
  const text = sliceText(line.text, tokens);
  const weekLabel = mayStartWeek && findWeekLabel(tokens);
  if (weekLabel) return readWeek(tokens, weekLabel, line);
  const dayLabel = findDayLabel(tokens);
  if (dayLabel) return readDay(tokens, dayLabel, line);
  if (isRestDayLine(tokens)) return [{ type: 'restDay', line, text }];
  if (mayStartWeek && isDeloadAnnouncement(tokens)) {
    return [
      { type: 'week', line, text, weekNumbers: [], hasRemark: true, deload: readDeload(tokens) },
    ];
  }
  const reference = readReference(tokens);
  if (reference?.isLabelled) return [{ type: 'reference', line, text, reference }];
  return readBody(readTerms(tokens), line);
}

/** Splits "Mon: squat 3x5; Tue rest" where each further day or week begins. */
function splitAtScheduleLabels(tokens) {
  let labelEndIndex = findDayLabel(tokens)?.endIndex ?? 0;
  return splitOutsideBrackets(tokens, (token, index) => {
    const previous = tokens[index - 1];
    if (index <= labelEndIndex || token.type !== 'word' || previous.value === 'or') return false;
    const followsSeparator = /^[;.,!|/]$/.test(previous.value);
    if (
      !followsSeparator &&
      (labelEndIndex === 0 || (previous.type === 'word' && tokens[index + 1]?.value !== ':'))
    )
      return false;
    const labelIndex = /^(on|and|then)$/.test(token.value) ? index + 1 : index;
    const label =
      readDayLabel(tokens, labelIndex) ?? (followsSeparator && readWeekLabel(tokens, labelIndex));
    const hasContent =
      label && label.endIndex < tokens.length - (tokens.at(-1).type === 'separator' ? 1 : 0);
    const isClearLabel =
      followsSeparator || label?.weekdays?.length > 0 || tokens[label?.endIndex]?.value === ':';
    if (
      !hasContent ||
      !isClearLabel ||
      (labelEndIndex > 0 && index === labelEndIndex + 1 && previous.type === 'separator')
    )
      return false;
    labelEndIndex = label.endIndex;
    return true;
  });
}

/** Stage 3: reads one line into statements, such as a day, an exercise or a note. */
export function readStatements(line) {
  if (line.text === '') return [{ type: 'unclear', line, doubt: line.doubt }];
  if (line.isColumnHeader) return [{ type: 'columns', line }];
  return splitAtScheduleLabels(tokenize(line.text)).flatMap((tokens) => readChunk(tokens, line));
}
