export const CHAT_ROUTES = [];
