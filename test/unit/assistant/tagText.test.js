import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { tagText } from '../../../functions/src/assistant/classify/tagText.js';

function findTag(text, className) {
  return tagText(text).tags.find(({ classes }) => classes.includes(className));
}

describe('tagText', () => {
  it('standardizes slang and typos', () => {
    assert.deepEqual(tagText('Sholder rly hurtz').words, ['shoulder', 'really', 'hurts']);
  });

  it('corrects an extra letter', () => {
    assert.deepEqual(tagText('dizxzy').words, ['dizzy']);
  });

  it('corrects a wrong letter in a long word', () => {
    assert.deepEqual(tagText('palpetations').words, ['palpitations']);
  });

  it('keeps a real word that resembles a typo', () => {
    const words = ['arching', 'racking', 'heat', 'pins', 'conclusion', 'injection', 'flattering'];
    assert.deepEqual(tagText(words.join(' ')).words, words);
  });

  it('reads "ill" before a verb as "i will"', () => {
    assert.equal(findTag('so ill take the later slot', 'illness'), undefined);
  });

  it('reads "ill" after "been" as an illness', () => {
    assert.equal(findTag('been ill need a week off', 'illness').phrase, 'ill');
  });

  it('matches an inflection of a starred word', () => {
    assert.equal(findTag('it was throbbing', 'sharp').phrase, 'throbbing');
  });

  it('matches a phrase across filler words', () => {
    assert.equal(findTag('i cant even breathe', 'breathingFlag').phrase, 'cant even breathe');
  });

  it('gives a phrase the classes that include its own', () => {
    assert.equal(findTag('my sternum', 'vitalRegion').phrase, 'sternum');
  });

  it('hides a word inside a longer phrase', () => {
    assert.equal(findTag('chest day tomorrow', 'chest'), undefined);
  });

  it('does not hide a word inside a phrase that skipped a filler', () => {
    assert.equal(findTag('in my chest all day', 'chest').phrase, 'chest');
  });

  const QUALIFIER_CASES = [
    ['no knee pain', 'negated'],
    ['knee is pain free', 'negated'],
    ['not pain exactly, more a pulling', null],
    ['no swelling or pain', 'negated'],
    ['how do i avoid knee pain', 'hypothetical'],
    ['my brother has knee pain', 'thirdParty'],
    ['no idea where the pain came from', null],
    ['havent had pain like this', null],
    ['ran with my brother had knee pain', null],
  ];
  for (const [text, expectedQualifier] of QUALIFIER_CASES) {
    it(`gives the pain in "${text}" the qualifier ${expectedQualifier}`, () => {
      assert.equal(findTag(text, 'hurt').qualifier, expectedQualifier);
    });
  }
});
