/** A database over the Map `documents`. Queries have equality filters and a descending order. */
export function createFakeDatabase(entries = []) {
  const documents = new Map(entries);
  const getDocument = (path) =>
    documents.has(path) ? { ...documents.get(path), id: path.split('/').at(-1) } : null;

  return {
    documents,

    read: jest.fn(async ({ path, where, orderBy, limit }) => {
      if (!where) return getDocument(path);
      const [orderField] = orderBy;
      return [...documents.keys()]
        .filter((key) => key.startsWith(`${path}/`))
        .map(getDocument)
        .filter((document) => where.every(([field, , value]) => document[field] === value))
        .sort((left, right) => (left[orderField] < right[orderField] ? 1 : -1))
        .slice(0, limit);
    }),

    write: jest.fn(async (path, fields, { merge } = {}) => {
      const values = { ...documents.get(path)?.values, ...fields.values };
      documents.set(path, merge ? { ...fields, values } : fields);
    }),

    async update(path, getNext) {
      const next = getNext(getDocument(path));
      if (next) documents.set(path, next);
    },

    remove: jest.fn(async (path) => {
      documents.delete(path);
    }),
  };
}
