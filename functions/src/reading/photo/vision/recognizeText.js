import { cropBitmap, resizeBitmap } from './bitmap.js';
import { enhanceInk } from './enhanceInk.js';
import { RECOGNIZER, runModel } from './models.js';

const STRIP_HEIGHT = 48;
const MIN_STRIP_WIDTH = 32;
const MAX_STRIP_WIDTH = 2400;
const END_MARGIN = 0.3;
const MIN_CLASS_PROBABILITY = 0.00002;

// prettier-ignore
const ASCII_EQUIVALENTS = {
  '×': 'x', '—': '-', '一': '-', '•': '-', '●': '-', '·': '.', '。': '.', '、': ',', '∶': ':',
  '’': "'", '‘': "'", '′': "'", '”': '"', '“': '"', '″': '"', '十': '+', '→': '>', 'ɡ': 'g',
};

/** Returns the printable ASCII character that a class stands for, '' for the blank, or null. */
function convertToAscii(character) {
  const plain = ASCII_EQUIVALENTS[character] ?? character.normalize('NFKD').replace(/\p{M}/gu, '');
  return /^[ -~]?$/.test(plain) ? plain : null;
}

/** Pools the model's 6,625 classes, most of them Chinese, into ASCII characters. */
function createFrame(classProbabilities) {
  const frame = new Map();
  for (let classIndex = 0; classIndex < classProbabilities.length; classIndex += 1) {
    const probability = classProbabilities[classIndex];
    if (probability < MIN_CLASS_PROBABILITY) continue;
    const character = convertToAscii(RECOGNIZER.classCharacters[classIndex]);
    if (character !== null) frame.set(character, (frame.get(character) ?? 0) + probability);
  }
  return frame;
}

/**
 * Returns the CTC frames of the text in `box`, from left to right. A frame maps each candidate
 * character ('' for the blank) to its probability. `view` says how the strip is presented.
 */
export async function recognizeText(bitmap, box, view) {
  const crop = cropBitmap(bitmap, {
    ...box,
    width: box.width + END_MARGIN * box.height,
    height: box.height * view.heightScale,
  });
  const scaledWidth = Math.round((view.stretch * STRIP_HEIGHT * crop.width) / crop.height);
  const width = Math.min(Math.max(scaledWidth, MIN_STRIP_WIDTH), MAX_STRIP_WIDTH);
  const strip = await resizeBitmap(crop, width, STRIP_HEIGHT);

  const input = view.inkGamma ? enhanceInk(strip, view.inkGamma) : strip;
  const { data, dims } = await runModel(RECOGNIZER, input);
  const [, frameCount, classCount] = dims;
  return Array.from({ length: frameCount }, (_, index) =>
    createFrame(data.subarray(index * classCount, (index + 1) * classCount)),
  );
}
