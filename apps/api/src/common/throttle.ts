import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { one, sql } from '../database/sql';
import { Clock } from './clock';
import { Settings } from './config/settings';
import { Problem } from './problem';
import { digest } from './secrets';

const ALLOWANCES = {
  'password-from-address': { limit: 10, minutes: 15 },
  'password-of-account': { limit: 50, minutes: 15 },
  'passwords-from-address': { limit: 100, minutes: 15 },
  'sign-up': { limit: 60, minutes: 60 },
  mail: { limit: 6, minutes: 60 },
  'confirm-email': { limit: 10, minutes: 60 },
  'look-up': { limit: 60, minutes: 10 },
} as const;

export interface Attempt {
  purpose: keyof typeof ALLOWANCES;
  /** An email address, an account's id or a network address. It is stored as its `digest`. */
  subject: string;
  origin?: string;
}

/** Limits on guessing, counted in the database so that all instances share them. */
@Injectable()
export class Throttle {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {}

  /** Counts before the guess is judged, so that guesses sent at once cannot pass the limit. */
  async count({ purpose, subject, origin = '' }: Attempt): Promise<void> {
    const { limit, minutes } = ALLOWANCES[purpose];
    const now = this.clock.now();
    const { count, resets_at } = await one<{ count: number; resets_at: string }>(
      this.db,
      sql`
      INSERT INTO attempt AS a (subject, purpose, origin, count, resets_at)
      VALUES (${digest(subject)}, ${purpose}, ${digest(origin)}, 1, ${this.clock.after(minutes * 60_000)})
      ON CONFLICT (subject, purpose, origin) DO UPDATE SET
        count = CASE WHEN a.resets_at > ${now} THEN a.count + 1 ELSE 1 END,
        resets_at = CASE WHEN a.resets_at > ${now} THEN a.resets_at ELSE excluded.resets_at END
      RETURNING count, resets_at`,
    );
    if (count <= Math.ceil(limit * this.settings.env.RATE_LIMIT_FACTOR)) return;
    const retryAfterSec = Math.ceil((Date.parse(resets_at) - now.getTime()) / 1000);
    const message = `Too many attempts. Try again in ${Math.ceil(retryAfterSec / 60)} min.`;
    throw new Problem('TOO_FAST', { retryAfterSec, message });
  }

  async forget(subject: string): Promise<void> {
    await this.db.orm.attempt.deleteMany({ where: { subject: digest(subject) } });
  }

  async refund({ purpose, subject, origin = '' }: Attempt): Promise<void> {
    await this.db.orm.attempt.updateMany({
      where: { subject: digest(subject), purpose, origin: digest(origin), count: { gt: 0 } },
      data: { count: { decrement: 1 } },
    });
  }
}
