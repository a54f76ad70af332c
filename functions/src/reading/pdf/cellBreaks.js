import { OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { splitBefore } from '../arrays.js';

// PDF.js joins text that is less than about two spaces apart, so a printed sheet's right-aligned
// "3" and the left-aligned "8-12" beside it arrive as "3 8-12". The drawing operators tell them
// apart: each cell is drawn by its own operator, and no space is drawn between the two.

const NUMBER_BESIDE_TEXT = /(?:^| )[\d.,]+%? (?![x×@–-]|(?:kg|lb|sec|min|rep|set))|\D \d+$/i;
const GLYPH_UNITS_PER_EM = 1000;
const MAX_SKIPPED_CHARACTERS = 2000;

/** Lists each visible character as `{ text, width, spaceWidth, opensRun }`, in drawing order. */
function listDrawnCharacters({ fnArray, argsArray }) {
  const characters = [];
  let spaceWidth = 0;
  fnArray.forEach((operator, index) => {
    if (operator !== OPS.showText) return;
    const glyphs = argsArray[index][0].filter((glyph) => glyph?.unicode);
    glyphs.forEach(({ unicode, width }, glyphIndex) => {
      if (unicode.trim() === '') spaceWidth += width;
      for (const text of unicode.trim().split('')) {
        const opensRun = glyphIndex === 0 && spaceWidth === 0;
        characters.push({ text, width: width / unicode.length, spaceWidth, opensRun });
        spaceWidth = 0;
      }
    });
  });
  return characters;
}

function splitBox(box, characters) {
  let offset = 0;
  const words = box.text.split(/\s+/).map((text) => {
    offset += text.length;
    return { text, characters: characters.slice(offset - text.length, offset) };
  });
  const pieces = splitBefore(words, (word) => word.characters[0].opensRun).map((pieceWords) => {
    const units = pieceWords
      .flatMap((word) => word.characters)
      .reduce((sum, { width, spaceWidth }, index) => sum + width + (index > 0 ? spaceWidth : 0), 0);
    const text = pieceWords.map((word) => word.text).join(' ');
    return { text, width: (units * box.size) / GLYPH_UNITS_PER_EM };
  });
  if (pieces.length === 1) return [box];

  const spareWidth = pieces.reduce((rest, piece) => rest - piece.width, box.right - box.left);
  let nextLeft = box.left;
  return pieces.map(({ text, width }, index) => {
    const left = nextLeft;
    nextLeft += width + spareWidth / (pieces.length - 1);
    return { ...box, text, left, right: left + width, opensCell: index > 0 };
  });
}

/** Splits those `boxes` of a page, drawn by `operators`, that hold the text of several table cells. */
export function splitAtCellBreaks(boxes, operators) {
  if (!boxes.some((box) => NUMBER_BESIDE_TEXT.test(box.text))) return boxes;
  const characters = listDrawnCharacters(operators);
  // A producer that draws no spaces positions every word separately.
  if (!characters.some((character) => character.spaceWidth > 0)) return boxes;

  const drawnText = characters.map((character) => character.text).join('');
  let cursor = 0;
  return boxes.flatMap((box) => {
    const text = box.text.replace(/\s/g, '');
    const skippedCount = drawnText.slice(cursor, cursor + MAX_SKIPPED_CHARACTERS).indexOf(text);
    if (skippedCount < 0) return [box];
    cursor += skippedCount + text.length;
    return splitBox(box, characters.slice(cursor - text.length, cursor));
  });
}
