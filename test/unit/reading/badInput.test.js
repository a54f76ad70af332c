import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { deflateSync } from 'node:zlib';
import { MAX_FILE_BYTES, MAX_IMPORT_LINES } from '@chalkpost/domain/limits';
import { CFB } from '@e965/xlsx';
import { extractFileText } from '../../../functions/src/reading/index.js';
import { buildDocx, buildWorkbook, buildZip } from '../../fixtures/files/buildOfficeFiles.js';
import { buildPdf, layOutRows } from '../../fixtures/files/buildPdf.js';
import { extractLines, readFixture } from './helpers.js';

const PDF = buildPdf([layOutRows(['Squat 3x5'])]);
const WORKBOOK = buildWorkbook({ Plan: [['Squat 3x5']] });
const TOO_MUCH = /more than one import can take/;

function buildEncryptedWorkbook() {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, '/EncryptedPackage', Buffer.alloc(64));
  return CFB.write(container, { type: 'buffer' });
}

function buildInflatingDocx() {
  return buildZip({ 'word/document.xml': Buffer.alloc(9 * 2 ** 20, ' ') });
}

function buildInflatingPdf() {
  const stream = deflateSync(Buffer.alloc(33 * 2 ** 20)).toString('latin1');
  return Buffer.from(`%PDF-1.4\n<< /Filter /FlateDecode >>\nstream\n${stream}\n%%EOF`, 'latin1');
}

function buildDocxWithFalseSize() {
  const bytes = buildDocx(['Squat 3x5'.repeat(1000)]);
  const directoryEntryOffset = bytes.lastIndexOf('word/document.xml') - 46;
  bytes.writeUInt32LE(100, directoryEntryOffset + 24);
  return bytes;
}

function buildWorkbookClaimingEveryCell() {
  const archive = CFB.read(WORKBOOK, { type: 'buffer' });
  const entry = CFB.find(archive, 'sheet1.xml');
  entry.content = Buffer.from(entry.content.toString().replace('ref="A1"', 'ref="A1:XFD1048576"'));
  return CFB.write(archive, { fileType: 'zip', type: 'buffer' });
}

function buildOdsWithRepeatedCells() {
  const cell = '<table:table-cell table:number-columns-repeated="9000" office:value-type="float"/>';
  return buildZip({
    mimetype: 'application/vnd.oasis.opendocument.spreadsheet',
    'content.xml': `<table:table-row table:number-rows-repeated="900000">${cell}</table:table-row>`,
  });
}

// prettier-ignore
const UNREADABLE_FILES = [
  ['an empty file', 'a.pdf', () => Buffer.alloc(0), /empty/],
  ['a file over the size limit', 'a.txt', () => Buffer.alloc(MAX_FILE_BYTES + 1), /larger than 10 MB/],
  ['a file of blank lines', 'a.txt', () => Buffer.from(' \n\n'), /no text/],
  ['a CSV file with only a header', 'a.csv', () => Buffer.from('Exercise,Sets,Reps\n'), /no exercises under them/],
  ['a workbook with only a header', 'a.xlsx', () => buildWorkbook({ Plan: [['Exercise', 'Sets']] }), /no exercises under them/],
  ['a PDF of blank pages', 'a.pdf', () => buildPdf([[]]), /no text/],
  ['a workbook of blank tabs', 'a.xlsx', () => buildWorkbook({ Plan: [] }), /no text/],
  ['a truncated PDF', 'a.pdf', () => PDF.subarray(0, -40), /damaged/],
  ['a truncated workbook', 'a.xlsx', () => WORKBOOK.subarray(0, -40), /damaged/],
  ['an encrypted PDF', 'a.pdf', () => readFixture('encrypted.pdf'), /password/],
  ['an encrypted workbook', 'a.xlsx', buildEncryptedWorkbook, /password/],
  ['a PDF named as a workbook', 'a.xlsx', () => PDF, /ends in \.xlsx, but it isn't a spreadsheet/],
  ['text named as a PDF', 'a.pdf', () => Buffer.from('Squat 3x5'), /isn't a PDF/],
  ['an archive of another kind', 'a.zip', () => buildZip({ 'a.txt': 'Squat' }), /Choose a PDF/],
  ['text that is not UTF-8', 'a.csv', () => Buffer.from('Squat 3×5', 'latin1'), /UTF-8/],
  ['a CSV file with an unclosed quote', 'a.csv', () => Buffer.from('a,b\n"c,d'), /row 2/],
  ['an archive that inflates hugely', 'a.docx', buildInflatingDocx, TOO_MUCH],
  ['a PDF that inflates hugely', 'a.pdf', buildInflatingPdf, TOO_MUCH],
  ['a PDF page of countless words', 'a.pdf', () => buildPdf([Array(6000).fill({ text: 'Dip', x: 60, y: 90 })]), TOO_MUCH],
  ['an archive that understates its size', 'a.docx', buildDocxWithFalseSize, /damaged/],
  ['a sheet that claims every cell', 'a.xlsx', buildWorkbookClaimingEveryCell, TOO_MUCH],
  ['a sheet that repeats a cell billions of times', 'a.ods', buildOdsWithRepeatedCells, TOO_MUCH],
  ['more lines than an import takes', 'a.txt', () => Buffer.from('a\n'.repeat(MAX_IMPORT_LINES + 1)), TOO_MUCH],
];

describe('extractFileText', () => {
  for (const [description, fileName, buildBytes, detail] of UNREADABLE_FILES) {
    test(`refuses ${description}`, async () => {
      await assert.rejects(extractFileText({ bytes: buildBytes(), fileName }), {
        reason: 'unreadable-file',
        message: "Couldn't read this file",
        detail,
      });
    });
  }

  test('reads the next PDF after a failure', async () => {
    await assert.rejects(extractLines(Buffer.from('%PDF-1.4\n%%EOF'), 'a.pdf'));
    assert.deepEqual(await extractLines(PDF, 'a.pdf'), ['Squat 3x5']);
  });

  test('goes by content when the name has no extension', async () => {
    assert.deepEqual(await extractLines(WORKBOOK, 'Plan'), ['Squat 3x5']);
  });
});
