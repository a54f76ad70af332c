import { extname } from 'node:path';
import { createUnreadableError, DAMAGED_CAUSE, PASSWORD_CAUSE } from './unreadable.js';

const UNSUPPORTED_CAUSE = 'Choose a PDF, Word document, spreadsheet, text file, JPEG or PNG.';

const FILE_KINDS = [
  { name: 'a PDF', formats: ['pdf'], extensions: ['pdf'] },
  { name: 'a Word document', formats: ['docx', 'doc'], extensions: ['docx', 'doc'] },
  { name: 'a spreadsheet', formats: ['workbook'], extensions: ['xlsx', 'xlsm', 'xls', 'ods'] },
  { name: 'a picture', formats: ['image'], extensions: ['jpg', 'jpeg', 'png', 'webp', 'tiff'] },
  { name: 'a text file', formats: ['text', 'csv'], extensions: ['txt', 'md', 'csv', 'tsv'] },
];

/** `.doc`, `.xls` and encrypted Office files share one container, and differ in stream names. */
function detectCompoundFormat(bytes) {
  const hasStream = (name) => bytes.includes(`${name}\0`, 0, 'utf16le');
  if (hasStream('EncryptedPackage')) throw createUnreadableError(PASSWORD_CAUSE);
  if (hasStream('WordDocument')) return 'doc';
  if (hasStream('Workbook') || hasStream('Book')) return 'workbook';
  throw createUnreadableError(DAMAGED_CAUSE);
}

async function detectContentFormat(bytes, extension) {
  const signature = bytes.toString('hex', 0, 12);
  if (signature.startsWith('504b0304')) {
    const { detectArchiveFormat } = await import('./archive.js');
    return detectArchiveFormat(bytes);
  }
  if (signature.startsWith('d0cf11e0')) return detectCompoundFormat(bytes);
  // JPEG, PNG, TIFF in both byte orders, and WebP.
  if (/^(?:ffd8ff|89504e47|49492a00|4d4d002a|52494646.{8}57454250)/.test(signature)) return 'image';
  const head = bytes.toString('latin1', 0, 1024);
  if (head.includes('%PDF-')) return 'pdf';
  // RTF, HTML and XML would decode as text but are markup; "ftyp" marks HEIC and video.
  if (/^(?:\{\\rtf|\s*<(?:!doctype|html|\?xml|table)|.{4}ftyp)/is.test(head)) return null;
  return ['csv', 'tsv'].includes(extension) ? 'csv' : 'text';
}

/** Identifies the format by content, and refuses a file whose extension names another kind. */
export async function detectFormat(bytes, fileName) {
  const extension = extname(fileName).slice(1).toLowerCase();
  const format = await detectContentFormat(bytes, extension);
  const namedKind = FILE_KINDS.find((kind) => kind.extensions.includes(extension));
  if (namedKind && !namedKind.formats.includes(format)) {
    throw createUnreadableError(
      `Its name ends in .${extension}, but it isn't ${namedKind.name}. Save it again from the app that made it.`,
    );
  }
  if (!format) throw createUnreadableError(UNSUPPORTED_CAUSE);
  return format;
}
