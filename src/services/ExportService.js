import { getNameQualifier } from '@chalkpost/domain/clientNames';
import {
  getCheckInRows,
  getClientRows,
  getHabitEntryRows,
  getHealthRows,
  getMessageRows,
  getProgramRows,
  getSessionRows,
} from '@chalkpost/domain/exportRows';
import { RefusalError } from '@chalkpost/domain/refusal';
import Papa from 'papaparse';
import {
  buildOwnDocumentsQuery,
  buildOwnLinksQuery,
  buildWholeThreadQuery,
} from './queries/exports';

// Papa's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[\t\r]|^\s*[=+\-@]/;

async function readAllPages(database, source) {
  const documents = [];
  let cursor = null;
  do {
    const page = await database.readPage(source, cursor);
    documents.push(...page.documents);
    cursor = page.nextCursor;
  } while (cursor);
  return documents;
}

function createCollectionReader(collectionName, orderField, getRows) {
  return async (database, account) => {
    const source = buildOwnDocumentsQuery(account.id, collectionName, orderField);
    return (await readAllPages(database, source)).flatMap((document) => getRows(document));
  };
}

function qualifyClientName(link, links) {
  const qualifier = getNameQualifier(link, links);
  return qualifier ? { ...link, clientName: `${link.clientName} (${qualifier})` } : link;
}

async function readLinks(database, { id, role }) {
  const links = await readAllPages(database, buildOwnLinksQuery(id, role));
  return role === 'trainer' ? links.map((link) => qualifyClientName(link, links)) : links;
}

async function readMessageRows(database, account) {
  const links = await readLinks(database, account);
  const threads = await Promise.all(
    links.map((link) => readAllPages(database, buildWholeThreadQuery(link.id))),
  );
  return links.flatMap((link, index) =>
    threads[index].flatMap((message) => getMessageRows(message, link)),
  );
}

async function readClientRows(database, account) {
  const [links, notes] = await Promise.all([
    readLinks(database, account),
    readAllPages(database, buildOwnDocumentsQuery(account.id, 'notes', 'updatedAt')),
  ]);
  const notesByLinkId = new Map(notes.map((note) => [note.id, note]));
  return links.flatMap((link) => getClientRows(link, notesByLinkId.get(link.id)));
}

const ROW_READERS = {
  workouts: createCollectionReader('sessions', 'startedAt', getSessionRows),
  habits: createCollectionReader('habitEntries', 'date', getHabitEntryRows),
  'check-ins': createCollectionReader('checkIns', 'weekStart', getCheckInRows),
  health: createCollectionReader('health', 'month', getHealthRows),
  programs: createCollectionReader('programs', 'createdAt', getProgramRows),
  clients: readClientRows,
  messages: readMessageRows,
};

/** Returns the CSV text of `dataset`, a key of ROW_READERS. */
export async function createExportCsv(database, account, dataset) {
  const rows = await ROW_READERS[dataset](database, account);
  if (rows.length === 0) throw new RefusalError('empty-export', 'Nothing to export here yet');
  const columns = [...new Set(rows.flatMap(Object.keys))];
  // Without the byte order mark, Excel does not read the file as UTF-8.
  return Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { columns, escapeFormulae: FORMULA_PATTERN });
}
