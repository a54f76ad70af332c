import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { createSmtpMail } from '../../../functions/adapters/smtpMail.js';

/** The local server's certificate is self-signed. */
const TRUST_LOCAL_CERTIFICATE = '?tls.rejectUnauthorized=false';

async function startServer(testContext, serverOptions) {
  const messages = [];
  const server = new SMTPServer({
    onAuth({ username, password }, _session, callback) {
      callback(password === 'p@ss' ? null : new Error('Wrong password'), { user: username });
    },
    async onData(stream, { envelope, secure }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, secure, source: await text(stream) });
      callback();
    },
    ...serverOptions,
  });
  // A client that rejects the certificate drops the connection, which the server emits as an error.
  server.on('error', (error) => testContext.diagnostic(error.message));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  testContext.after(() => server.close());
  return { messages, url: `smtp://app:p%40ss@127.0.0.1:${listener.address().port}` };
}

function sendCode(url) {
  return createSmtpMail({ url, from: 'Chalkpost <codes@example.com>' }).send(
    'sam@example.com',
    'Your code',
    'It is 123456.',
  );
}

test('delivers a message to its one recipient over TLS', async (testContext) => {
  const { messages, url } = await startServer(testContext);
  await sendCode(url + TRUST_LOCAL_CERTIFICATE);

  const [{ recipients, secure, source }] = messages;
  assert.deepEqual([recipients, secure], [['sam@example.com'], true]);
  assert.match(source, /From: Chalkpost <codes@example\.com>.*Subject: Your code.*It is 123456\./s);
});

test('sends nothing to a server that offers no TLS', async (testContext) => {
  const { messages, url } = await startServer(testContext, {
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
  });

  await assert.rejects(sendCode(url), { code: 'ETLS' });
  assert.deepEqual(messages, []);
});

test('rejects an untrusted certificate by default', async (testContext) => {
  const { url } = await startServer(testContext);

  await assert.rejects(sendCode(url), /certificate/);
});

test('fails when the server refuses the recipient', async (testContext) => {
  const onRcptTo = (_address, _session, callback) => callback(new Error('No such mailbox'));
  const { url } = await startServer(testContext, { onRcptTo });

  await assert.rejects(sendCode(url + TRUST_LOCAL_CERTIFICATE), { code: 'EENVELOPE' });
});
