// Prints a reply draft for each `{"text": "…"}` line of a file, for a client with no history.
import { readFile } from 'node:fs/promises';
import { createReplyDraft } from '../../functions/src/assistant/index.js';

function parseMessage(line, lineNumber) {
  try {
    const { text } = JSON.parse(line);
    if (typeof text !== 'string') throw new TypeError('"text" must be a string');
    return text;
  } catch (error) {
    throw new Error(`Line ${lineNumber}: ${error.message}`, { cause: error });
  }
}

async function printDrafts(filePaths) {
  if (filePaths.length !== 1) throw new Error('Usage: npm run --silent draft -- FILE');
  const lines = (await readFile(filePaths[0], 'utf8')).split('\n');
  const texts = lines.flatMap((line, index) =>
    line.trim() ? [parseMessage(line, index + 1)] : [],
  );
  for (const text of texts) {
    console.log(JSON.stringify(await createReplyDraft({ messages: [text], context: null })));
  }
}

try {
  await printDrafts(process.argv.slice(2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
