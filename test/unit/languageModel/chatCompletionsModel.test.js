import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createChatCompletionsModel } from '../../../functions/adapters/chatCompletionsModel.js';
import { startMockModel } from './mockModelServer.js';

const REQUEST = { instructions: 'Task', input: 'Text', jsonSchema: { type: 'object' } };

async function captureRequest(testContext, settings = {}, request = REQUEST) {
  const { languageModel, requests } = await startMockModel(testContext, {
    answer: {},
    ...settings,
  });
  await languageModel.generateJson(request);
  return requests[0];
}

describe('createChatCompletionsModel', () => {
  it('has no default address', () => {
    assert.throws(() => createChatCompletionsModel({ modelName: 'mock' }), /baseUrl/);
  });

  it('posts below the base URL', async (testContext) => {
    assert.equal((await captureRequest(testContext)).url, '/v1/chat/completions');
  });

  it('keeps the instructions apart from the input', async (testContext) => {
    assert.deepEqual((await captureRequest(testContext)).body.messages, [
      { role: 'system', content: 'Task' },
      { role: 'user', content: 'Text' },
    ]);
  });

  it('requests an answer in the JSON Schema', async (testContext) => {
    const { body } = await captureRequest(testContext);
    assert.deepEqual(body.response_format.json_schema.schema, REQUEST.jsonSchema);
  });

  it('sends an API key as a bearer token', async (testContext) => {
    const { headers } = await captureRequest(testContext, { apiKey: 'test-key' });
    assert.equal(headers.authorization, 'Bearer test-key');
  });

  it('sends an image as a content part', async (testContext) => {
    const url = 'data:image/jpeg;base64,AAAA';
    const { body } = await captureRequest(testContext, {}, { ...REQUEST, images: [url] });
    assert.deepEqual(body.messages[1].content[1], { type: 'image_url', image_url: { url } });
  });

  it('follows no redirect', async (testContext) => {
    const { languageModel, requests } = await startMockModel(testContext, {
      handleResponse: (response) => response.writeHead(307, { Location: '/elsewhere' }).end(),
    });
    await assert.rejects(languageModel.generateJson(REQUEST));
    assert.equal(requests.length, 1);
  });
});
