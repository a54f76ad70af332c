import { createNewestWinsSender } from './createNewestWinsSender';

export const checkInSender = createNewestWinsSender('checkIns', 'submittedAt');
