// Logs and completion marks refer to day and slot ids, so a copy never shares one with its source.

export function copySlot(slot, createId) {
  return { ...slot, id: createId() };
}

export function copyDay(day, createId) {
  return { ...day, id: createId(), slots: day.slots.map((slot) => copySlot(slot, createId)) };
}

export function copyWeek(week, createId) {
  return { ...week, id: createId(), days: week.days.map((day) => copyDay(day, createId)) };
}

/** Returns the content of `program`, without its id and timestamps. */
export function copyProgram({ id, createdAt, updatedAt, ...content }, createId) {
  return { ...content, weeks: content.weeks.map((week) => copyWeek(week, createId)) };
}
