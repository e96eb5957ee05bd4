// The server's settings: read from the environment and checked once, at start.

import { isIPv4 } from 'node:net';
import { resolve } from 'node:path';
import envPaths from 'env-paths';
import * as z from 'zod';
import { OperatorError } from './errors';

const DEFAULT_DATA_DIR = envPaths('travel-memory', { suffix: '' }).data;

const lowerCase = z.string().toLowerCase();
const path = z.string().transform((value) => resolve(value));
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http(s):// address' });
const PORT_RULE = 'must be a whole number from 0 to 65535';

const environmentSchema = z.object({
  PORT: z.coerce.number(PORT_RULE).int().min(0).max(65535).default(3000),
  HOST: lowerCase.default('127.0.0.1'),
  DATA_DIR: path.default(DEFAULT_DATA_DIR),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
    .optional(),
  RATE_LIMITS: lowerCase.pipe(z.enum(['on', 'off'], 'must be on or off')).default('on'),
  LOG_LEVEL: lowerCase
    .pipe(z.enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info'))
    .default('warn'),
  ACCOUNT_QUOTA_GB: z.coerce.number('must be a number above 0').positive().default(50),
  TLS_CERT: path.optional(),
  TLS_KEY: path.optional(),
  TLS_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list the IP addresses or ranges of the proxy',
        ),
      ),
    )
    .optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: webAddress.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  BASEMAP_FILE: path.optional(),
  SENTRY_DSN: webAddress.optional(),
});

export const SETTINGS_HELP = `
Settings, from the environment:
  PORT, HOST             where to listen (3000, 127.0.0.1)
  DATA_DIR               the database and photos (${DEFAULT_DATA_DIR})
  TLS_CERT, TLS_KEY      PEM files, to serve https
  TLS_PROXY              addresses of a proxy in front that serves https
  DATABASE_URL           PostgreSQL in place of SQLite
  S3_BUCKET, S3_ENDPOINT, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY, S3_REGION
                         an S3-compatible store in place of the disk
  ACCOUNT_QUOTA_GB       storage per account (50)
  BASEMAP_FILE           a street-level .pmtiles map for browsers
  SENTRY_DSN             where the browser app reports crashes
  LOG_LEVEL              silent, error, warn or info (warn)
  RATE_LIMITS            off, for load tests`;

type Environment = z.infer<typeof environmentSchema>;

/** Undefined when none of the settings is set; an error when only some are. */
function together<Name extends keyof Environment>(env: Environment, names: Name[]) {
  const missing = names.filter((name) => env[name] === undefined);
  if (missing.length === names.length) return undefined;
  if (missing.length > 0)
    throw new OperatorError(`${names.join(', ')} go together: set ${missing.join(' and ')} too.`);
  return env as Record<Name, string>;
}

export function readSettings(variables: Record<string, string | undefined>) {
  const given = Object.entries(variables).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const faults = parsed.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`);
    throw new OperatorError(faults.join(' '));
  }
  const env = parsed.data;
  const tls = together(env, ['TLS_CERT', 'TLS_KEY']);
  const s3 = together(env, [
    'S3_BUCKET',
    'S3_ENDPOINT',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
  ]);
  const loopback =
    ['localhost', '::1'].includes(env.HOST) || (isIPv4(env.HOST) && env.HOST.startsWith('127.'));
  if (!loopback && !tls && !env.TLS_PROXY)
    throw new OperatorError(
      `HOST ${env.HOST} would send passwords and photos unencrypted. Set TLS_CERT and TLS_KEY, or TLS_PROXY.`,
    );

  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    rateLimits: env.RATE_LIMITS === 'on',
    logLevel: env.LOG_LEVEL,
    accountQuotaBytes: Math.round(env.ACCOUNT_QUOTA_GB * 1e9),
    tls: tls && { certFile: tls.TLS_CERT, keyFile: tls.TLS_KEY },
    proxies: env.TLS_PROXY,
    s3: s3 && {
      bucket: s3.S3_BUCKET,
      endpoint: s3.S3_ENDPOINT,
      region: env.S3_REGION,
      accessKeyId: s3.S3_ACCESS_KEY_ID,
      secretAccessKey: s3.S3_SECRET_ACCESS_KEY,
    },
    basemapFile: env.BASEMAP_FILE,
    sentryDsn: env.SENTRY_DSN,
  };
}

export type Settings = ReturnType<typeof readSettings>;
