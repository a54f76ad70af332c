import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { composeDraft } from '../../../functions/src/assistant/composeDraft.js';

function getDraft(message) {
  return composeDraft({ messages: [message], context: null, variant: 0 }).draft;
}

describe('a draft about a swap', () => {
  it('accepts the replacement that the client proposes', () => {
    assert.match(getDraft('can i do front squats instead'), /Go with that/);
  });

  it('takes the first exercise as the replacement after "sub"', () => {
    assert.match(getDraft('can i sub chin ups for pulldowns'), /chin-ups in place of/);
  });

  it('offers no jumping to a client who must keep quiet', () => {
    assert.match(getDraft('alternative to jump rope? its too noisy'), /marching in place/);
  });

  it('offers no gym equipment to a client in a park', () => {
    assert.match(getDraft('what can i do instead of leg press in the park'), /split squats/);
  });

  it('offers the next easier exercise on request', () => {
    assert.match(getDraft('toes to bar are too hard, anything easier?'), /hanging knee raises/);
  });

  it('offers a gentler exercise for a sore joint', () => {
    assert.match(getDraft('skull crushers hurt my elbow'), /band pushdowns/);
  });

  it('promises a replacement if none is listed for the sore joint', () => {
    assert.match(getDraft('shrugs hurt my neck, what else can i do'), /pick a replacement/);
  });

  it('answers a question about a household item', () => {
    assert.match(getDraft('dont have a box, can i use a stool'), /The stool can work/);
  });
});

describe('a draft about form', () => {
  it('says where the movement should be felt', () => {
    assert.match(getDraft('where should i feel rdls'), /hamstrings and glutes/);
  });

  it('gives the basic cue for an open request', () => {
    assert.match(getDraft('any tips on my squat form'), /sit down between your hips/);
  });

  it('gives no squat cue for the leg press', () => {
    assert.match(getDraft('any tips on my leg press form'), /when I can see you move/);
  });

  it('gives no cue for a detail that it has none for', () => {
    assert.match(getDraft('should i pause at the bottom of squats'), /when I can see you move/);
  });
});
