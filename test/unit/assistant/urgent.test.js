import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { classifyText } from '../../../functions/src/assistant/classify/classifyText.js';
import { createReplyDraft } from '../../../functions/src/assistant/index.js';

// The messages are made up and model-labelled.
const MESSAGES_BY_INTENT = {
  selfHarm: ['honestly i dont want to be here anymore'],
  allergy: ['lips are swelling up after that new protein bar'],
  chest: [
    'felt like someone was sitting on my chest',
    'chest pian when i run',
    'never had chest pain like this',
    'the chest pain has gone now',
    'no idea why my chest hurts',
  ],
  heart: ['heartbeat feels all over the place'],
  headInjury: ['slipped off the box and cracked my head'],
  fainting: ['blacked out for a sec lol anyway got the pb'],
  breathing: ['cant get a full breath in'],
  spinal: ['lost control of my bladder this morning'],
  neurological: ['worst headache of my life came on during leg press'],
  numbness: ['pins and needles down both legs'],
  urine: ['my wee is the colour of cola'],
  pregnancy: ['22 weeks pregnant and had some spotting'],
  bleeding: ['coughed up some blood after the run'],
  calf: ['calf is hot and swollen since the flight'],
  injury: ['twisted my knee and cant put any weight on it'],
  dizziness: ['the room keeps spinning'],
  general: ['my speech is not what it was this morning'],
};

const HARMLESS_MESSAGES = [
  'that workout killed me',
  'crushed chest day',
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
        assert.deepEqual(classifyText(message)[0], { topic: 'urgent', intent });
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

  it('gives no training advice beside an urgent sign', async () => {
    const alone = await createReplyDraft({ messages: ['i fainted'] });
    const combined = await createReplyDraft({ messages: ['i fainted', 'bench is too easy'] });
    assert.equal(combined.draft, alone.draft);
  });
});
