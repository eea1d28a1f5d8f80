export interface Search {
  /** An address, which may be one greedy program or a thousand phones. */
  client: string;
  /** How often it has had to make way for another. */
  interruptions: number;
}

/** A search on a thread. */
export interface Turn {
  search: Search;
  startedAt: number;
}

/** Most searches end within it. It doubles with each interruption, so that long ones end too. */
export const FIRST_TURN_MS = 50;
const USE_HALVES_EVERY_MS = 2000;

/**
 * Decides whose turn it is. No client has a quota, so an address may use every thread that nobody
 * else wants. Times are in milliseconds, on any one clock.
 */
export class FairQueue<Item extends Search> {
  readonly waiting = new Set<Item>();
  /** Thread time of late. An address is forgotten seconds after its last search. */
  private readonly used = new Map<string, number>();
  private fadedAt = 0;

  /** The oldest search of the client that has used the threads least. */
  next(turns: Turn[], now: number): Item | undefined {
    // A client's long searches go one by one, which leaves room for others at its address.
    const repeating = turns.filter(({ search }) => search.interruptions > 0);
    const mayStart = ({ client, interruptions }: Search): boolean =>
      interruptions === 0 || !repeating.some(({ search }) => search.client === client);

    return leastBy([...this.waiting].filter(mayStart), item => this.useBy(item, turns, now));
  }

  /** The turn that has to end, since it is overdue and a new search has as good a claim. */
  toInterrupt<Running extends Turn>(turns: Running[], now: number): Running | undefined {
    const useBy = (search: Search): number => this.useBy(search, turns, now);
    const claimant = leastBy(
      [...this.waiting].filter(item => item.interruptions === 0),
      useBy,
    );
    if (!claimant) return undefined;

    const youngestFirst = turns
      .filter(
        ({ search, startedAt }) => now - startedAt >= FIRST_TURN_MS * 2 ** search.interruptions,
      )
      .filter(({ search }) => useBy(search) >= useBy(claimant))
      .sort((a, b) => b.startedAt - a.startedAt);
    return leastBy(youngestFirst, ({ search }) => -useBy(search));
  }

  /** What a full queue can best do without: the newest search of the client that has the most. */
  toRefuse(): Item | undefined {
    const counts = new Map<string, number>();
    for (const { client } of this.waiting) counts.set(client, (counts.get(client) ?? 0) + 1);

    return leastBy([...this.waiting].reverse(), ({ client }) => -(counts.get(client) ?? 0));
  }

  charge({ search: { client }, startedAt }: Turn, now: number): void {
    this.fade(now);
    this.used.set(client, (this.used.get(client) ?? 0) + now - startedAt);
  }

  private useBy({ client }: Search, turns: Turn[], now: number): number {
    this.fade(now);
    return turns.reduce(
      (sum, { search, startedAt }) => (search.client === client ? sum + now - startedAt : sum),
      this.used.get(client) ?? 0,
    );
  }

  private fade(now: number): void {
    const halvings = (now - this.fadedAt) / USE_HALVES_EVERY_MS;
    if (halvings < 1) return;

    this.fadedAt = now;
    for (const [client, milliseconds] of this.used) {
      const left = milliseconds / 2 ** halvings;
      if (left < 1) this.used.delete(client);
      else this.used.set(client, left);
    }
  }
}

/** The first of those with the lowest score. */
function leastBy<Item>(items: Item[], scoreOf: (item: Item) => number): Item | undefined {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.min(...scores))];
}
