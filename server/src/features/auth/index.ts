import type { MiddlewareHandler } from 'hono';
import type { Queryable } from '../../db/database';
import type { Feature, Services } from '../../feature';
import type { HttpEnvironment } from '../../http/environment';
import type { Mailer } from '../../mail/mailer';
import { forgetCodesOf, forgetOldCodes, redeemCode, sendCode, type CodeRecipient } from './codes';
import { requireCustomer, serveAccount } from './routes';
import { forgetLapsedSessions } from './sessions';

export interface Auth extends Feature {
  requireCustomer: MiddlewareHandler<HttpEnvironment>;
  /** The code works as soon as `mailer` has taken it. */
  sendCode(recipient: CodeRecipient, client: string, mailer: Mailer): Promise<void>;
  redeemCode(recipient: CodeRecipient, code: string): Promise<void>;
  /** For deleting an account: codes are kept by address, so they do not go with the user's row. */
  forgetCodesOf(transaction: Queryable, email: string): Promise<void>;
}

export function createAuth(services: Services): Auth {
  async function forgetSignIns(now: Date): Promise<void> {
    await forgetOldCodes(services.db, now);
    await forgetLapsedSessions(services.db, now);
  }

  return {
    requireCustomer: requireCustomer(services),
    sendCode: (recipient, client, mailer) => sendCode({ ...services, mailer }, recipient, client),
    redeemCode: (recipient, code) => redeemCode(services, recipient, code),
    forgetCodesOf: (transaction, email) => forgetCodesOf(transaction, services.secrets, email),
    routes: api => serveAccount(api, services),
    cronJobs: [{ name: 'forget_sign_ins', cron: '17 * * * *', run: forgetSignIns }],
  };
}
