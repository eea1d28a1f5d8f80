import pLimit from 'p-limit';
import type { Tokens } from '../operator/CarshareOperator';

const MOST_AT_ONCE = 6;

/**
 * A token refresh holds a database connection for as long as the operator takes. Sharing and
 * rationing refreshes keeps a hanging operator from using up the pool.
 */
export class TokenRefreshes {
  private readonly underWay = new Map<string, Promise<Tokens>>();
  private readonly limit = pLimit(MOST_AT_ONCE);

  share({ accessToken }: Tokens, refresh: () => Promise<Tokens>): Promise<Tokens> {
    const pending =
      this.underWay.get(accessToken) ??
      this.limit(refresh).finally(() => this.underWay.delete(accessToken));

    this.underWay.set(accessToken, pending);
    return pending;
  }
}
