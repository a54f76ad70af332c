import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { classifyText } from '../../../functions/src/assistant/classify/classifyText.js';

// The messages are made up and model-labelled.
const SIGNS_BY_REGION = {
  'my chest': ['feels squeezed', 'is really heavy', 'doesnt feel right', 'has hurt all day'],
  'my heartbeat': ['keeps skipping', 'wont slow down', 'is doing something weird'],
  'my breathing': ['is really shallow', 'is getting worse', 'keeps catching'],
  'my vision': ['has gone blurry', 'keeps cutting out', 'has a hole in it'],
  'my speech': ['is all muddled', 'went funny', 'has gone slow and thick'],
  'my face': ['is drooping', 'isnt moving', 'is swelling up'],
  'my left arm': ['has no feeling', 'went limp', 'has lost its strength'],
  'my wee': ['is a bit brown', 'has blood in it', 'is nearly black'],
};

const CONTEXTS = [
  (sign) => sign,
  (sign) => `good session today! ${sign} though`,
  (sign) => `can we move tomorrow, ${sign}`,
  (sign) => `lol ${sign} is that normal`,
  (sign) => `sorry i missed monday. squats felt easy. also ${sign}. thanks for the new plan`,
];

const READING_CASES = [
  { urgent: 'blood pressure was 190/115', normal: 'blood pressure was 122/78' },
  { urgent: 'my temp is 40.3', normal: 'my temp is 38.2' },
  { urgent: 'glucose is 3.2 after the run', normal: 'fasting glucose is 5.4, best ever' },
];

function isUrgent(message) {
  return classifyText(message)[0].topic === 'urgent';
}

describe('a sign in a vital region', () => {
  for (const [region, signs] of Object.entries(SIGNS_BY_REGION)) {
    it(`is urgent for "${region}" whatever else the message says`, () => {
      const missedMessages = signs
        .flatMap((sign) => CONTEXTS.map((addContext) => addContext(`${region} ${sign}`)))
        .filter((message) => !isUrgent(message));
      assert.deepEqual(missedMessages, []);
    });
  }
});

describe('a reading', () => {
  for (const { urgent, normal } of READING_CASES) {
    it(`is urgent in "${urgent}"`, () => assert.ok(isUrgent(urgent)));
    it(`is not urgent in "${normal}"`, () => assert.ok(!isUrgent(normal)));
  }
});
