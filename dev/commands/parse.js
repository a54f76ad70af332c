// Prints one JSON line for each file: its text and the program that the app would read from it.
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { RefusalError } from '@chalkpost/domain/refusal';
import { unitSchema } from '@chalkpost/domain/schemas/fields';
import { parseProgramText } from '../../functions/src/parser/index.js';
import { extractFileText } from '../../functions/src/reading/index.js';
import { createUnreadableError } from '../../functions/src/reading/unreadable.js';

const USAGE = 'Usage: npm run --silent parse -- [--unit kg|lb] FILE [FILE…]';

function exitWithUsage(problem) {
  console.error(`${problem}\n${USAGE}`);
  process.exit(2);
}

function readArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: { unit: { type: 'string', default: 'kg' } },
    });
  } catch (error) {
    return exitWithUsage(error.message);
  }
}

async function parseFile(file, unit) {
  try {
    const bytes = await readFile(file).catch((error) => {
      throw createUnreadableError(error.message);
    });
    const { text, uncertainLines } = await extractFileText({ bytes, fileName: basename(file) });
    return { file, text, ...parseProgramText(text, { unit, uncertainLines }) };
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    return { file, error: error.message, ...(error.detail && { cause: error.detail }) };
  }
}

const { values, positionals: files } = readArguments();
if (files.length === 0) exitWithUsage('No FILE was given.');
if (!unitSchema.safeParse(values.unit).success) exitWithUsage(`Unknown unit "${values.unit}".`);

for (const file of files) {
  const result = await parseFile(file, values.unit);
  if (result.error) process.exitCode = 1;
  console.log(JSON.stringify(result));
}
