import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { emailSchema } from '@halto/contract';
import { z } from 'zod';
import { SetupError } from '../errors';
import { APP_NAME } from '../language';
import { carshareSettingsSchema } from './carshare';
import { listSetting, secureUrlSetting, wholeNumberSetting } from './fields';

export const DEFAULT_CACHE_DIR = '.cache/regions';

const MOST_DEFAULT_WORKERS = 4;

// One core is left for the thread that answers HTTP.
export const DEFAULT_PLANNER_WORKERS = Math.min(
  MOST_DEFAULT_WORKERS,
  Math.max(1, availableParallelism() - 1),
);

const SECRET_KEY = 'must be 64 hex digits; `openssl rand -hex 32` makes one';
const MAIL_FROM = `must be a sender such as "${APP_NAME} <mail@example.org>"`;

const staffEmail = z
  .string()
  .refine(text => emailSchema.safeParse(text).success, 'must list e-mail addresses')
  .pipe(emailSchema);

const proxyAddress = z
  .string()
  .refine(
    text =>
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(text).success &&
      !text.endsWith('/0'),
    'must list IP addresses or ranges, such as 10.0.0.0/8',
  );

const coreSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'must be an address such as postgres://user:password@host:5432/halto',
    }),
    REGION_DIR: z.string("must be the folder with the region's GTFS files"),
    PUBLIC_URL: secureUrlSetting,
    SECRET_KEY: z.string(SECRET_KEY).regex(/^[0-9a-f]{64}$/i, SECRET_KEY),
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: 'must be an address such as smtps://user:password@host:465',
    }),
    MAIL_FROM: z.string(MAIL_FROM).regex(/\S@\S/, MAIL_FROM),
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumberSetting(0, 65_535).default(4000),
    METRICS_PORT: wholeNumberSetting(0, 65_535).optional(),
    CACHE_DIR: z.string().default(DEFAULT_CACHE_DIR),
    PLANNER_WORKERS: wholeNumberSetting(1, 256).default(DEFAULT_PLANNER_WORKERS),
    RATE_LIMIT_PER_MINUTE: wholeNumberSetting(1, 1e9).default(1200),
    SIGN_IN_CODES_PER_HOUR: wholeNumberSetting(1, 1e9).default(30),
    TRUSTED_PROXIES: listSetting(proxyAddress),
    STAFF_EMAILS: listSetting(staffEmail),
    LOG_LEVEL: z
      .enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      )
      .default('info'),
  })
  .transform(env => ({
    databaseUrl: env.DATABASE_URL,
    regionDir: env.REGION_DIR,
    /** With no slash at its end. It may have a path. */
    publicUrl: env.PUBLIC_URL.replace(/\/+$/, ''),
    secretKey: env.SECRET_KEY,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    host: env.HOST,
    port: env.PORT,
    metricsPort: env.METRICS_PORT,
    cacheDir: env.CACHE_DIR,
    plannerWorkers: env.PLANNER_WORKERS,
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    signInCodesPerHour: env.SIGN_IN_CODES_PER_HOUR,
    trustedProxies: env.TRUSTED_PROXIES,
    staffEmails: env.STAFF_EMAILS,
    logLevel: env.LOG_LEVEL,
  }));

export type Settings = z.output<typeof coreSchema> & {
  carshare: z.output<typeof carshareSettingsSchema>;
};

export type Environment = Record<string, string | undefined>;

/** The process's variables, with those of `.env` filling the gaps. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

/** Throws one error that names every problem. A blank variable counts as not set. */
export function readSettings(environment: Environment): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );

  const core = coreSchema.safeParse(given);
  const carshare = carshareSettingsSchema.safeParse(given);
  if (core.success && carshare.success) return { ...core.data, carshare: carshare.data };

  const problems = [core, carshare]
    .flatMap(section => section.error?.issues ?? [])
    .map(({ path, message }) => {
      const name = String(path[0]);
      return given[name] ? `${name} ${message}.` : `${name} is not set: it ${message}.`;
    });
  throw new SetupError([...new Set(problems)].join('\n'));
}
