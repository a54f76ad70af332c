export function useNotifications() {}
