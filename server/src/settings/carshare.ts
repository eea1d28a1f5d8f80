import type { CarOperator } from '@halto/contract';
import { z } from 'zod';
import { listSetting, secureUrlSetting, wholeNumberSetting } from './fields';

export interface CarshareSettings {
  /** The GBFS feed whose stations can be booked. */
  feed: string;
  availabilityUrl?: string;
  inquiriesPerMinute: number;
  /** What riders are told. */
  profile: CarOperator;
  oidc: {
    issuer: string;
    clientId: string;
    clientSecret: string;
    extraScopes: string[];
    customerClaim: string;
    signInParameters: Record<string, string>;
  };
  tomp: { url: string; apiKey: string; maasId: string; apiVersion: string };
}

function headerSetting(error: string): z.ZodString {
  return z.string(error).regex(/^[ -~]+$/, error);
}

const PHONE = "must be the operator's phone number, such as +49 30 1234567";

const variablesSchema = z.object({
  CARSHARE_FEED: z.string("must be the id of the operator's entry under gbfs in region.json"),
  CARSHARE_NAME: z.string("must be the operator's name"),
  CARSHARE_PHONE: z.string(PHONE).regex(/^[+(\d][\d\s()/.+-]{3,}$/, PHONE),
  CARSHARE_ISSUER: secureUrlSetting,
  CARSHARE_CLIENT_ID: z.string('must be the OAuth client id from the operator'),
  CARSHARE_CLIENT_SECRET: z.string('must be the OAuth client secret from the operator'),
  CARSHARE_EXTRA_SCOPES: listSetting(z.string()),
  CARSHARE_SIGN_IN_PARAMS: z
    .string()
    .regex(/^\w+=/, 'must be a query string, such as audience=https://api.example')
    .optional(),
  CARSHARE_CUSTOMER_CLAIM: z.string().default('sub'),
  CARSHARE_API_URL: secureUrlSetting,
  CARSHARE_API_KEY: headerSetting('must be the partner key from the operator'),
  CARSHARE_API_VERSION: headerSetting('must be a version, such as 1.6.1').default('1.6.1'),
  CARSHARE_MAAS_ID: headerSetting('must be the partner id from the operator'),
  CARSHARE_AVAILABILITY_URL: secureUrlSetting.optional(),
  CARSHARE_INQUIRIES_PER_MINUTE: wholeNumberSetting(10, 1_000_000).default(600),
  CARSHARE_SIGN_UP_URL: secureUrlSetting.optional(),
  CARSHARE_TERMS_URL: secureUrlSetting.optional(),
  CARSHARE_REMOTE_ACCESS: z.stringbool('must be true or false').default(false),
  CARSHARE_GRID_MINUTES: wholeNumberSetting(1, 60)
    .refine(minutes => 60 % minutes === 0, 'must divide an hour, as 15 or 30 do')
    .default(15),
  CARSHARE_MIN_MINUTES: wholeNumberSetting(1, 1440).default(60),
  CARSHARE_MAX_DAYS: wholeNumberSetting(1, 365).default(30),
  CARSHARE_DAYS_AHEAD: wholeNumberSetting(1, 730).default(180),
  CARSHARE_FREE_CANCEL_HOURS: wholeNumberSetting(0, 8760).optional(),
  CARSHARE_LATE_CANCEL_PERCENT: wholeNumberSetting(0, 100).optional(),
});

type Variables = z.output<typeof variablesSchema>;

const TERMS = ['CARSHARE_FREE_CANCEL_HOURS', 'CARSHARE_LATE_CANCEL_PERCENT'] as const;

function requireWholeTerms(env: Variables, context: z.RefinementCtx): void {
  const given = TERMS.find(name => env[name] !== undefined);
  const missing = TERMS.find(name => env[name] === undefined);
  if (given && missing) {
    context.addIssue({ code: 'custom', path: [missing], message: `must come with ${given}` });
  }
}

function toProfile(env: Variables): CarOperator {
  const [freeHoursBefore, latePercent] = TERMS.map(name => env[name]);
  const hasTerms = freeHoursBefore !== undefined && latePercent !== undefined;

  return {
    provider: env.CARSHARE_FEED,
    name: env.CARSHARE_NAME,
    phone: env.CARSHARE_PHONE,
    signUpUrl: env.CARSHARE_SIGN_UP_URL ?? null,
    termsUrl: env.CARSHARE_TERMS_URL ?? null,
    limits: {
      gridMinutes: env.CARSHARE_GRID_MINUTES,
      minMinutes: env.CARSHARE_MIN_MINUTES,
      maxDays: env.CARSHARE_MAX_DAYS,
      daysAhead: env.CARSHARE_DAYS_AHEAD,
    },
    cancellation: hasTerms ? { freeHoursBefore, latePercent } : null,
    remoteAccess: env.CARSHARE_REMOTE_ACCESS,
  };
}

function toSettings(env: Variables): CarshareSettings {
  return {
    feed: env.CARSHARE_FEED,
    availabilityUrl: env.CARSHARE_AVAILABILITY_URL,
    inquiriesPerMinute: env.CARSHARE_INQUIRIES_PER_MINUTE,
    profile: toProfile(env),
    oidc: {
      issuer: env.CARSHARE_ISSUER,
      clientId: env.CARSHARE_CLIENT_ID,
      clientSecret: env.CARSHARE_CLIENT_SECRET,
      extraScopes: env.CARSHARE_EXTRA_SCOPES,
      customerClaim: env.CARSHARE_CUSTOMER_CLAIM,
      signInParameters: Object.fromEntries(new URLSearchParams(env.CARSHARE_SIGN_IN_PARAMS)),
    },
    tomp: {
      url: env.CARSHARE_API_URL.replace(/\/+$/, ''),
      apiKey: env.CARSHARE_API_KEY,
      maasId: env.CARSHARE_MAAS_ID,
      apiVersion: env.CARSHARE_API_VERSION,
    },
  };
}

/** Null when none of its variables is set. One that is set makes the others needed. */
export const carshareSettingsSchema = z.preprocess(
  (env: Record<string, unknown>) =>
    Object.keys(variablesSchema.shape).some(name => env[name] !== undefined) ? env : null,
  variablesSchema.superRefine(requireWholeTerms).transform(toSettings).nullable(),
);
