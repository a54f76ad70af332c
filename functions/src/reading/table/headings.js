import { listDistinct } from '../arrays.js';
import { isDayLabel, isRestLabel } from '../outline/labels.js';

const WEEKDAY_FORMAT = new Intl.DateTimeFormat('en', { weekday: 'long', timeZone: 'UTC' });

export function formatWeek(cell) {
  return /^\d(?!.*week)/i.test(cell) ? `Week ${cell}` : cell.replace(/^w ?(?=\d)/i, 'Week ');
}

function formatDay(cell) {
  const isoDate = new Date(/^\d{4}-\d{2}-\d{2}/.exec(cell)?.[0]);
  if (isoDate.getTime()) return `${WEEKDAY_FORMAT.format(isoDate)} ${cell}`;
  return /^(?:\d{1,2}(?![\d/.]|-\w)|[a-g]$)/i.test(cell)
    ? `Day ${cell}`
    : cell.replace(/^d(?=\d)/i, 'Day ');
}

/**
 * Returns a function from each record to the week and day headings that it opens. A blank cell
 * continues the value above it, and a repeated value opens nothing.
 */
export function createHeadingTracker() {
  let current = {};
  return function listNewHeadings(record) {
    const hasChanged = (role) => Boolean(record[role]) && record[role] !== current[role];
    const opensWeek = hasChanged('week');
    const opensDay =
      hasChanged('day') || hasChanged('date') || (hasChanged('title') && !current.day);
    const { week = current.week, day, date, title } = record;
    const namesDay = Boolean(day ?? date ?? title);
    current =
      opensDay || (opensWeek && namesDay) ? { week, day, date, title } : { ...current, week };

    const headings = opensWeek ? [formatWeek(week)] : [];
    if (!opensDay && !opensWeek) {
      if (title && title !== current.title) record.notes.push(title);
      return headings;
    }
    const [first, ...others] = listDistinct([current.day, current.date, current.title]);
    if (!first) return headings;
    const restLabel = isRestLabel(record.exercise ?? '') ? record.exercise : '';
    const dayHeading = listDistinct([formatDay(first), ...others, restLabel]).join(' - ');
    if (isDayLabel(dayHeading)) return [...headings, dayHeading];
    // Without a day column, a title may be a part of the day, such as "Warm-up".
    return [...headings, current.day ? `Day: ${dayHeading}` : `${dayHeading}:`];
  };
}
