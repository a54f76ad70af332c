import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPrivacyRedirect } from '../../../plugins/withHealthPrivacyLink.js';

const PRIVACY_URL = 'chalkpost://privacy';
const MAIN_ACTIVITY = `class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`;

test('the launch intent is rewritten before React Native reads it', () => {
  const source = addPrivacyRedirect(MAIN_ACTIVITY, PRIVACY_URL);
  assert.match(
    source,
    /fun onCreate[^}]*redirectHealthPrivacyIntent\(intent\)[^}]*super\.onCreate/,
  );
});

test('a second prebuild changes nothing', () => {
  const source = addPrivacyRedirect(MAIN_ACTIVITY, PRIVACY_URL);
  assert.equal(addPrivacyRedirect(source, PRIVACY_URL), source);
});

test('a MainActivity without onCreate fails the prebuild', () => {
  assert.throws(() => addPrivacyRedirect('class MainActivity', PRIVACY_URL), {
    code: 'ERR_NO_MATCH',
  });
});
