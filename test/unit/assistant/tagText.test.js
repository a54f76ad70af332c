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
