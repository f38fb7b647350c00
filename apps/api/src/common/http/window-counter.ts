import type { ThrottlerStorage } from '@nestjs/throttler';

type Hit = Awaited<ReturnType<ThrottlerStorage['increment']>>;

export const WINDOW_MS = 60_000;

/** Counts in one shared window. The throttler's own storage keeps a timer for every request. */
export class WindowCounter implements ThrottlerStorage {
  private hits = new Map<string, number>();
  private endsAt = 0;

  constructor(private readonly factor: number) {}

  async increment(key: string, _ttl: number, limit: number): Promise<Hit> {
    const now = performance.now();
    if (now >= this.endsAt) {
      this.hits = new Map();
      this.endsAt = now + WINDOW_MS;
    }
    const totalHits = (this.hits.get(key) ?? 0) + 1;
    this.hits.set(key, totalHits);
    const secondsLeft = Math.ceil((this.endsAt - now) / 1000);
    return {
      totalHits,
      isBlocked: totalHits > Math.ceil(limit * this.factor),
      timeToExpire: secondsLeft,
      timeToBlockExpire: secondsLeft,
    };
  }
}
