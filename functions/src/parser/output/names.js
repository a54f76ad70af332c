import { WEEKDAY_NAMES } from '@chalkpost/domain/dates';
import { MAX_DAY_NAME_LENGTH } from '@chalkpost/domain/limits';

export const trimTitle = (title) =>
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
