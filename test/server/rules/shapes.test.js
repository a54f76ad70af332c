import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listDates } from '@chalkpost/domain/dates';
import * as limits from '@chalkpost/domain/limits';
import { Bytes, doc, setDoc, Timestamp } from 'firebase/firestore';
import { buildLinkedUsers, createIds } from '../support/actors.js';
import { describeDocuments } from './documentKinds.js';
import { getDatabase, isAllowed, seedDocuments } from './environment.js';

const ids = createIds('shapes');
const TRAINER_KINDS = ['program', 'note', 'habit', 'template'];
const LOG_KINDS = ['session', 'habitEntry', 'checkIn', 'photo', 'media', 'consent', 'health'];
const WRITABLE_KINDS = [
  ...TRAINER_KINDS,
  ...LOG_KINDS,
  'profile',
  'message',
  'readCursor',
  'deletedPhoto',
];

const createText = (length) => 'x'.repeat(length);
const createList = (length, item = 'x') => Array(length).fill(item);

/** Writes a document as its owner, with `fields` replacing the valid ones. */
async function tryWrite(kind, fields, { isUpdate = kind === 'profile' } = {}) {
  const { path, data } = describeDocuments(ids)[kind];
  await seedDocuments({ ...buildLinkedUsers(ids), [path]: isUpdate ? data : null });
  const database = getDatabase(TRAINER_KINDS.includes(kind) ? ids.trainerId : ids.clientId);
  return isAllowed(setDoc(doc(database, path), { ...data, ...fields }));
}

/** Kind, the name of a limit in domain/limits.js, and the fields that have a given size. */
const SIZE_LIMITS = [
  ['profile', 'MAX_DISPLAY_NAME_LENGTH', (size) => ({ displayName: createText(size) })],
  ['program', 'MAX_TITLE_LENGTH', (size) => ({ title: createText(size) })],
  ['program', 'MAX_NOTES_LENGTH', (size) => ({ notes: createText(size) })],
  ['program', 'MAX_IMPORT_CHARACTERS', (size) => ({ sourceText: createText(size) })],
  ['program', 'MAX_IMPORT_LINES', (size) => ({ flaggedLines: createList(size) })],
  ['program', 'MAX_WEEK_COUNT', (size) => ({ weeks: createList(size) })],
  ['note', 'MAX_NOTES_LENGTH', (size) => ({ text: createText(size) })],
  ['habit', 'MAX_HABIT_NAME_LENGTH', (size) => ({ name: createText(size) })],
  ['habitEntry', 'MAX_HABIT_NAME_LENGTH', (size) => ({ habitName: createText(size) })],
  ['template', 'MAX_CHECK_IN_QUESTIONS', (size) => ({ questions: createList(size) })],
  ['template', 'MAX_QUESTION_LENGTH', (size) => ({ questions: ['x', createText(size)] })],
  ['message', 'MAX_MESSAGE_LENGTH', (size) => ({ body: 'é'.repeat(size) })],
  ['session', 'MAX_DAY_NAME_LENGTH', (size) => ({ dayName: createText(size) })],
  ['session', 'MAX_NOTES_LENGTH', (size) => ({ notes: createText(size) })],
  ['session', 'MAX_COMMENT_LENGTH', (size) => ({ comment: createText(size) })],
  ['session', 'MAX_SLOTS_PER_DAY', (size) => ({ exercises: { ...createList(size, {}) } })],
  ['checkIn', 'MAX_ANSWER_LENGTH', (size) => ({ answers: [createText(size)] })],
  ['checkIn', 'MAX_CHECK_IN_PHOTOS', (size) => ({ photoIds: createList(size) })],
  [
    'checkIn',
    'MAX_CHECK_IN_QUESTIONS',
    (size) => ({ questions: createList(size), answers: createList(size), photoIds: createList(3) }),
  ],
  ['photo', 'MAX_PHOTO_SIDE_PX', (size) => ({ width: size })],
  [
    'photo',
    'MAX_THUMBNAIL_LENGTH',
    (size) => ({ thumbnail: 'data:image/jpeg;base64,'.padEnd(size, 'A') }),
  ],
  ['media', 'MAX_PHOTO_BYTES', (size) => ({ bytes: Bytes.fromUint8Array(new Uint8Array(size)) })],
];

const INVALID_FIELDS = [
  ['profile', 'a role', { role: 'trainer' }],
  ['profile', 'an empty name', { displayName: '' }],
  ['profile', 'an unknown unit', { unit: 'stone' }],
  ['profile', 'a notification setting that is not a boolean', { notifications: { message: 'x' } }],
  ['program', 'an unknown source kind', { sourceKind: 'fax' }],
  ['habit', 'an unknown frequency', { frequency: 'hourly' }],
  ['template', 'weekday 8', { dueWeekday: 8 }],
  ['template', 'a question that is not text', { questions: [{ text: 'x' }] }],
  ['message', 'a forged sender', { senderId: ids.trainerId }],
  ['message', 'another thread id', { threadId: 'other-link' }],
  ['message', 'an empty body', { body: '' }],
  ['message', 'a time chosen by the sender', { sentAt: Timestamp.fromMillis(0) }],
  ['readCursor', 'a cursor that is not a time', { messageCursor: 'now' }],
  ['session', 'a workout key that differs from its id', { workoutKey: '2026-03-09_day1' }],
  ['session', 'a malformed date', { scheduledDate: '2026-13-01' }],
  ['session', 'a completion time beyond any calendar', { completedAt: 9e15 }],
  ['habitEntry', 'a date that differs from its id', { date: '2026-03-03' }],
  ['checkIn', 'more answers than questions', { answers: ['x', 'x'] }],
  ['checkIn', 'a bodyweight out of range', { weightKg: limits.RANGES.bodyweightKg.max + 1 }],
  ['photo', 'a forged owner', { ownerId: ids.trainerId }],
  ['photo', 'a thumbnail on a remote host', { thumbnail: 'https://example.com/pixel.jpg' }],
  ['media', 'text in place of bytes', { bytes: 'x' }],
  ['consent', 'a switch that is not a boolean', { sleep: 'yes' }],
  ['health', 'a date outside its month', { values: { '2026-04-01': 6200 } }],
  ['health', 'a negative value', { values: { '2026-03-01': -1 } }],
  ['health', 'a value of NaN', { values: { '2026-03-01': NaN } }],
  ['health', 'a map in place of a value', { values: { '2026-03-01': { count: 1 } } }],
];

describe('the rules and the domain agree on each size limit', () => {
  for (const [kind, limitName, buildFields] of SIZE_LIMITS) {
    test(`${kind} is allowed at ${limitName} and denied above it`, async () => {
      assert.equal(await tryWrite(kind, buildFields(limits[limitName])), true);
      assert.equal(await tryWrite(kind, buildFields(limits[limitName] + 1)), false);
    });
  }
});

describe('a full month of health values', () => {
  const dates = listDates('2026-03-01', 31);
  const values = Object.fromEntries(dates.map((date) => [date, 0.01]));

  test('stays within the expression limit of the rules', async () => {
    assert.equal(await tryWrite('health', { values }, { isUpdate: true }), true);
  });

  test('is denied with text on any one date', async () => {
    for (const date of dates) {
      assert.equal(await tryWrite('health', { values: { ...values, [date]: '1' } }), false, date);
    }
  });
});

describe('a malformed document is denied', () => {
  for (const kind of WRITABLE_KINDS) {
    test(`${kind} with an extra field`, async () => {
      assert.equal(await tryWrite(kind, { extra: true }), false);
    });

    test(`${kind} with an unknown format version`, async () => {
      assert.equal(await tryWrite(kind, { formatVersion: limits.FORMAT_VERSION + 1 }), false);
    });
  }

  for (const kind of LOG_KINDS) {
    test(`${kind} moved to another link`, async () => {
      assert.equal(await tryWrite(kind, { linkId: 'other-link' }, { isUpdate: true }), false);
    });
  }

  for (const [kind, description, fields] of INVALID_FIELDS) {
    test(`${kind} with ${description}`, async () => {
      assert.equal(await tryWrite(kind, fields), false);
    });
  }
});
