import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseProgramText } from '../../../functions/src/parser/index.js';

export function parseLines(...lines) {
  return parseProgramText(lines.join('\n'));
}

export function listDays(program) {
  return program.weeks.flatMap(({ days }) => days);
}

export function listSlots(program) {
  return listDays(program).flatMap(({ slots }) => slots);
}

export function parseSlots(...lines) {
  return listSlots(parseLines(...lines));
}

export function pluckField(records, field) {
  return records.map((record) => record[field]);
}

/** Compares only the fields that `expected` has. */
export function assertFields(actual, expected) {
  const fields = Object.keys(expected).map((field) => [field, actual[field]]);
  assert.deepEqual(Object.fromEntries(fields), expected);
}

/** Declares a test for each text of `expectedFieldsByText`: it gives one unflagged slot. */
export function testReadings(expectedFieldsByText) {
  for (const [text, expectedFields] of Object.entries(expectedFieldsByText)) {
    test(JSON.stringify(text), () => {
      const slots = parseSlots(text);
      assert.equal(slots.length, 1);
      assertFields(slots[0], { reviewState: 'ok', ...expectedFields });
    });
  }
}
