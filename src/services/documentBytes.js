import { File } from 'expo-file-system';

export function readAssetBase64(asset) {
  return new File(asset.uri).base64();
}
