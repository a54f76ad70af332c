// Firestore's indexing requirements, which its emulator does not enforce.
const RANGE_OPERATORS = ['<', '<=', '>', '>=', '!=', 'not-in'];

function getCollectionId({ path }) {
  return path.split('/').at(-1);
}

/** Returns the index fields that `query` needs, each as `path MODE`. */
function getRequiredFields({ where = [], orderBy }) {
  const isRange = ([, operator]) => RANGE_OPERATORS.includes(operator);
  const order = orderBy?.[1] === 'desc' ? 'DESCENDING' : 'ASCENDING';
  const sortedPaths = new Set(
    [orderBy, ...where.filter(isRange)].filter(Boolean).map(([path]) => path),
  );
  return {
    equalityFields: where
      .filter((filter) => !isRange(filter))
      .map(
        ([path, operator]) => `${path} ${operator.startsWith('array-') ? 'CONTAINS' : 'ASCENDING'}`,
      ),
    sortFields: [...sortedPaths].map((path) => `${path} ${order}`),
  };
}

/** A composite index lists the equality fields in any order, and then the sort fields. */
export function isServedByCompositeIndex(query, { collectionGroup, fields }) {
  const { equalityFields, sortFields } = getRequiredFields(query);
  const indexFields = fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  return (
    collectionGroup === getCollectionId(query) &&
    indexFields.slice(0, equalityFields.length).sort().join() === equalityFields.sort().join() &&
    indexFields.slice(equalityFields.length).join() === sortFields.join()
  );
}

/** Automatic indexes serve any number of equalities, or one sort field, unless a field is exempt. */
export function isServedByAutomaticIndexes(query, fieldOverrides) {
  const { equalityFields, sortFields } = getRequiredFields(query);
  const topLevelPaths = [...equalityFields, ...sortFields].map((field) => field.split(/[. ]/)[0]);
  const hasExemptField = fieldOverrides.some(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === getCollectionId(query) && topLevelPaths.includes(fieldPath),
  );
  return !hasExemptField && (sortFields.length === 0 || topLevelPaths.length === 1);
}
