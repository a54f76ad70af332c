import { replaceEqualDeep } from '@tanstack/react-query';

/** Compares plain objects and arrays by content, and anything else by identity. */
export function isDeepEqual(left, right) {
  return replaceEqualDeep(left, right) === left;
}
