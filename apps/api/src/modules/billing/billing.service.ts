import type { Profile, PurchaseInput } from '@ideas/contract';
import { daysAfter } from '@ideas/rules';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/config/settings';
import { Problem } from '../../common/problem';
import { digest } from '../../common/secrets';
import { Database } from '../../database/database';
import { lockPeople } from '../profile/people';
import { ProfileService } from '../profile/profile.service';
import { bindPurchase, holderOf, localExpiry, saveTerms, updatePlans } from './purchase.repository';
import { Stores } from './stores/stores';
import { isPaid, termsAt } from './subscription';

const LOCAL_MONTH_DAYS = 30;

@Injectable()
export class BillingService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly profiles: ProfileService,
    private readonly stores: Stores,
  ) {}

  async purchase(id: string, input: PurchaseInput): Promise<Profile> {
    const isLocal = input.store === 'local' && !this.settings.production;
    const changed = await (isLocal ? this.grant(id, input.receipt) : this.confirm(id, input));
    for (const profileId of changed) await this.profiles.announce(profileId);
    return this.profiles.get(id);
  }

  private grant(profileId: string, receipt: string): Promise<string[]> {
    return this.db.transaction(async (tx) => {
      await lockPeople(tx, profileId);
      const running = new Date((await localExpiry(tx, profileId)) ?? 0);
      const now = this.clock.now();
      const expiresAt = daysAfter(running > now ? running : now, LOCAL_MONTH_DAYS);
      const key = { store: 'local', transactionId: digest(receipt) } as const;
      const bound = await bindPurchase(tx, key, { profileId, expiresAt, takeOver: false });
      if (!bound) throw new Problem('PURCHASE_TAKEN');
      return updatePlans(tx, [profileId]);
    });
  }

  /**
   * A subscription belongs to the account that bought it, while that exists, and otherwise to the
   * first that presents it. Apple reuses a lapsed subscription's id for the next buyer on the same
   * Apple Account, who then takes it over.
   */
  private async confirm(profileId: string, { store, receipt }: PurchaseInput): Promise<string[]> {
    const askedAt = this.clock.now();
    const found = await this.stores.find(store, receipt);
    if (found?.standing === 'suspended') throw new Problem('PURCHASE_PENDING');
    if (!found || !isPaid(found, askedAt)) throw new Problem('PURCHASE_REFUSED');
    const buyerId = await this.existingAccount(found.buyerId);
    if (buyerId && buyerId !== profileId) throw new Problem('PURCHASE_TAKEN');

    const key = { store, transactionId: found.transactionId };
    const changed = await this.db.transaction(async (tx) => {
      const concerned = [...new Set([profileId, (await holderOf(tx, key)) ?? profileId])];
      await lockPeople(tx, profileId, concerned);
      const binding = { profileId, expiresAt: found.expiresAt, takeOver: buyerId === profileId };
      if (!(await bindPurchase(tx, key, binding))) throw new Problem('PURCHASE_TAKEN');
      await saveTerms(tx, key, termsAt(found, askedAt), askedAt);
      return updatePlans(tx, concerned);
    });
    await this.stores.acknowledge(found);
    return changed;
  }

  private async existingAccount(named: string | undefined): Promise<string | undefined> {
    const { data: id } = z.uuid().safeParse(named);
    if (!id) return undefined;
    return (await this.db.orm.profile.findUnique({ where: { id }, select: { id: true } }))?.id;
  }
}
