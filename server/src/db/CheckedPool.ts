import pTimeout from 'p-timeout';
import { Pool, type PoolClient, type PoolConfig } from 'pg';

/** Spares the queries of one call a check between them. */
const TRUSTED_FOR_MS = 25;
const CHECK_TIMEOUT_MS = 1000;

type Connected = (
  error: Error | undefined,
  client: PoolClient | undefined,
  release: PoolClient['release'],
) => void;

/**
 * Checks a connection that has lain idle before it hands it out. After a failover, or when a
 * firewall has forgotten it, a connection looks open and never answers.
 */
export class CheckedPool extends Pool {
  private readonly idleSince = new WeakMap<PoolClient, number>();
  private foundDeadAt = -Infinity;

  constructor(config: PoolConfig) {
    super(config);
    this.on('release', (_, client) => this.idleSince.set(client, performance.now()));
  }

  override connect(): Promise<PoolClient>;
  override connect(callback: Connected): void;
  override connect(callback?: Connected): Promise<PoolClient> | void {
    if (!callback) return this.connectChecked();

    this.connectChecked().then(
      client => callback(undefined, client, client.release),
      (error: Error) => callback(error, undefined, () => {}),
    );
  }

  private async connectChecked(): Promise<PoolClient> {
    for (;;) {
      const client = await super.connect();
      if (await this.isAlive(client)) return client;
      client.release(true);
    }
  }

  private async isAlive(client: PoolClient): Promise<boolean> {
    const idleSince = this.idleSince.get(client) ?? Infinity;
    // Connections die together, and to check each in turn would take a second apiece.
    if (idleSince < this.foundDeadAt) return false;
    if (performance.now() - idleSince < TRUSTED_FOR_MS) return true;

    try {
      await pTimeout(client.query('select 1'), { milliseconds: CHECK_TIMEOUT_MS });
      return true;
    } catch {
      this.foundDeadAt = performance.now();
      return false;
    }
  }
}
