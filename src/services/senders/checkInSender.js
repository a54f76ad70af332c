export const checkInSender = {};
