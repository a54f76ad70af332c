const DEFAULT_TIMEOUT_MS = 8000;
const MAX_ANSWER_TOKENS = 2048;

function createUserContent(input, images) {
  if (images.length === 0) return input;
  return [
    { type: 'text', text: input },
    ...images.map((url) => ({ type: 'image_url', image_url: { url } })),
  ];
}

/**
 * Creates a `LanguageModel` (see src/languageModel/requestAnswer.js) for a self-hosted
 * chat-completions server. `baseUrl` is the address before `/chat/completions`, usually ending in `/v1`.
 */
export function createChatCompletionsModel({
  baseUrl,
  modelName,
  apiKey,
  acceptsImages = false,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  if (!/^https?:\/\//.test(baseUrl)) throw new TypeError('baseUrl must be an http or https URL');
  const endpoint = new URL(`${baseUrl.replace(/\/$/, '')}/chat/completions`);

  async function generateJson({
    instructions,
    input,
    jsonSchema,
    images = [],
    temperature = 0,
    seed,
  }) {
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify({
        model: modelName,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: createUserContent(input, images) },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'answer', schema: jsonSchema },
        },
        max_tokens: MAX_ANSWER_TOKENS,
        temperature,
        seed,
        stream: false,
      }),
      // Users' text goes to the configured address only.
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) throw new Error(`The model server responded with HTTP ${response.status}`);
    const completion = await response.json();
    return JSON.parse(completion.choices[0].message.content);
  }

  return { acceptsImages, generateJson };
}
