import { findExerciseMentions } from '@chalkpost/domain/exercises';
import { hasPrescription, isScheduleLabel } from '../../outline/labels.js';
import { getMedian } from '../statistics.js';

// Shares of a phone screenshot's height.
const STATUS_BAR_BOTTOM = 0.055;
const NAVIGATION_BAR_BOTTOM = 0.11;

const MAX_SCREENSHOT_TILT = 0.1;
const CLOCK = /\b\d{1,2}:\d{2}\b/;
const TIMESTAMP = /^(?:today|yesterday|read|seen)(?: at)? ?\d{1,2}:\d{2} ?(?:[ap]m)?$/i;
const MESSAGE_TIME = /^\d{1,2}:\d{2} ?(?:[ap]m)?\W*$/i;
const MAX_MESSAGE_TIME_HEIGHT_SHARE = 0.9;
const CHAT_LABEL = /^\W*(?:delivered|read|seen|sent|send|(?:i|text|type ?a)? ?message)\W*$/i;

function isProgramText(text) {
  return isScheduleLabel(text) || hasPrescription(text) || findExerciseMentions(text).length > 0;
}

/** Returns the segments that are a screenshot's status bar, navigation bar or chat labels. */
export function findScreenText(segments, { width, height }) {
  const hasStatusBar = segments.some(
    ({ box, text }) =>
      box.y < STATUS_BAR_BOTTOM * height &&
      Math.abs(box.angle) < MAX_SCREENSHOT_TILT &&
      CLOCK.test(text),
  );
  if (!hasStatusBar || height < 1.5 * width) return [];
  const lineHeight = getMedian(segments.map(({ box }) => box.height));
  // A chat prints the time of each message smaller than the message, unlike a written "1:30".
  const isMessageTime = (box, text) =>
    MESSAGE_TIME.test(text) && box.height < MAX_MESSAGE_TIME_HEIGHT_SHARE * lineHeight;
  return segments.filter(({ box, text }) =>
    box.y < NAVIGATION_BAR_BOTTOM * height
      ? box.y < STATUS_BAR_BOTTOM * height || !isProgramText(text)
      : TIMESTAMP.test(text) || CHAT_LABEL.test(text) || isMessageTime(box, text),
  );
}
