/** Deterministic, so that two devices that start the same workout write the same document. */
export function getSessionId(linkId, workoutKey) {
  return `${linkId}_${workoutKey}`;
}

export function getSetKey(slotId, setIndex) {
  return `${slotId}_${setIndex}`;
}

/** Lists the exercises of a session in order, each with `slotId` and its logged `sets`. */
export function listSessionExercises(session) {
  const loggedSets = Object.values(session.sets)
    .filter((set) => !set.isRemoved)
    .sort((left, right) => left.setIndex - right.setIndex);
  return Object.entries(session.exercises)
    .map(([slotId, exercise]) => ({
      ...exercise,
      slotId,
      sets: loggedSets.filter((set) => set.slotId === slotId),
    }))
    .sort((left, right) => left.order - right.order);
}
