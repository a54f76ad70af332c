import { planHabitCopies } from '@chalkpost/domain/tracking/habits';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { createId } from '../../services/DeviceService';
import { buildHabitsQuery, buildTemplateQuery } from '../../services/queries/tracking';

/** Bounded, since a request's timeout also runs while it waits for a connection. */
const CONCURRENT_COPY_COUNT = 5;

function writeHabit(database, linkId, habit) {
  return database.write(`${buildHabitsQuery(linkId).path}/${habit.id}`, habit);
}

/** Returns a mutation that saves a habit. Repeating it for a new habit writes the same document. */
export function useSaveHabit(linkId) {
  const { database } = useServices();
  const [newHabitId] = useState(createId);
  return useMutation({
    mutationFn: (habit) =>
      writeHabit(database, linkId, { id: newHabitId, createdAt: Date.now(), ...habit }),
  });
}

export function useSaveTemplate(linkId) {
  const { database } = useServices();
  return useMutation({
    mutationFn: (template) => database.write(buildTemplateQuery(linkId).path, template),
  });
}

export function useRemoveTemplate(linkId) {
  const { database } = useServices();
  return useMutation({ mutationFn: () => database.remove(buildTemplateQuery(linkId).path) });
}

/** Returns a mutation that takes link ids. It is safe to repeat. `template` may be null. */
export function useCopySetup(habits, template) {
  const { database } = useServices();

  async function copyToLink(linkId) {
    const targetHabits = await database.read(buildHabitsQuery(linkId));
    const copies = planHabitCopies(habits, targetHabits, Date.now());
    await Promise.all(
      copies.map((copy) => writeHabit(database, linkId, { id: createId(), ...copy })),
    );
    if (template) await database.write(buildTemplateQuery(linkId).path, template);
  }

  async function copyToLinks(linkIds) {
    for (let index = 0; index < linkIds.length; index += CONCURRENT_COPY_COUNT) {
      const copies = linkIds.slice(index, index + CONCURRENT_COPY_COUNT).map(copyToLink);
      // A retry that raced a pending copy would double its habits, so all settle before a failure.
      const outcomes = await Promise.allSettled(copies);
      const failure = outcomes.find(({ status }) => status === 'rejected');
      if (failure) throw failure.reason;
    }
  }

  return useMutation({ mutationFn: copyToLinks });
}
