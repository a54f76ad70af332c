export const habitEntrySender = {};
