import { WEEKDAY_NAMES } from '@chalkpost/domain/dates';
import { MAX_DAY_NAME_LENGTH } from '@chalkpost/domain/limits';
import { listDistinct } from '../../reading/arrays.js';
import { WARNINGS } from '../warnings.js';

const MAX_TITLE_WORDS = 8;
const MAX_PLAIN_TITLE_WORDS = 4;
const MAX_WRITTEN_TITLE_LENGTH = 60;
const MAX_COMPOSED_TITLE_LENGTH = 40;
const CHAT_PATTERN =
  /^(?:hi|hey+|hello|hiya|yo|ok|okay|sure|sorry|morning|evening|right|thanks)\b|\b(?:i|you|u|your|we|this|here)\b|[.!?,]$|!|^\w+:|http/i;
const TITLE_PATTERN = /\b(?:plan|program(?:me)?|routine|workout|split|block|phase|session)\b/i;

function isTitle({ text, line }) {
  const wordCount = text.split(' ').length;
  if (text.length > MAX_WRITTEN_TITLE_LENGTH || wordCount > MAX_TITLE_WORDS) return false;
  if (line.headingStyle) return true;
  return (
    !CHAT_PATTERN.test(text) && (wordCount <= MAX_PLAIN_TITLE_WORDS || TITLE_PATTERN.test(text))
  );
}

/** "Push / Pull / Legs" if every day has a short title, or else "3-day program". */
function composeTitle(weeks) {
  const days = weeks[0]?.days.filter(({ source }) => !source.isRest) ?? [];
  const dayTitles = listDistinct(days.map(({ source }) => trimTitle(source.titles[0] ?? '')));
  const joinedTitles = dayTitles.every(Boolean) ? dayTitles.join(' / ') : '';
  if (joinedTitles && joinedTitles.length <= MAX_COMPOSED_TITLE_LENGTH) return joinedTitles;
  if (weeks.length > 1) return `${weeks.length}-week program`;
  return days.length > 1 ? `${days.length}-day program` : 'Workout';
}

/** Returns the `title`, and as `titleNote` the short first line that gave it, if one did. */
export function findTitle({ notes, weeks }, firstLine) {
  const note = notes.find(({ line, text }) => line === firstLine && text === line.text);
  const writtenTitle =
    note && note.warning !== WARNINGS.unusedWeekdays && isTitle(note) && trimTitle(note.text);
  return writtenTitle
    ? { title: writtenTitle, titleNote: note }
    : { title: composeTitle(weeks), titleNote: null };
}

const trimTitle = (title) =>
  title
    .replace(/^day: (?=\S)/i, '')
    .replace(/^\(([^()]*)\)$/, '$1')
    .replace(/[\s:–—-]+$/, '');

function getLabel({ source, weekday, key }, position) {
  const isOnlyWeekday = source.keys.length === 0 && !source.header?.isDated;
  if (weekday !== null && (isOnlyWeekday || source.weekdays.length > 1))
    return WEEKDAY_NAMES[weekday - 1];
  if (source.keys.length > 1) return `Day ${key}`;
  return source.label || (source.titles.length > 0 ? '' : `Day ${position + 1}`);
}

/** Returns a day's `name`, and as `overflow` its whole heading if the name cannot hold that. */
export function nameDay(day, position) {
  const parts = [getLabel(day, position), ...day.source.titles.map(trimTitle)].filter(Boolean);
  const heading = parts.join(' – ');
  if (heading.length <= MAX_DAY_NAME_LENGTH) return { name: heading, overflow: null };
  const fitting = heading.slice(0, MAX_DAY_NAME_LENGTH + 1);
  const [, name] = /^(.*\S)(?: [(–—-]|[:,])/.exec(fitting) ?? /^(.*\S) /.exec(fitting) ?? [];
  return { name: name?.replace(/ \([^)]*$/, '') ?? `Day ${position + 1}`, overflow: heading };
}
