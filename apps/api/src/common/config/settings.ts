import { resolve } from 'node:path';
import { z } from 'zod';
import { storeVariables } from '../../modules/billing/store-settings';

/** A reason not to start, in words for the operator. */
export class StartError extends Error {}

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or ranges',
);

const variables = z.object({
  NODE_ENV: z.enum(['development', 'test', 'production']).default('development'),
  HOST: z.union([z.hostname(), z.ipv6()], 'must be a host name or address').default('127.0.0.1'),
  PORT: z.coerce.number().int().min(1).max(65535).default(8080),
  PUBLIC_URL: webAddress
    .refine((url) => /^https?:\/\/[^/?#]+\/?$/i.test(url), 'must have no path')
    .optional(),
  WEB_APP_URL: webAddress.optional(),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).max(200).default(10),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: webAddress.optional(),
  S3_REGION: z.string().default('eu-central-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z.email().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddress))
    .optional(),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(['info', 'error', 'silent']).default('info'),
  ...storeVariables,
});

export type Variables = z.infer<typeof variables>;

function missing(env: Variables): string[] {
  const absent = (names: (keyof Variables)[], reason: string): string[] =>
    names.filter((name) => !env[name]).map((name) => `${name}: is required ${reason}`);
  const faults: string[] = [];
  if (env.NODE_ENV === 'production') {
    faults.push(...absent(['DATABASE_URL', 'SMTP_URL'], 'in production'));
    if (!env.PUBLIC_URL?.startsWith('https://'))
      faults.push('PUBLIC_URL: must be https in production');
  }
  const s3: (keyof Variables)[] = ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];
  if (env.S3_ENDPOINT || s3.some((name) => env[name])) {
    faults.push(...absent(s3, 'with the other S3 settings'));
  }
  return faults;
}

function validate(given: NodeJS.ProcessEnv): Variables {
  const set = Object.entries(given).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = variables.safeParse(Object.fromEntries(set));
  const faults = parsed.success
    ? missing(parsed.data)
    : parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  if (parsed.success && faults.length === 0) return parsed.data;
  throw new StartError(`Wrong settings:\n  ${faults.join('\n  ')}`);
}

export class Settings {
  readonly env: Variables;
  readonly production: boolean;
  readonly publicUrl: string;
  readonly webAppUrl: string;
  readonly dataDir: string;
  readonly operator: { name: string; email: string };

  constructor(given: NodeJS.ProcessEnv) {
    const env = validate(given);
    const host = env.HOST.includes(':') ? `[${env.HOST}]` : env.HOST;
    const url = new URL(env.PUBLIC_URL ?? `http://${host}:${env.PORT}`);
    this.env = env;
    this.production = env.NODE_ENV === 'production';
    this.publicUrl = url.origin;
    this.webAppUrl = env.WEB_APP_URL?.replace(/\/$/, '') ?? `${url.origin}/app`;
    this.dataDir = resolve(env.DATA_DIR);
    this.operator = {
      name: env.OPERATOR_NAME ?? `The operator of ${url.hostname}`,
      email: env.OPERATOR_EMAIL ?? `postmaster@${url.hostname}`,
    };
  }
}
