import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  readLanguageModelSettings,
  readPushSettings,
  readRequiredSettings,
} from '../../../functions/settings.js';

const ENVIRONMENT = {
  CODE_HASH_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://app:password@mail.example.com',
  MAIL_FROM: 'codes@example.com',
  API_KEYS: '{"pushGateway":"key"}',
};

test('reads the required settings', () => {
  assert.deepEqual(readRequiredSettings(ENVIRONMENT), {
    codeHashSecret: ENVIRONMENT.CODE_HASH_SECRET,
    smtpUrl: ENVIRONMENT.SMTP_URL,
    mailFrom: ENVIRONMENT.MAIL_FROM,
    apiKeys: { pushGateway: 'key' },
  });
});

test('names every missing or empty setting', () => {
  assert.throws(
    () => readRequiredSettings({ MAIL_FROM: '' }),
    /CODE_HASH_SECRET is missing; SMTP_URL is missing; MAIL_FROM is missing; API_KEYS is missing/,
  );
});

for (const name of ['CODE_HASH_SECRET', 'SMTP_URL', 'API_KEYS']) {
  test(`names an invalid ${name} without quoting it`, () => {
    assert.throws(
      () => readRequiredSettings({ ...ENVIRONMENT, [name]: 'confidential' }),
      ({ message }) => message.includes(`${name} is invalid`) && !message.includes('confidential'),
    );
  });
}

test('the push gateway and the model server have no default address', () => {
  assert.equal(readPushSettings(ENVIRONMENT), null);
  assert.equal(readLanguageModelSettings(ENVIRONMENT), null);
});

test('a push gateway needs the iOS bundle id', () => {
  assert.throws(
    () => readPushSettings({ PUSH_GATEWAY_URL: 'https://push.example.com' }),
    /IOS_BUNDLE_ID is missing/,
  );
});

test('converts the settings of the model server from text', () => {
  const settings = readLanguageModelSettings({
    LANGUAGE_MODEL_URL: 'http://localhost:11434/v1',
    LANGUAGE_MODEL_NAME: 'local',
    LANGUAGE_MODEL_ACCEPTS_IMAGES: 'false',
    LANGUAGE_MODEL_TIMEOUT_MS: '5000',
  });

  assert.deepEqual(settings, {
    baseUrl: 'http://localhost:11434/v1',
    modelName: 'local',
    acceptsImages: false,
    timeoutMs: 5000,
  });
});
