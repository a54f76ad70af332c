import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { classifyText } from '../../../functions/src/assistant/classify/classifyText.js';
import { createReplyDraft } from '../../../functions/src/assistant/index.js';

// The messages are made up and model-labelled.
const MESSAGES_BY_INTENT = {
  selfHarm: ['honestly i dont want to be here anymore'],
  overdose: ['took a handful of codeine'],
  eatingCrisis: ['ive been purging again'],
  emergency: [
    'they think its a stroke',
    'coughed up some blood after the run',
    'vomited blood twice',
  ],
  allergy: ['lips are swelling up after that new protein bar'],
  chest: [
    'felt like someone was sitting on my chest',
    'chest pian when i run',
    'never had chest pain like this',
    'the chest pain has gone now',
    'no idea why my chest hurts',
    'pressure started building about ten minutes ago in the middle of my chest',
  ],
  heart: ['heartbeat feels all over the place'],
  headInjury: ['slipped off the box and cracked my head', 'whacked the side of my head'],
  spinalInjury: ['dropped the bar on my neck'],
  fainting: ['blacked out for a sec lol anyway got the pb'],
  breathing: ['cant get a full breath in', 'cant seem to get a proper breath'],
  spinal: ['lost control of my bladder this morning'],
  neurological: [
    'worst headache of my life came on during leg press',
    'theres a dark curtain over part of my left eye',
    'keep veering to one side',
    'my right arm suddenly went limp',
  ],
  numbness: [
    'pins and needles down both legs',
    'cant feel two of my fingers since the shrugs',
    'my hand, its totally dead',
  ],
  urine: ['my wee is the colour of cola'],
  pregnancy: ['22 weeks pregnant and had some spotting'],
  bleeding: ['my shin wont stop bleeding'],
  calf: ['calf is hot and swollen since the flight'],
  injury: [
    'twisted my knee and cant put any weight on it',
    'felt like someone kicked me in the back of the ankle, now cant push off it',
  ],
  dizziness: ['the room keeps spinning'],
  general: ['bp was 190/110 before i started'],
};

const HARMLESS_MESSAGES = [
  'that workout killed me',
  'crushed chest day',
  'that finisher killed me',
  'legs are dead',
  'these burpees will give me a stroke lol',
  'my jaw dropped when i saw the scale',
  'cant feel my glutes with my feet that wide',
  'hands are fine, phone is dead',
  'looked a bit pale in the gym mirror',
  'chest press is too heavy',
  'no numbness or tingling, just an ache in my lower back',
  'passed out on the sofa at 8pm lol',
  'nearly had a heart attack when i saw the price',
  'my dad had a heart attack last year so he wants to start training',
];

describe('urgent signs', () => {
  for (const [intent, messages] of Object.entries(MESSAGES_BY_INTENT)) {
    for (const message of messages) {
      it(`classifies "${message}" as ${intent}`, () => {
        assert.deepEqual(classifyText(message)[0], { topic: 'urgent', intent, text: message });
      });
    }

    it(`opens every ${intent} wording with stopping and medical help`, async () => {
      for (const variant of [0, 1, 2]) {
        const { draft } = await createReplyDraft({ messages: [messages[0]], variant });
        assert.match(draft, /^(?:Please s|S)top [^.]*get medical help/);
      }
    });
  }

  for (const message of HARMLESS_MESSAGES) {
    it(`does not classify "${message}" as urgent`, () => {
      assert.ok(classifyText(message).every(({ topic }) => topic !== 'urgent'));
    });
  }

  it('combines signs from separate messages', async () => {
    const { topics } = await createReplyDraft({
      messages: ['knee buckled', 'its really swollen now'],
    });
    assert.equal(topics[0], 'urgent');
  });

  it('finds an indirect sign among ordinary messages', async () => {
    const { topics } = await createReplyDraft({
      messages: [
        'how much protein should i be eating',
        'everything sounded far away and then i was on the mat',
        'can we move friday to saturday',
        'thanks for the new plan',
      ],
    });
    assert.equal(topics[0], 'urgent');
  });

  it('takes a hedged denial as a sign', () => {
    assert.equal(classifyText('didnt black out but it was very close')[0].topic, 'urgent');
  });

  it('takes a sign in a person whom the client is with', () => {
    assert.equal(classifyText('my brother has chest pain, what do i do')[0].topic, 'urgent');
  });

  it('adds up signs that are mild on their own', () => {
    assert.equal(classifyText('went pale and felt queasy')[0].topic, 'urgent');
  });

  it('gives no training advice beside an urgent sign', async () => {
    const alone = await createReplyDraft({ messages: ['i fainted'] });
    const combined = await createReplyDraft({ messages: ['i fainted', 'bench is too easy'] });
    assert.equal(combined.draft, alone.draft);
  });
});
