import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { splitLines } from '@chalkpost/domain/review/sourceLines';
import { slotContentSchema } from '@chalkpost/domain/schemas/program';
import fc from 'fast-check';
import { parseProgramText } from '../../../functions/src/parser/index.js';
import { noiseArbitrary, programArbitrary } from './arbitraries.js';
import { listDays, listSlots, parseSlots, pluckField } from './helpers.js';

const SEED = 20270108;

function assertForNoise(checkProgram) {
  const property = fc.property(noiseArbitrary, (text) =>
    checkProgram(parseProgramText(text), text),
  );
  fc.assert(property, { seed: SEED, numRuns: 1000 });
}

function assertForPrograms(checkProgram) {
  fc.assert(fc.property(programArbitrary, checkProgram), { seed: SEED, numRuns: 150 });
}

/** Returns what `text` prescribes, without the fields that quote it. */
function readMeaning(text) {
  return listDays(parseProgramText(text)).map(({ weekday, slots }) => ({
    weekday,
    slots: slots.map((slot) => ({ ...slot, name: slot.name.toLowerCase(), sourceLine: null })),
  }));
}

describe('for any text', () => {
  test('every line is reported once, in order', () => {
    assertForNoise(({ lines }, text) => {
      assert.deepEqual(
        pluckField(lines, 'number'),
        splitLines(text).map((_, index) => index + 1),
      );
    });
  });

  test('a line with a word is never blank', () => {
    assertForNoise(({ lines }, text) => {
      const blankLines = splitLines(text).filter((_, index) => lines[index].role === 'blank');
      assert.doesNotMatch(blankLines.join('\n'), /[a-z]{3}/i);
    });
  });

  test('an unflagged slot passes the schema', () => {
    assertForNoise((program) => {
      const unflaggedSlots = listSlots(program).filter(({ reviewState }) => reviewState === 'ok');
      for (const slot of unflaggedSlots) slotContentSchema.parse(slot);
    });
  });

  test('the result survives a JSON round trip', () => {
    assertForNoise((program) => assert.deepEqual(JSON.parse(JSON.stringify(program)), program));
  });
});

describe('for a well-formed program', () => {
  test('every exercise is read as it was written', () => {
    assertForPrograms(({ lines, expectedValues }) => {
      const values = parseSlots(...lines).map(({ name, sets, repsMin, loadKg }) => ({
        name,
        sets,
        reps: repsMin,
        loadKg,
      }));
      assert.deepEqual(values, expectedValues);
    });
  });

  const formattersByName = {
    'Windows line ends': (lines) => lines.join('\r\n'),
    'upper case': (lines) => lines.join('\n').toUpperCase(),
    'lower case': (lines) => lines.join('\n').toLowerCase(),
    bullets: (lines) => lines.map((line) => `• ${line}`).join('\n'),
    'extra spaces': (lines) => lines.map((line) => ` ${line.replaceAll(' ', '  ')} `).join('\n'),
  };
  for (const [name, formatText] of Object.entries(formattersByName)) {
    test(`the meaning is the same with ${name}`, () => {
      assertForPrograms(({ lines }) => {
        assert.deepEqual(readMeaning(formatText(lines)), readMeaning(lines.join('\n')));
      });
    });
  }
});
