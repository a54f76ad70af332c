import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { MAX_CELL_COUNT } from './formats/grid.js';
import {
  createUnreadableError,
  decodeOrRefuse,
  PASSWORD_CAUSE,
  TOO_MUCH_CONTENT_CAUSE,
} from './unreadable.js';

const MAX_ENTRY_COUNT = 2000;
const MAX_INFLATED_BYTES = 48 * 2 ** 20;
const MAX_MARKUP_BYTES = { docx: 6 * 2 ** 20, workbook: 20 * 2 ** 20 };
const MAX_PARAGRAPH_COUNT = 20_000;
const MEDIA_ENTRY = /\.(?:png|jpe?g|gif|bmp|tiff?|emf|wmf|odttf|ttf)$/i;

const sumSizes = (entries) => entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);

/** ODS stores a run of equal cells, rows or spaces once, with a count that readers expand. */
function countExpandedItems(contentXml) {
  const getRepeatCount = (tag) => Number(/(?:-repeated|:c)\s*=\s*["']([^"']*)/.exec(tag)?.[1] ?? 1);
  let rowRepeatCount = 1;
  let itemCount = 0;
  for (const [tag, name] of contentXml.matchAll(/<\w+:(table-row|table-cell|s)[\s>][^<]*/g)) {
    if (name === 'table-row') rowRepeatCount = getRepeatCount(tag);
    else if (name === 's') itemCount += getRepeatCount(tag);
    else if (tag.includes('value-type') || !tag.includes('/>')) {
      itemCount += rowRepeatCount * getRepeatCount(tag);
    }
  }
  return itemCount;
}

function assertElementCount(contents, closingTag, maxCount) {
  const count = [...contents]
    .filter(([name]) => name.endsWith('.xml'))
    .reduce((sum, [, xml]) => sum + xml.toString('latin1').split(closingTag).length - 1, 0);
  if (count > maxCount) throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
}

function assertReadableOds(contents) {
  if (contents.get('META-INF/manifest.xml')?.includes('encryption-data')) {
    throw createUnreadableError(PASSWORD_CAUSE);
  }
  if (!(countExpandedItems(contents.get('content.xml').toString()) <= MAX_CELL_COUNT)) {
    throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
  }
}

async function inspectArchive(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  if (archive.entryCount > MAX_ENTRY_COUNT) throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
  const entries = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);

  const hasEntry = (prefix) => entries.some((entry) => entry.fileName.startsWith(prefix));
  const format = hasEntry('word/document') ? 'docx' : 'workbook';
  const markupBytes = sumSizes(entries.filter((entry) => !MEDIA_ENTRY.test(entry.fileName)));
  if (markupBytes > MAX_MARKUP_BYTES[format] || sumSizes(entries) > MAX_INFLATED_BYTES) {
    throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
  }
  // yauzl fails a stream as soon as it outgrows its declared size, so false sizes end here.
  const contents = new Map();
  for (const entry of entries) {
    contents.set(entry.fileName, await buffer(await archive.openReadStreamPromise(entry)));
  }

  assertElementCount(contents, '</w:p>', MAX_PARAGRAPH_COUNT);
  assertElementCount(contents, '</c>', MAX_CELL_COUNT);
  if (format === 'docx' || hasEntry('xl/workbook')) return format;
  if (!contents.get('mimetype')?.includes('opendocument.spreadsheet')) return null;
  assertReadableOds(contents);
  return format;
}

/** Returns `docx`, `workbook` or null for a zip archive, once it is known to be safe to inflate. */
export function detectArchiveFormat(bytes) {
  return decodeOrRefuse(() => inspectArchive(bytes));
}
