import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { test } from 'node:test';
import { OFFLINE_ENVIRONMENT } from '../../../dev/emulators.js';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
  }),
);
const { ios, android } = config._internal.modResults;
const [mainActivity] = android.manifest.manifest.application[0].activity;

function listIntentValues(actionName, attributeName) {
  return mainActivity['intent-filter']
    .filter((filter) => filter.action.some((action) => action.$['android:name'] === actionName))
    .flatMap((filter) => filter.data.map((data) => data.$[attributeName]));
}

test('Android offers the app for shared plain text only', () => {
  assert.deepEqual(listIntentValues('android.intent.action.SEND', 'android:mimeType'), [
    'text/plain',
  ]);
});

test('Android delivers a share to the running activity', () => {
  assert.equal(mainActivity.$['android:launchMode'], 'singleTask');
});

test('both platforms open chalkpost links', () => {
  assert.ok(listIntentValues('android.intent.action.VIEW', 'android:scheme').includes('chalkpost'));
  assert.ok(
    ios.infoPlist.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('chalkpost')),
  );
});

test('the iOS app and its share extension are in one app group', () => {
  const [extension] = config.extra.eas.build.experimental.ios.appExtensions;
  const expectedGroups = [`group.${config.ios.bundleIdentifier}`];
  assert.deepEqual(ios.entitlements['com.apple.security.application-groups'], expectedGroups);
  assert.deepEqual(extension.entitlements['com.apple.security.application-groups'], expectedGroups);
});

// Introspection does not write the extension's Info.plist, so this checks the plugin's input.
test('the iOS share extension accepts text', () => {
  const [, options] = config.plugins.find(([name]) => name === 'expo-share-intent');
  assert.deepEqual(options.iosActivationRules, { NSExtensionActivationSupportsText: true });
});

test('iOS explains the camera, and does not ask for the microphone', () => {
  assert.match(ios.infoPlist.NSCameraUsageDescription, /photograph programs/);
  assert.equal(ios.infoPlist.NSMicrophoneUsageDescription, undefined);
});
