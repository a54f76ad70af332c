/** A database over the Map `documents`. Queries apply their equality filters, and no order or limit. */
export function createFakeDatabase(entries = []) {
  const documents = new Map(entries);
  const getDocument = (path) =>
    documents.has(path) ? { ...documents.get(path), id: path.split('/').at(-1) } : null;

  return {
    documents,

    async read({ path, where }) {
      if (!where) return getDocument(path);
      return [...documents.keys()]
        .filter((key) => key.startsWith(`${path}/`))
        .map(getDocument)
        .filter((document) => where.every(([field, , value]) => document[field] === value));
    },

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
