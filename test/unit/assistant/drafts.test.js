import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { collectFacts } from '../../../functions/src/assistant/facts/index.js';
import { createReplyDraft } from '../../../functions/src/assistant/index.js';
import { EXAMPLES_BY_TOPIC } from '../../../functions/src/assistant/examples/index.js';
import { WORDING_BUILDERS } from '../../../functions/src/assistant/wordings/index.js';

const CONTEXT = {
  clientName: 'Sam Lee',
  today: '2026-03-06',
  programExercises: [{ name: 'Goblet squat', kind: 'weighted' }],
  recentExercises: [
    {
      name: 'Deadlift',
      kind: 'weighted',
      unit: 'kg',
      isDeload: true,
      sets: [{ reps: 5, loadKg: 60 }],
    },
    {
      name: 'Deadlift',
      kind: 'weighted',
      unit: 'kg',
      sets: [
        { reps: 5, loadKg: 80 },
        { reps: 5, loadKg: 100 },
      ],
    },
    { name: 'Bench press', kind: 'weighted', unit: 'lb', sets: [{ reps: 8, loadKg: 61.235 }] },
    { name: 'Goblet squat', kind: 'weighted', unit: 'kg', sets: [{ reps: 10, loadKg: 24 }] },
    { name: 'Plank', kind: 'timed', unit: 'kg', sets: [{ seconds: 45 }] },
  ],
  nextWorkout: { name: 'Lower body', date: '2026-03-09' },
};

async function getDraft(message, { context = CONTEXT, variant } = {}) {
  return (await createReplyDraft({ messages: [message], context, variant })).draft;
}

describe('a draft about pain', () => {
  it('names the joint, stops the exercise and offers a swap', async () => {
    assert.match(
      await getDraft('knee hurts on lunges'),
      /your knee.*Stop the lunges.*glute bridges/,
    );
  });

  it('offers no swap if the catalogue cannot tell what spares the joint', async () => {
    assert.match(
      await getDraft('neck hurts on overhead press'),
      /overhead press for now, and anything else/,
    );
  });

  it('asks one question', async () => {
    assert.equal((await getDraft('knee hurts on lunges')).match(/\?/g).length, 1);
  });

  it('does not blame an exercise that was fine', async () => {
    assert.doesNotMatch(await getDraft('squats were fine, knee hurts on lunges'), /squat/);
  });

  it('does not take a recurrence for the back', async () => {
    assert.doesNotMatch(await getDraft('the tendonitis is back'), /your back/);
  });

  it('does not name a joint that is fine', async () => {
    assert.match(await getDraft('knee is fine but shoulder hurts'), /your shoulder/);
  });
});

describe('a draft about difficulty', () => {
  it('steps up from the top set of the last normal workout', async () => {
    assert.match(await getDraft('too easy'), /100 kg for 5 on the deadlifts.*102\.5 kg/);
  });

  it('keeps the unit of the log', async () => {
    assert.match(await getDraft('bench is too easy'), /135 lb.*140 lb/);
  });

  it('resolves a short name to the variant in the program', async () => {
    assert.match(await getDraft('squats felt light'), /24 kg.*goblet squats.*26 kg/);
  });

  it('steps a timed exercise in seconds', async () => {
    assert.match(await getDraft('plank is too easy'), /45 s.*55 s/);
  });

  it('quotes no number for an exercise with no log', async () => {
    assert.doesNotMatch(await getDraft('leg press is too easy'), /\d/);
  });

  it('quotes no lift when the cardio is too easy', async () => {
    assert.doesNotMatch(await getDraft('the intervals are too easy'), /kg/);
  });

  it('does not take an increase for the current load', async () => {
    assert.doesNotMatch(await getDraft('too easy, i could add 15kg'), /15 kg/);
  });

  it('shortens a session that takes too long', async () => {
    assert.match(
      await getDraft('these sessions take me 2 hours, its too much'),
      /trim the plan.*How long/,
    );
  });

  it('removes a day from a week with too many', async () => {
    assert.match(await getDraft('5 days a week is more than i can manage'), /How many days/);
  });

  it('answers each exercise with its own step', async () => {
    assert.match(
      await getDraft('bench too easy and deadlifts too heavy'),
      /bench press, so go for 140 lb.*deadlifts, so drop to 90 kg/,
    );
  });
});

describe('a draft about the schedule', () => {
  it('names the next workout after a missed one', async () => {
    assert.match(await getDraft('missed yesterday'), /Lower body on Monday/);
  });

  it('does not repeat a day that is named by its weekday', async () => {
    const context = { ...CONTEXT, nextWorkout: { name: 'Monday', date: '2026-03-09' } };
    assert.match(await getDraft('missed yesterday', { context }), /your workout on Monday/);
  });

  it('answers with the requested day, not the missed one', async () => {
    assert.match(await getDraft('forgot about tuesday, can we do friday?'), /Friday/);
  });

  it('does not propose the day that the client wants to leave', async () => {
    assert.doesNotMatch(await getDraft('cant do thursday, can we rearrange?'), /Thursday/);
  });
});

describe('any draft', () => {
  it('is a check-in when no message is unanswered', async () => {
    const { draft } = await createReplyDraft({ messages: [], context: CONTEXT });
    assert.match(draft, /Sam.*checking in/);
  });

  it('is a neutral opener when the topic is unknown', async () => {
    assert.equal(await getDraft('purple monkey dishwasher'), 'Thanks for the message, Sam.');
  });

  it('does not congratulate a client who is upset', async () => {
    assert.doesNotMatch(await getDraft('2 inches down and i still feel miserable'), /brilliant/);
  });

  it('promises an answer to an unknown question that has no question mark', async () => {
    assert.match(await getDraft('hey coach do u think saunas are any good'), /come back to you/);
  });

  it('changes with the variant', async () => {
    assert.notEqual(await getDraft('too easy', { variant: 1 }), await getDraft('too easy'));
  });

  it('has complete alternative wordings for every intent, with no facts', () => {
    const facts = collectFacts('', null);
    for (const [topic, messagesByIntent] of Object.entries(EXAMPLES_BY_TOPIC)) {
      for (const intent of Object.keys(messagesByIntent)) {
        const wording = WORDING_BUILDERS[topic](facts, intent);
        assert.ok(new Set(wording.openers).size > 1, `${topic}/${intent}`);
        assert.ok(!wording.advice?.includes(undefined), `${topic}/${intent}`);
        assert.doesNotMatch(Object.values(wording).flat().join(' '), /undefined|null|NaN/);
      }
    }
  });

  it('is not empty for arbitrary text', async () => {
    const property = fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (message) => {
      assert.notEqual(await getDraft(message), '');
    });
    await fc.assert(property, { seed: 1 });
  });
});
