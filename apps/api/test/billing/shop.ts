import { daysAfter } from '@ideas/rules';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { startApi } from '../support';
import { startMockStores } from './mock-stores';

export const present = (user, { store, receipt }) => user.post('/me/purchase', { store, receipt });
export const planOf = async (user) => (await user.get('/me')).plan;

/** A server on the mock stores, for the tests of the enclosing `describe`. */
export function useShop(database) {
  const shop = {
    inDays: (days) => daysAfter(shop.api.now(), days),
    sell: (store, fields) => shop.stores.sell(store, { expiresAt: shop.inDays(30), ...fields }),
    async subscriber(store) {
      const user = await shop.api.signUp('Ada');
      const sale = shop.sell(store, { buyerId: user.id });
      await present(user, sale);
      return { user, sale };
    },
    async pass(days) {
      shop.api.advanceDays(days);
      await shop.api.runJobs();
    },
  };
  beforeAll(async () => {
    shop.stores = await startMockStores();
    shop.api = await startApi({ database, env: shop.stores.env });
  });
  afterEach(async () => {
    Object.assign(shop.stores.control, { outage: 0, failsToAcknowledge: false, isReleased: true });
    await shop.api.sql('DELETE FROM store_purchase');
  });
  afterAll(async () => {
    await shop.api?.stop();
    await shop.stores?.stop();
  });
  return shop;
}
