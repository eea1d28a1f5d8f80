import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES, t } from '@halto/contract';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, lt, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { advisoryLock } from '../../db/locks';
import { ApiError } from '../../errors';
import type { Services } from '../../feature';
import { MailError, type Mail } from '../../mail/mailer';
import type { Secrets } from '../../secrets';
import { signInCodes } from './tables';

const MOST_TRIES = 5;
const MINUTES_PER_DAY = 24 * 60;

/** A code signs in only where it was asked for. */
export interface CodeRecipient {
  email: string;
  audience: 'app' | 'console';
}

const hashEmail = (secrets: Secrets, email: string): string =>
  secrets.hash('sign-in address', email);

const hashCode = (secrets: Secrets, email: string, code: string): string =>
  secrets.hash('sign-in code', `${email} ${code}`);

function usableCodeOf(secrets: Secrets, { email, audience }: CodeRecipient): SQL | undefined {
  return and(
    eq(signInCodes.emailHash, hashEmail(secrets, email)),
    eq(signInCodes.audience, audience),
    eq(signInCodes.usable, true),
  );
}

function codeMail({ email, audience }: CodeRecipient, code: string): Mail {
  return {
    to: email,
    subject: t(`account.codeMail.subject.${audience}`),
    text: t('account.codeMail.text', { code, minutes: SIGN_IN_CODE_MINUTES }),
  };
}

function notMailed(cause: unknown): ApiError {
  return cause instanceof MailError && cause.addressRefused
    ? new ApiError(422, 'address_refused', t('account.refusal.addressRefused'), { cause })
    : new ApiError(503, 'mail_down', t('account.refusal.mailDown'), { cause });
}

/** Mails a new code, which replaces any earlier one. It never looks at who has an account. */
export async function sendCode(
  { db, clock, mailer, secrets, settings }: Services,
  recipient: CodeRecipient,
  client: string,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
  const row = {
    audience: recipient.audience,
    emailHash: hashEmail(secrets, recipient.email),
    clientHash: secrets.hash('sign-in client', client),
    codeHash: hashCode(secrets, recipient.email, code),
    createdAt: clock.now(),
  };

  const [{ id }] = await db.transaction(async transaction => {
    await enforceCodeLimits(transaction, row, settings.signInCodesPerHour);
    return transaction.insert(signInCodes).values(row).returning({ id: signInCodes.id });
  });

  try {
    await mailer.send(codeMail(recipient, code), { riderWaits: true });
  } catch (error) {
    const refusal = notMailed(error);
    // An outage on our side must not use up the rider's limit.
    if (refusal.status >= 500) await db.delete(signInCodes).where(eq(signInCodes.id, id));
    throw refusal;
  }

  // Only now can the code be tried: one that was never mailed is not there to be guessed.
  await db.transaction(async transaction => {
    await lockAddress(transaction, row.emailHash);
    await transaction
      .update(signInCodes)
      .set({ usable: false })
      .where(usableCodeOf(secrets, recipient));
    await transaction.update(signInCodes).set({ usable: true }).where(eq(signInCodes.id, id));
  });
}

/** Resolves if the code is right, and spends it. */
export async function redeemCode(
  { db, clock, secrets }: Services,
  recipient: CodeRecipient,
  code: string,
): Promise<void> {
  const alive = and(
    usableCodeOf(secrets, recipient),
    lt(signInCodes.tries, MOST_TRIES),
    gt(signInCodes.createdAt, subMinutes(clock.now(), SIGN_IN_CODE_MINUTES)),
  );

  // One statement counts the try and spends the code, so guesses side by side gain nothing.
  const [tried] = await db
    .update(signInCodes)
    .set({
      tries: sql`${signInCodes.tries} + 1`,
      usable: ne(signInCodes.codeHash, hashCode(secrets, recipient.email, code)),
    })
    .where(alive)
    .returning({ usable: signInCodes.usable, tries: signInCodes.tries });

  if (tried && !tried.usable) return;
  if (tried && tried.tries < MOST_TRIES) {
    throw new ApiError(400, 'wrong_code', t('account.refusal.wrongCode'));
  }
  throw new ApiError(400, 'code_expired', t('account.refusal.codeExpired'));
}

export async function forgetCodesOf(db: Queryable, secrets: Secrets, email: string): Promise<void> {
  await db.delete(signInCodes).where(eq(signInCodes.emailHash, hashEmail(secrets, email)));
}

type CodeRequest = Pick<typeof signInCodes.$inferSelect, 'emailHash' | 'clientHash' | 'createdAt'>;

function lockAddress(transaction: Queryable, emailHash: string): Promise<void> {
  return advisoryLock(transaction, `sign-in address ${emailHash}`);
}

/** Holds locks until the transaction ends, so that requests side by side cannot all pass. */
async function enforceCodeLimits(
  transaction: Queryable,
  { emailHash, clientHash, createdAt }: CodeRequest,
  perClientAndHour: number,
): Promise<void> {
  await advisoryLock(transaction, `sign-in client ${clientHash}`);
  await lockAddress(transaction, emailHash);

  const sameAddress = eq(signInCodes.emailHash, emailHash);
  const sameClient = eq(signInCodes.clientHash, clientHash);
  const limits = [
    { who: sameAddress, most: 20, minutes: MINUTES_PER_DAY, retry: 'tomorrow' },
    { who: sameClient, most: perClientAndHour, minutes: 60, retry: 'inAnHour' },
    { who: sameAddress, most: 5, minutes: 15, retry: 'inAQuarterHour' },
  ] as const;

  for (const { who, most, minutes, retry } of limits) {
    const recent = gt(signInCodes.createdAt, subMinutes(createdAt, minutes));
    if ((await transaction.$count(signInCodes, and(who, recent))) >= most) {
      throw new ApiError(429, 'too_many_codes', t(`account.refusal.tooManyCodes.${retry}`));
    }
  }
}

export async function forgetOldCodes(db: Queryable, now: Date): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.createdAt, subMinutes(now, MINUTES_PER_DAY)));
}
