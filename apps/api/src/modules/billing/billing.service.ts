import type { Profile, PurchaseInput } from '@ideas/contract';
import { daysAfter } from '@ideas/rules';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/config/settings';
import { Problem } from '../../common/problem';
import { digest } from '../../common/secrets';
import { Database } from '../../database/database';
import { one, sql } from '../../database/sql';
import { lockPeople } from '../profile/people';
import { ProfileService } from '../profile/profile.service';

@Injectable()
export class BillingService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly profiles: ProfileService,
  ) {}

  async purchase(id: string, { store, receipt }: PurchaseInput): Promise<Profile> {
    if (store !== 'local' || this.settings.production) throw new Problem('PURCHASE_REFUSED');
    await this.db.transaction(async (tx) => {
      await lockPeople(tx, id);
      const bound = await one<{ profile_id: string }>(
        tx,
        sql`
        INSERT INTO store_purchase AS p (store, transaction_id, profile_id, expires_at)
        VALUES (${store}, ${digest(receipt)}, ${id}, ${daysAfter(this.clock.now(), 30)})
        ON CONFLICT (store, transaction_id) DO UPDATE SET expires_at = p.expires_at RETURNING profile_id`,
      );
      if (bound.profile_id !== id) throw new Problem('PURCHASE_TAKEN');
      await tx.rows(sql`
        UPDATE profile SET pro_expires_at = (SELECT max(expires_at) FROM store_purchase WHERE profile_id = ${id})
        WHERE id = ${id}`);
    });
    await this.profiles.announce(id);
    return this.profiles.get(id);
  }
}
