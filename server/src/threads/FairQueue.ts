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
const LONGEST_FIRST_TURN_MS = 250;
const USUAL_SEARCHES_PER_TURN = 3;
const TURN_STEP = 1.02;
const USE_HALVES_EVERY_MS = 2000;
const LONG_TURN = { fromMs: 200, rememberedMs: 10_000 };

/**
 * Decides whose turn it is. No client has a quota, so an address may use the threads that nobody
 * else wants. Times are in milliseconds, on any one clock.
 */
export class FairQueue<Item extends Search> {
  readonly waiting = new Set<Item>();
  /** Each client's thread time of late. */
  private readonly used = new Map<string, number>();
  private readonly lastLongTurn = new Map<string, number>();
  private fadedAt = 0;
  private firstTurnMs = FIRST_TURN_MS;

  /** The oldest search of the client that has used the threads least. */
  next(turns: Turn[], idleThreads: number, now: number): Item | undefined {
    this.fade(now);

    const mayStart = ({ client, interruptions }: Search): boolean => {
      const own = turns.filter(({ search }) => search.client === client);
      // Some work cannot be interrupted, such as building the schedule of a far day.
      const wouldHoldAll = idleThreads === 1 && own.length > 0 && own.length === turns.length;
      if (wouldHoldAll && this.lastLongTurn.has(client)) return false;

      // A client's long searches go one by one, which leaves room for others at its address.
      return interruptions === 0 || own.every(({ search }) => search.interruptions === 0);
    };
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
        ({ search, startedAt }) => now - startedAt >= this.firstTurnMs * 2 ** search.interruptions,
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
    if (now - startedAt >= LONG_TURN.fromMs) this.lastLongTurn.set(client, now);
  }

  /** Follows the median, or a slow machine would do most searches twice just when it is busiest. */
  noteFinished(milliseconds: number): void {
    const isTight = milliseconds * USUAL_SEARCHES_PER_TURN > this.firstTurnMs;
    this.firstTurnMs = isTight
      ? Math.min(this.firstTurnMs * TURN_STEP, LONGEST_FIRST_TURN_MS)
      : Math.max(this.firstTurnMs / TURN_STEP, FIRST_TURN_MS);
  }

  private useBy({ client }: Search, turns: Turn[], now: number): number {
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
    for (const [client, at] of this.lastLongTurn)
      if (now - at > LONG_TURN.rememberedMs) this.lastLongTurn.delete(client);
  }
}

/** The first of those with the lowest score. */
function leastBy<Item>(items: Item[], scoreOf: (item: Item) => number): Item | undefined {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.min(...scores))];
}
