import { validateProgram } from '@chalkpost/domain/programs';
import { parseProgramText } from '../../functions/src/parser/index.js';
import { freezeProgram, storeAssignment } from '../../functions/src/programs/assignments.js';
import { createSeedId } from './accounts.js';
import { seedDocuments } from './documents.js';

function addId(item) {
  return { ...item, id: createSeedId() };
}

/** Parses `sourceText`, which must need no review, into a Program. */
export function buildProgram(sourceText, title = 'Strength block') {
  const parseResult = parseProgramText(sourceText, { unit: 'kg' });
  const weeks = parseResult.weeks.map((week) => {
    const days = week.days.map((day) => addId({ ...day, slots: day.slots.map(addId) }));
    return addId({ ...week, days });
  });
  const now = Date.now();
  const content = validateProgram({ title, notes: parseResult.notes, sourceText, weeks });
  return addId({ ...content, createdAt: now, updatedAt: now });
}

export async function seedProgram(trainerId, program) {
  await seedDocuments([[`users/${trainerId}/programs/${program.id}`, program]]);
}

/** Puts `program` in the trainer's library and assigns it to `client`, without a push. */
export async function seedAssignment(client, program, startDate) {
  const assignment = addId({
    ...freezeProgram(program),
    programId: program.id,
    startDate,
    sentAt: Math.min(Date.now(), Date.parse(startDate)),
  });
  await seedProgram(client.trainerId, program);
  await storeAssignment(client.linkId, client.trainerId, assignment);
  return assignment;
}
