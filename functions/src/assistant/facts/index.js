import { countDaysBetween, formatDate } from '@chalkpost/domain/dates';
import { getFirstName } from '@chalkpost/domain/format';
import { tagText } from '../classify/tagText.js';
import { findBodyParts } from './bodyParts.js';
import { findMentionedExercises } from './exercises.js';
import { getLoadSteps } from './loadSteps.js';
import { findRequestedDay } from './requestedDay.js';

const DAYS_PER_WEEK = 7;
// "Go up 10 kg" and "10 kg more" state a difference, not a load.
const STATED_LOAD =
  /(?<![\d.]|\b(?:up|add|added|another|extra|by) )(\d+(?:\.\d+)?) ?(kg|kilo|lb|pound)(?!s? (?:more|heavier|lighter))/;
// Words that resemble an exercise without naming one, as in "can walk but it's tender".
const EVERYDAY_USAGE =
  /\b(?:can(?:'|’)?t?|barely|hardly|to|and|i) (?:still |even )?walk\b|\bwalking (?:like|funny)|walk in the park|\bhit\b|\b(?:a|big|huge|massive) step up|running (?:\w+ ){0,3}late/gi;

function describeWorkout({ name, date }, today) {
  if (!date || !today) return name;
  const dayOffset = countDaysBetween(today, date);
  const weekday = formatDate(date, 'EEEE');
  const calendarDay = dayOffset < DAYS_PER_WEEK ? weekday : formatDate(date, 'EEEE d MMMM');
  const when = ['today', 'tomorrow'][dayOffset] ?? `on ${calendarDay}`;
  // A day named only by its weekday would read "Monday on Monday".
  return !name || weekday.toLowerCase().startsWith(name.toLowerCase())
    ? `your workout ${when}`
    : `${name} ${when}`;
}

function findStatedLoad(normalizedText) {
  const match = normalizedText.match(STATED_LOAD);
  return match && `${match[1]} ${match[2].startsWith('k') ? 'kg' : 'lb'}`;
}

/**
 * Collects all that a wording may state, from the client's `text` and from `context`. A fact that
 * neither holds is null. `address` is the first name as it ends a phrase (", Sam"), or empty.
 */
export function collectFacts(text, context) {
  const { words, tags } = tagText(text);
  const normalizedText = words.join(' ');
  const exercises = findMentionedExercises(
    text.replace(EVERYDAY_USAGE, ''),
    context?.programExercises ?? [],
  );
  const exercise = exercises[0] ?? null;
  const statedLoad = findStatedLoad(normalizedText);
  return {
    normalizedText,
    words,
    tags,
    address: context?.clientName ? `, ${getFirstName(context.clientName)}` : '',
    ...findBodyParts({ words, tags }),
    exercises,
    exercise,
    statedLoad,
    loadSteps: getLoadSteps(context?.recentExercises ?? [], exercise, statedLoad),
    requestedDay: findRequestedDay(words),
    nextWorkout: context?.nextWorkout ? describeWorkout(context.nextWorkout, context.today) : null,
  };
}
