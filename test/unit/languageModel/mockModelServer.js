import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createChatCompletionsModel } from '../../../functions/adapters/chatCompletionsModel.js';

function sendContent(response, content) {
  response.end(JSON.stringify({ choices: [{ message: { role: 'assistant', content } }] }));
}

/** `startMockModel` options for each way in which a model server can fail. */
export const FAILURES = {
  'times out': { handleResponse: () => undefined, timeoutMs: 50 },
  'drops the connection': { handleResponse: (response) => response.destroy() },
  'responds with HTTP 503': { handleResponse: (response) => response.writeHead(503).end() },
  'responds without choices': { handleResponse: (response) => response.end('{}') },
  'answers in prose': { handleResponse: (response) => sendContent(response, 'Sure thing!') },
  'answers off the schema': { answer: { unexpected: true } },
};

/**
 * Starts a chat-completions server on the loopback address for the duration of `testContext`.
 * Returns a `languageModel` that talks to it, and the `requests` that it receives.
 */
export async function startMockModel(testContext, { answer, handleResponse, ...settings }) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    if (handleResponse) handleResponse(response);
    else sendContent(response, JSON.stringify(answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => server.close().closeAllConnections());
  testContext.mock.method(console, 'warn', () => undefined);

  const baseUrl = `http://127.0.0.1:${server.address().port}/v1`;
  const languageModel = createChatCompletionsModel({ baseUrl, modelName: 'mock', ...settings });
  return { languageModel, requests };
}
