export const photoSender = {};
