import pLimit from 'p-limit';
import type { Tokens } from '../operator/CarshareOperator';

const MOST_AT_ONCE = 6;

/**
 * A token refresh holds a database connection for as long as the operator takes. Sharing and
 * rationing refreshes keeps a hanging operator from using up the pool.
 */
export class Renewals {
  private readonly underWay = new Map<string, Promise<Tokens>>();
  private readonly limit = pLimit(MOST_AT_ONCE);

  share({ accessToken }: Tokens, renew: () => Promise<Tokens>): Promise<Tokens> {
    const renewal =
      this.underWay.get(accessToken) ??
      this.limit(renew).finally(() => this.underWay.delete(accessToken));

    this.underWay.set(accessToken, renewal);
    return renewal;
  }
}
