export function usePendingImport() {}
