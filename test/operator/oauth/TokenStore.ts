import type { Adapter, AdapterPayload } from 'oidc-provider';

/** oidc-provider's own memory is shared by every provider in a process, and cannot be emptied. */
export class TokenStore {
  /** Every code and token that was handed out, for tests that search for leaks. */
  readonly issued: string[] = [];

  private readonly entries = new Map<string, AdapterPayload>();

  adapterFor(model: string): Adapter {
    const { entries, issued } = this;
    const keyOf = (id: string): string => `${model} ${id}`;

    return {
      async upsert(id, payload) {
        // With no sessions, each link starts at the sign-in page, as in a phone's private web view.
        if (model !== 'Session') entries.set(keyOf(id), payload);
        if (/Token|Code/.test(model)) issued.push(id);
      },
      find: async id => entries.get(keyOf(id)),
      findByUid: async () => undefined,
      findByUserCode: async () => undefined,
      async consume(id) {
        const payload = entries.get(keyOf(id));
        if (payload) payload.consumed = Math.floor(Date.now() / 1000);
      },
      async destroy(id) {
        entries.delete(keyOf(id));
      },
      revokeByGrantId: async grantId => this.forget(payload => payload.grantId === grantId),
    };
  }

  hasRefreshToken(customerId: string): boolean {
    return [...this.entries.values()].some(
      ({ kind, accountId, consumed }) =>
        kind === 'RefreshToken' && accountId === customerId && !consumed,
    );
  }

  /** Ends one customer's links, or everyone's. */
  revoke(customerId?: string): void {
    this.forget(
      ({ accountId }) => accountId !== undefined && accountId === (customerId ?? accountId),
    );
  }

  private forget(isMeant: (payload: AdapterPayload) => boolean): void {
    for (const [key, payload] of this.entries) if (isMeant(payload)) this.entries.delete(key);
  }
}
