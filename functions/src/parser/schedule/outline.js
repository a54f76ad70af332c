import {
  findNextIndex,
  getStatementText,
  isExercise,
  isNameOnly,
  toNote,
} from '../context/statements.js';
import { HEADING_RANKS } from '../segments/headings.js';
import { chooseNoteOwner } from './noteOwner.js';

// The outline is the program as written: "Weeks 1-3" and "Mon/Thu" are not yet repeated.

function createDay(fields) {
  return {
    weekdays: [],
    keys: [],
    label: '',
    titles: [],
    rank: null,
    isRest: false,
    reference: null,
    hasSections: false,
    header: null,
    exercises: [],
    notes: [],
    unclear: [],
    ...fields,
  };
}

function openWeek(state, header) {
  state.week = { header, days: [], notes: [] };
  state.outline.weeks.push(state.week);
  state.day = null;
}

function openDay(state, fields) {
  if (!state.week) openWeek(state, null);
  state.day = createDay(fields);
  state.week.days.push(state.day);
  state.section = null;
  return state.day;
}

const isEmpty = (day) => day.exercises.length === 0 && day.unclear.length === 0 && !day.reference;

function addWeek(state, statement, next) {
  const { day, week } = state;
  // With weeks listed under each day, the day carries on into the new week.
  const continuesDay =
    day?.header &&
    next?.type !== 'day' &&
    next?.type !== 'heading' &&
    (isEmpty(day) || day.spansWeeks) &&
    !day.isRest;
  if (continuesDay && isEmpty(day)) week.days.pop();
  openWeek(state, statement);
  if (continuesDay)
    openDay(state, {
      ...day,
      exercises: [],
      unclear: [],
      notes: isEmpty(day) ? day.notes : [],
      spansWeeks: true,
    });
}

function addDay(state, header) {
  const { weekdays, keys, label, isRest, reference, isChatty, leadIn, subtitle } = header;
  const { day } = state;
  // "Day 1" above "Monday", or "Monday" above "Workout A", is one day.
  const completesLabel =
    day?.header &&
    isEmpty(day) &&
    !day.isRest &&
    day.titles.length === 0 &&
    !(day.weekdays.length && weekdays.length) &&
    !(day.keys.length && keys.length) &&
    day.rank === HEADING_RANKS.explicit;
  if (completesLabel) {
    Object.assign(day, {
      weekdays: [...day.weekdays, ...weekdays],
      keys: [...day.keys, ...keys],
      label: `${day.label} - ${label}`,
      isRest,
      reference,
    });
  } else {
    openDay(state, {
      weekdays,
      keys,
      label,
      isRest,
      reference,
      header,
      rank: HEADING_RANKS.explicit,
    });
  }
  const words = [leadIn, subtitle].filter(Boolean);
  const isPlainRest = isRest && /^\(?(rest|off|rest day|day off)\)?$/i.test(subtitle);
  if (isPlainRest || words.length === 0 || reference?.isLabelled) return;
  if (isChatty || isRest)
    state.day.notes.push({ ...header, text: leadIn ? header.text : subtitle });
  else state.day.titles.push(...words);
}

function startsDay({ day, week, hasSpacedHeadings }, heading, next) {
  if (heading.rank === HEADING_RANKS.section) {
    const { headingStyle } = heading.line;
    const isPeer =
      day?.rank < HEADING_RANKS.explicit &&
      headingStyle?.startsWith('#') &&
      headingStyle === day.header?.line.headingStyle;
    const isPartOfWorkout = /warm|cool|finisher|accessor|superset|main/i.test(heading.text);
    return (
      Boolean(day) &&
      (day.isRest || (isPeer && !isPartOfWorkout)) &&
      isExercise(next) &&
      !isNameOnly(next)
    );
  }
  if (heading.rank === HEADING_RANKS.title && day && !day.isRest) {
    const { line } = heading;
    const isPeer =
      day.rank < HEADING_RANKS.explicit &&
      line.headingStyle === day.header?.line.headingStyle &&
      line.text.endsWith(':') === day.header.line.text.endsWith(':');
    return (
      isPeer &&
      day.exercises.length > 1 &&
      !(day.hasSections && line.headingStyle === null) &&
      line.listStyle === '' &&
      (line.followsBlank || line.headingStyle !== null)
    );
  }
  if (!day?.header || day.isRest || day.reference) return true;
  if (day.rank === HEADING_RANKS.explicit) {
    const endsOverview =
      week.days.length > 1 &&
      week.days.slice(-2).every(isEmpty) &&
      day.titles.length > 0 &&
      week.days.filter((other) => isEmpty(other) && !other.isRest).length > 1;
    return (
      endsOverview ||
      (!isEmpty(day) &&
        !day.hasSections &&
        /\bday\b/i.test(heading.text) &&
        heading.rank === HEADING_RANKS.workout)
    );
  }
  const isSubheading =
    heading.line.headingStyle?.startsWith(`${day.header.line.headingStyle}#`) ||
    (day.header.line.headingStyle?.startsWith('#') && !heading.line.headingStyle?.startsWith('#'));
  const isUnspaced = hasSpacedHeadings && !heading.line.followsBlank && heading.line !== next.line;
  if (heading.rank === HEADING_RANKS.muscle && (isSubheading || isUnspaced)) return false;
  return heading.rank >= day.rank || (!day.hasSections && !isEmpty(day));
}

function addHeading(state, heading, next) {
  const introducesWork = isExercise(next) || /^(heading|columns|unclear|rest)$/.test(next?.type);
  if (introducesWork && startsDay(state, heading, next)) {
    const { day } = state;
    if (day?.header && isEmpty(day) && day.rank < HEADING_RANKS.explicit && !day.isRest) {
      state.week.days.pop();
      state.outline.notes.push(toNote(day.header), ...day.notes);
    }
    openDay(state, { titles: [heading.text], rank: heading.rank, header: heading });
  } else if (!introducesWork || (!state.day && !isExercise(next))) {
    (state.day ?? state.outline).notes.push(toNote(heading));
  } else if (
    state.day &&
    isEmpty(state.day) &&
    state.day.titles.length === 0 &&
    heading.rank > HEADING_RANKS.section
  ) {
    Object.assign(state.day, { titles: [heading.text], hasSections: true });
  } else {
    if (
      state.day &&
      heading.rank >= (isEmpty(state.day) ? HEADING_RANKS.title : HEADING_RANKS.muscle)
    )
      state.day.hasSections = true;
    if (state.section) (state.day ?? state.outline).notes.push(state.section);
    state.section = toNote(heading);
  }
}

function addExercise(state, exercise) {
  const isSuggestion = state.day?.isRest && isNameOnly(exercise) && !exercise.block;
  if (isSuggestion) return state.day.notes.push(toNote(exercise));
  const { section } = state;
  const day = state.day ?? openDay(state, {});
  Object.assign(exercise, { notes: section ? [section] : [] });
  state.section = null;
  day.isRest = false;
  return day.exercises.push(exercise);
}

function addRestDay(state, statement) {
  const isCurrentDay =
    state.day?.header && isEmpty(state.day) && state.day.rank === HEADING_RANKS.explicit;
  const day = isCurrentDay
    ? state.day
    : openDay(state, { titles: ['Rest'], rank: HEADING_RANKS.workout, header: statement });
  day.isRest = true;
  if (statement.text.length > 'rest day!!'.length) day.notes.push(statement);
}

/** Sorts statements into weeks and days, and attaches each note to what it is about. */
export function buildOutline(statements) {
  const state = {
    outline: { weeks: [], notes: [], unclear: [] },
    week: null,
    day: null,
    section: null,
  };
  // Where blank lines set the days apart, a heading without one is a section.
  state.hasSpacedHeadings = statements.some(
    ({ type, rank, line }, index) =>
      type === 'heading' &&
      rank >= HEADING_RANKS.muscle &&
      line.followsBlank &&
      isExercise(statements[index - 1]),
  );
  statements.forEach((statement, index) => {
    const next = statements[findNextIndex(statements, index)];
    const { type } = statement;
    if (state.section && /^(week|day|restDay)$/.test(type))
      (state.day ?? state.outline).notes.push(state.section);
    if (type === 'week') addWeek(state, statement, next);
    else if (type === 'day') addDay(state, statement);
    else if (type === 'heading') addHeading(state, statement, next);
    else if (type === 'exercise') addExercise(state, statement);
    else if (type === 'restDay' && !(isExercise(next) && state.day?.exercises.length))
      addRestDay(state, statement);
    else if (type === 'unclear') (state.day ?? state.outline).unclear.push(statement);
    else if (type === 'reference' && state.day && isEmpty(state.day))
      Object.assign(state.day, { reference: statement.reference, header: statement });
    else if (type === 'reference' && state.week?.header && !state.day)
      state.week.header = { ...state.week.header, reference: statement.reference };
    else if (type !== 'columns') {
      const owner = chooseNoteOwner(state, statements, index);
      owner.notes.push({ line: statement.line, text: getStatementText(statement) });
      if (type === 'rest') owner.sharedRest ??= statement;
    }
  });
  if (state.section) (state.day ?? state.outline).notes.push(state.section);
  return state.outline;
}
