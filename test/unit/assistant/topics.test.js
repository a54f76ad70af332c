import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { classifyText } from '../../../functions/src/assistant/classify/classifyText.js';

// The messages are made up and model-labelled.
const MESSAGES_BY_TOPIC = {
  pain: [
    'my hip pinches at the bottom of the squat',
    'shoulder’s sore when i sleep on it',
    'sholder hurts on dips',
  ],
  soreness: [
    'quads are absolutely destroyed',
    'chest is so sore from bench lol',
    'everything hurts lol',
  ],
  illness: [
    'got a stinking cold, should i still train',
    'on antibiotics for a chest infection',
    '🤒',
  ],
  missed: ['didn’t make it to the gym yesterday', 'only got 1 of the 3 workouts in'],
  reschedule: [
    'can we move thurs to fri',
    'ill be 15 late',
    'daughter is off school sick so can we move today',
  ],
  swap: ['gym doesnt have a hack squat', 'could i do goblet squats rather than back squats'],
  'too-easy': ['that was a breeze', 'not hard enough!', 'waaaay too light'],
  'too-hard': ['couldnt finish the last 2 sets', 'barely got the bar off my chest'],
  form: ['knees cave in on the way up', 'should i hold my breath on squats'],
  progress: ['new pb on squat!!!', 'knee pain is gone!!', 'havent missed a day all month'],
  motivation: ['cba today', 'zero motivation this week', 'my heart’s not in it'],
  nutrition: ['is creatine worth it', 'how much protien do i need'],
  travel: ['off to spain for 2 weeks on saturday', 'got a work trip coming up'],
  thanks: ['tysm', 'couldnt ask for a better coach'],
  other: ['do you sell gift vouchers', 'my dog had puppies!'],
};

function listTopics(text) {
  return classifyText(text).map(({ topic }) => topic);
}

describe('classifyText', () => {
  for (const [expectedTopic, messages] of Object.entries(MESSAGES_BY_TOPIC)) {
    for (const message of messages) {
      it(`classifies "${message}" as ${expectedTopic}`, () => {
        assert.equal(listTopics(message)[0], expectedTopic);
      });
    }
  }

  it('ranks pain above good news in the same message', () => {
    assert.deepEqual(listTopics('new pb! elbow is throbbing though'), ['pain', 'progress']);
  });

  it('ranks illness above the request that it causes', () => {
    assert.deepEqual(listTopics('could we rebook? ive got the flu'), ['illness', 'reschedule']);
  });

  it('adds no topic for a figure of speech', () => {
    assert.deepEqual(listTopics('new squat pb, it was smooth as butter'), ['progress']);
  });

  it('keeps the best guess but selects the neutral wording when unsure', () => {
    const [{ topic, intent }] = classifyText('those things by the window');
    assert.notEqual(topic, 'other');
    assert.equal(intent, 'neutral');
  });

  it('takes freedom from pain as progress', () => {
    assert.deepEqual(listTopics('elbow has stayed pain free all month'), ['progress']);
  });

  it('does not take elapsed days for a request to reschedule', () => {
    assert.deepEqual(listTopics('two days later and my glutes are still sore'), ['soreness']);
  });

  it('leaves out a negated symptom', () => {
    assert.deepEqual(listTopics('no pain just the usual muscle soreness'), ['soreness']);
  });
});
