import { createNewestWinsSender } from './createNewestWinsSender';

export const habitEntrySender = createNewestWinsSender('habitEntries', 'updatedAt');
