export const sessionSender = {};
