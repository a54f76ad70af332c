import { WEEKDAY_NAMES } from '@chalkpost/domain/dates';
import { MAX_DAY_NAME_LENGTH } from '@chalkpost/domain/limits';

const DEFAULT_TITLE = 'Training program';
const MAX_TITLE_WORDS = 8;
const MAX_GUESSED_TITLE_LENGTH = 60;
const CHAT_PATTERN =
  /^(?:hi|hey+|hello|hiya|yo|ok|okay|sure|sorry|morning|evening|right|thanks)\b|\b(?:i|you|u|your|we|this|here)\b|[.!?,]$|!|^\w+:|http/i;

const TITLE_PATTERN = /\b(?:plan|program(?:me)?|routine|workout|split|block|phase|session)\b/i;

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
  return { name: name ?? `Day ${position + 1}`, overflow: heading };
}

/** Returns the note that reads as the program's title: a short first line that is not chat. */
export function findTitle(notes, firstLine) {
  const note = notes.find(({ line, text }) => line === firstLine && text === line.text);
  const isTitle =
    note &&
    note.text.length <= MAX_GUESSED_TITLE_LENGTH &&
    note.text.split(' ').length <= MAX_TITLE_WORDS &&
    (note.line.headingStyle ||
      (!CHAT_PATTERN.test(note.text) &&
        (note.text.split(' ').length <= 4 || TITLE_PATTERN.test(note.text))));
  return isTitle
    ? { title: trimTitle(note.text), titleNote: note }
    : { title: DEFAULT_TITLE, titleNote: null };
}
