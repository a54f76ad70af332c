import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

/** The file stays afterwards, because the receiving app may read it after the sheet has closed. */
export async function shareCsvFile(fileName, csvText) {
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  await file.write(csvText);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export function deleteCsvFiles() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
