import { isDeepStrictEqual } from 'node:util';
import { getDateInZone } from '@chalkpost/domain/dates';
import { createSchedule, listLiveSchedules } from '@chalkpost/domain/schedule';
import { appendSchedule, findEditedSchedule } from '@chalkpost/domain/scheduleUpdates';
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

function isSameVersion(assignment, otherAssignment) {
  return (
    assignment.programId === otherAssignment.programId &&
    isDeepStrictEqual(freezeProgram(assignment), freezeProgram(otherAssignment))
  );
}

/**
 * Replaces the active Assignment of a link, unless `assignment.id` exists or the client already has
 * this version from this start date. Resolves to the resulting `link` and `assignmentId`.
 */
export function storeAssignment(linkId, trainerId, assignment) {
  const { id, ...fields } = assignment;
  const assignmentsRef = getLinkRef(linkId).collection('assignments');
  return getFirestore().runTransaction(async (transaction) => {
    const link = await readCoachedLink(linkId, trainerId, transaction);
    const readAssignment = (assignmentId) =>
      readDocument(assignmentsRef.doc(assignmentId), transaction);
    if (await readAssignment(id)) return { link, assignmentId: id };

    const today = getDateInZone(assignment.sentAt, link.summary.timeZone);
    const schedule = createSchedule(assignment);
    const edited = findEditedSchedule(listLiveSchedules(link.schedules, today), schedule);
    // A retry after a restart, or from another device, has a new `assignment.id`.
    if (edited && isSameVersion(await readAssignment(edited.assignmentId), assignment)) {
      return { link, assignmentId: edited.assignmentId };
    }

    const schedules = appendSchedule(link.schedules, schedule, today);
    // After an edit of a running program, the program that is queued behind it stays active.
    const getStatus = (assignmentId) =>
      assignmentId === schedules.at(-1).assignmentId ? 'active' : 'replaced';

    // Every send reads and writes the link, so this query needs no lock of its own.
    for (const previous of await listDocuments(buildActiveAssignmentsQuery(linkId))) {
      transaction.update(assignmentsRef.doc(previous.id), { status: getStatus(previous.id) });
    }
    transaction.create(
      assignmentsRef.doc(id),
      addFormatVersion({ ...fields, clientId: link.clientId, status: getStatus(id) }),
    );
    transaction.update(getLinkRef(linkId), { schedules });
    return { link: { ...link, schedules }, assignmentId: id };
  });
}
