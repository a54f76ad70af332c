import * as z from 'zod';

/**
 * The optional model server. An entry point hands in an implementation, or null for none.
 *
 * @typedef {object} LanguageModel
 * @property {boolean} acceptsImages Whether a request may carry `images`.
 * @property {(request: LanguageModelRequest) => Promise<unknown>} generateJson Resolves with the
 *   parsed, unvalidated answer. Rejects on any failure, and within the implementation's timeout.
 *
 * @typedef {object} LanguageModelRequest
 * @property {string} instructions The task. It never contains users' text.
 * @property {string} input Users' text, encoded as JSON.
 * @property {object} jsonSchema The JSON Schema of the expected answer.
 * @property {string[]} [images] JPEG data URIs.
 * @property {number} [temperature] The sampling temperature; 0 if omitted.
 * @property {number} [seed] The sampling seed.
 */

/**
 * Returns the answer of `languageModel` as validated by the zod `schema`, or null if the model is
 * slow, unreachable or off the schema. Every caller has a built-in result to fall back on.
 */
export async function requestAnswer(languageModel, { schema, input, ...request }) {
  try {
    const answer = await languageModel.generateJson({
      ...request,
      input: JSON.stringify(input),
      jsonSchema: z.toJSONSchema(schema),
    });
    return schema.parse(answer);
  } catch (error) {
    // A parse error's message quotes the answer, which may repeat users' text.
    const reason = error instanceof SyntaxError ? 'the answer is not JSON' : error.message;
    console.warn(`Language model request failed: ${reason}`);
    return null;
  }
}
