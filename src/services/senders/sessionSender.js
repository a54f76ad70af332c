import { planSessionWrite } from '@chalkpost/domain/workout/merge';
import * as z from 'zod';
import { buildSessionQuery } from '../queries/sessions';

const entrySchema = z.object({ updatedAt: z.number() });
const patchSchema = entrySchema.extend({
  id: z.string(),
  date: z.iso.date(),
  scheduledDate: z.iso.date(),
  startedAt: z.number(),
  exercises: z.record(z.string(), entrySchema.extend({ name: z.string(), target: z.object({}) })),
  sets: z.record(z.string(), entrySchema.extend({ slotId: z.string(), setIndex: z.int() })),
});

/** The payloads are patches of one session (domain/workout/changes.js). */
export const sessionSender = {
  // Lets a tick paint before its upload takes the JavaScript thread.
  delayMs: 100,

  isValidPayload: (payload) => patchSchema.safeParse(payload).success,

  async send(patches, { database, userId }) {
    const { path } = buildSessionQuery(userId, patches[0].id);
    let write;
    do {
      await database.update(path, (storedSession) => {
        write = planSessionWrite(storedSession, patches);
        return write.document;
      });
    } while (!write.isFinal);
  },
};

/** Returns the outbox item for a change. A later change to the same entry replaces it. */
export function createSessionItem({ id, label, patch }) {
  return { kind: 'session', id, label, payload: patch, batchId: patch.id };
}
