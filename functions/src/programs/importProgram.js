// The parser and the readers are imported on demand, so that other functions never load them.
import { assertFileSize } from '@chalkpost/domain/review/unreadable';

function decodeUpload(base64) {
  assertFileSize(Buffer.byteLength(base64, 'base64'));
  return Buffer.from(base64, 'base64');
}

export async function parseProgram({ text, unit, uncertainLines }, { services }) {
  const { languageModel } = services;
  const { parseProgramText } = await import('../parser/index.js');
  const result = parseProgramText(text, { unit, uncertainLines });
  if (!languageModel) return result;

  const { addSuggestedReadings } = await import('../languageModel/suggestReadings.js');
  return addSuggestedReadings(result, { text, unit, languageModel });
}

export async function extractFile({ fileName, base64 }) {
  const bytes = decodeUpload(base64);
  const { extractFileText } = await import('../reading/index.js');
  return extractFileText({ bytes, fileName });
}

export async function readPhoto({ base64 }, { services }) {
  const { languageModel } = services;
  const imageBytes = decodeUpload(base64);
  const { readPhotoText } = await import('../reading/photo/index.js');
  const reading = await readPhotoText(imageBytes);
  if (!languageModel) return reading;

  const { improveTranscription } = await import('../languageModel/transcribePhoto.js');
  return improveTranscription(reading, { imageBytes, languageModel });
}
