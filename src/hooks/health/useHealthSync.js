export function useHealthSync() {}
