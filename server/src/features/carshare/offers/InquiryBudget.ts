import { RateLimiterMemory } from 'rate-limiter-flexible';

const SHARE_OF_ONE_CLIENT = 0.1;

/** Anyone can ask for offers, so what that costs the operator is rationed. */
export class InquiryBudget {
  private readonly overall: RateLimiterMemory;
  private readonly byClient: RateLimiterMemory;

  constructor(perMinute: number) {
    this.overall = new RateLimiterMemory({ points: perMinute, duration: 60 });
    this.byClient = new RateLimiterMemory({
      points: perMinute * SHARE_OF_ONE_CLIENT,
      duration: 60,
    });
  }

  /** Whether an inquiry that nobody asked for would leave half of the ration to those who do. */
  async hasSpare(client: string): Promise<boolean> {
    const rations = await Promise.all([this.byClient.get(client), this.overall.get('all')]);
    return rations.every(ration => !ration || ration.consumedPoints < ration.remainingPoints);
  }

  /** Takes one inquiry, if any is left. A client that is over its share uses up no one else's. */
  take(client: string): Promise<boolean> {
    return this.byClient
      .consume(client)
      .then(() => this.overall.consume('all'))
      .then(
        () => true,
        () => false,
      );
  }
}
