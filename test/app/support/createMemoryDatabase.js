import { ConnectionError } from '../../../src/utils/errors';

const OPERATORS = {
  '==': (value, operand) => value === operand,
  '>': (value, operand) => value > operand,
  '>=': (value, operand) => value >= operand,
  '<=': (value, operand) => value <= operand,
  'array-contains': (values, operand) => values.includes(operand),
  'array-contains-any': (values, operands) => operands.some((item) => values.includes(item)),
};

function getDocument(documents, path) {
  return documents.has(path) ? { ...documents.get(path), id: path.split('/').at(-1) } : null;
}

function runQuery(documents, { path, where = [], orderBy = ['id', 'asc'], limit }) {
  if (path.split('/').length % 2 === 0) return getDocument(documents, path);
  const [orderField, direction] = orderBy;
  const matches = [...documents.keys()]
    .filter((key) => key.slice(0, key.lastIndexOf('/')) === path)
    .map((key) => getDocument(documents, key))
    .filter((document) =>
      where.every(([field, operator, operand]) => OPERATORS[operator](document[field], operand)),
    )
    .sort((left, right) => (left[orderField] < right[orderField] ? -1 : 1));
  return (direction === 'desc' ? matches.reverse() : matches).slice(0, limit);
}

/**
 * A database service over `entries` of `[path, fields]`. While `status` is 'stalled' or 'failing',
 * every read but that of the account never settles, or rejects.
 */
export function createMemoryDatabase(entries, status = 'ready') {
  const documents = new Map(entries);
  const listeners = new Set();

  async function read(source) {
    const readStatus = source.path.startsWith('accounts/') ? 'ready' : database.status;
    if (readStatus === 'stalled') await new Promise(() => {});
    if (readStatus === 'failing') throw new ConnectionError();
    return runQuery(documents, source);
  }

  async function update(path, getNext) {
    const next = getNext(getDocument(documents, path));
    if (next) documents.set(path, next);
    listeners.forEach((listener) => listener());
  }

  const database = {
    status,
    documents,
    listeners,
    read,
    update,
    getServerTime: () => Date.now(),
    reconnect() {},
    readPage: async (source) => ({ documents: await read(source), nextCursor: null }),
    write: (path, fields, { merge } = {}) =>
      update(path, (stored) => (merge ? { ...stored, ...fields } : fields)),
    subscribe(source, onResult, onError) {
      const listener = () => read(source).then(onResult, onError);
      listeners.add(listener);
      listener();
      return () => listeners.delete(listener);
    },
  };
  return database;
}
