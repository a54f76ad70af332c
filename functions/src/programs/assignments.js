import { getDateInZone } from '@chalkpost/domain/dates';
import { appendSchedule, createSchedule } from '@chalkpost/domain/schedule';
import { getFirestore } from 'firebase-admin/firestore';
import { addFormatVersion, getLinkRef, listDocuments, readDocument } from '../database.js';
import { readCoachedLink } from '../links/parties.js';
import { buildActiveAssignmentsQuery } from '../queries.js';

/** The pasted lines can hold remarks that the trainer has since edited out. */
function removeSourceLines(week) {
  const days = week.days.map((day) => ({
    ...day,
    slots: day.slots.map((slot) => ({ ...slot, sourceLine: '', lineNumbers: [] })),
  }));
  return { ...week, days };
}

/** Returns the part of `program` that a client may read. */
export function freezeProgram({ title, notes, weeks }) {
  return { title, notes, weeks: weeks.map(removeSourceLines) };
}

/** Replaces the active Assignment of a link. `isNew` is false if `assignment.id` already exists. */
export function storeAssignment(linkId, trainerId, assignment) {
  const { id, ...fields } = assignment;
  const assignmentsRef = getLinkRef(linkId).collection('assignments');
  return getFirestore().runTransaction(async (transaction) => {
    const link = await readCoachedLink(linkId, trainerId, transaction);
    if (await readDocument(assignmentsRef.doc(id), transaction)) return { link, isNew: false };

    // Every send reads and writes the link, so this query needs no lock of its own.
    const today = getDateInZone(assignment.sentAt, link.summary.timeZone);
    const schedules = appendSchedule(link.schedules, createSchedule(assignment), today);
    // After an edit of a running program, the program that is queued behind it stays active.
    const getStatus = (assignmentId) =>
      assignmentId === schedules.at(-1).assignmentId ? 'active' : 'replaced';

    for (const previous of await listDocuments(buildActiveAssignmentsQuery(linkId), transaction)) {
      transaction.update(assignmentsRef.doc(previous.id), { status: getStatus(previous.id) });
    }
    transaction.create(
      assignmentsRef.doc(id),
      addFormatVersion({ ...fields, clientId: link.clientId, status: getStatus(id) }),
    );
    transaction.update(getLinkRef(linkId), { schedules });
    return { link, isNew: true };
  });
}
