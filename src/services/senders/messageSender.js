export const messageSender = {};
