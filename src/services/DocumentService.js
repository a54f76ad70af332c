import { assertFileSize } from '@chalkpost/domain/review/unreadable';
import { getDocumentAsync } from 'expo-document-picker';
import { readAssetBase64 } from './documentBytes';

/**
 * Resolves to `{ fileName, base64 }`, or to null if the user cancels. Any type can be chosen,
 * because file providers mislabel types and the server identifies a file by its content.
 */
export async function pickDocument() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [asset] = assets;
  assertFileSize(asset.size);
  return { fileName: asset.name, base64: await readAssetBase64(asset) };
}
