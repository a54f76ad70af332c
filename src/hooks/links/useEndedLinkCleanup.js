export function useEndedLinkCleanup() {}
