import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { advisoryLock } from '../../db/locks';
import { ApiError } from '../../errors';
import { signInCodes } from './tables';

const MINUTES_PER_DAY = 24 * 60;

type CodeRequest = Pick<typeof signInCodes.$inferSelect, 'emailHash' | 'clientHash' | 'createdAt'>;

export function lockAddress(transaction: Queryable, emailHash: string): Promise<void> {
  return advisoryLock(transaction, `sign-in address ${emailHash}`);
}

/** Holds locks until the transaction ends, so that requests side by side cannot all pass. */
export async function enforceCodeLimits(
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
    { who: sameClient, most: perClientAndHour, minutes: 60, retry: 'in an hour' },
    { who: sameAddress, most: 5, minutes: 15, retry: 'in 15 minutes' },
  ];

  for (const { who, most, minutes, retry } of limits) {
    const recent = gt(signInCodes.createdAt, subMinutes(createdAt, minutes));
    if ((await transaction.$count(signInCodes, and(who, recent))) >= most) {
      throw new ApiError(
        429,
        'too_many_codes',
        `Too many codes were asked for. Try again ${retry}.`,
      );
    }
  }
}

export async function forgetOldCodes(db: Queryable, now: Date): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.createdAt, subMinutes(now, MINUTES_PER_DAY)));
}
