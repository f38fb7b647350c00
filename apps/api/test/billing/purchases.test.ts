import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@ideas/rules';
import { describe, expect, test } from 'vitest';
import { DATABASES } from '../support';
import { planOf, present, useShop } from './shop';

describe.each(DATABASES)('purchases on %s', (database) => {
  const shop = useShop(database);

  async function expectRefusal(user, sale, code) {
    const state = async () => [await user.get('/me'), await shop.api.sql('TABLE store_purchase')];
    const before = await state();
    await expect(present(user, sale)).rejects.toMatchObject({ code });
    expect(await state()).toEqual(before);
  }

  describe.each(['apple', 'google'])('from %s', (store) => {
    test('a confirmed purchase gives Pro, and presenting it again extends nothing', async () => {
      const { user, sale } = await shop.subscriber(store);
      const me = await user.get('/me');
      expect(me.plan).toBe('pro');
      expect(Date.parse(me.proExpiresAt) - sale.expiresAt).toBe(3_600_000);
      expect(await present(user, sale)).toEqual(me);
      expect(sale.acknowledged).toBe(store === 'google' ? 1 : 0);
    });

    test.each([
      ['of another app', { app: 'com.example.other' }, 'PURCHASE_REFUSED'],
      ['of another product', { product: 'coins' }, 'PURCHASE_REFUSED'],
      ['that has expired', { state: 'expired', expiresAt: new Date(0) }, 'PURCHASE_REFUSED'],
      [
        'that ran out cancelled',
        { state: 'cancelled', expiresAt: new Date(0) },
        'PURCHASE_REFUSED',
      ],
      ['that was refunded', { state: 'refunded' }, 'PURCHASE_REFUSED'],
      ['that is not paid', { state: store === 'apple' ? 'unpaid' : 'pending' }, 'PURCHASE_PENDING'],
    ])('a purchase %s changes nothing', async (_case, fields, code) => {
      const sale = shop.sell(store, fields);
      await expectRefusal(await shop.api.signUp('Ada'), sale, code);
      expect(sale.acknowledged).toBe(0);
    });

    test('an unknown receipt is refused, and a malformed one without asking', async () => {
      const user = await shop.api.signUp('Ada');
      await expectRefusal(user, { store, receipt: '12345' }, 'PURCHASE_REFUSED');
      const { requests } = shop.stores.control;
      for (const receipt of ['..', '1/2', '1?2', '1 2', 'ü'])
        await expectRefusal(user, { store, receipt }, 'PURCHASE_REFUSED');
      expect(shop.stores.control.requests).toBe(requests);
    });

    test.each([500, 429, 401, 'garbled', 'cut'])('an outage (%s) is no refusal', async (outage) => {
      const user = await shop.api.signUp('Ada');
      const sale = shop.sell(store);
      shop.stores.control.outage = outage;
      await expectRefusal(user, sale, 'UNAVAILABLE');
      shop.stores.control.outage = 0;
      expect((await present(user, sale)).plan).toBe('pro');
      expect(shop.api.logs.join()).not.toContain(sale.receipt);
    });

    test('only its buyer can present a purchase, even before the buyer has', async () => {
      const [ada, bob] = [await shop.api.signUp('Ada'), await shop.api.signUp('Bob')];
      const sale = shop.sell(store, { buyerId: ada.id });
      await expectRefusal(bob, sale, 'PURCHASE_TAKEN');
      await present(ada, sale);
      await expectRefusal(bob, sale, 'PURCHASE_TAKEN');
    });

    test('a purchase whose buyer is gone goes to exactly one of those who present it', async () => {
      const users = await Promise.all(['Ada', 'Bob', 'Cy'].map((name) => shop.api.signUp(name)));
      const sale = shop.sell(store, { buyerId: randomUUID() });
      const replies = await Promise.allSettled(users.map((user) => present(user, sale)));
      const outcomes = replies.map(({ value, reason }) => value?.plan ?? reason.code);
      expect(outcomes.sort()).toEqual(['PURCHASE_TAKEN', 'PURCHASE_TAKEN', 'pro']);
      expect((await Promise.all(users.map(planOf))).sort()).toEqual(['pro', 'trial', 'trial']);
    });
  });

  test("an Apple renewal's own id is still the same subscription", async () => {
    const sale = shop.sell('apple');
    await present(await shop.api.signUp('Ada'), sale);
    const bob = await shop.api.signUp('Bob');
    await expectRefusal(bob, shop.stores.renewalOf(sale), 'PURCHASE_TAKEN');
  });

  test('an Apple subscription moves to another account that buys it again', async () => {
    const { user: ada, sale } = await shop.subscriber('apple');
    const bob = await shop.api.signUp('Bob');
    sale.buyerId = bob.id.toUpperCase();
    expect((await present(bob, shop.stores.renewalOf(sale))).plan).toBe('pro');
    expect(await ada.get('/me')).toMatchObject({ plan: 'trial', proExpiresAt: null });
  });

  test.each([true, false])("App Review's sandbox purchase works (released: %s)", async (is) => {
    shop.stores.control.isReleased = is;
    const sale = shop.sell('apple', { environment: 'Sandbox' });
    expect((await present(await shop.api.signUp('Ada'), sale)).plan).toBe('pro');
  });

  test('each new local receipt adds a month, once, for one account', async () => {
    const ada = await shop.api.signUp('Ada');
    const sale = { store: 'local', receipt: 'any string' };
    const daysLeft = ({ proExpiresAt }) =>
      Math.round((Date.parse(proExpiresAt) - shop.api.now()) / DAY_MS);
    expect(daysLeft(await present(ada, sale))).toBe(30);
    expect(daysLeft(await present(ada, sale))).toBe(30);
    await Promise.all([ada.upgrade(), ada.upgrade()]);
    expect(daysLeft(await ada.get('/me'))).toBe(90);
    await expectRefusal(await shop.api.signUp('Bob'), sale, 'PURCHASE_TAKEN');

    shop.api.advanceDays(80);
    await ada.get('/me');
    shop.api.advanceDays(20);
    expect((await present(ada, sale)).plan).toBe('free');
    expect(daysLeft(await ada.upgrade())).toBe(30);
  });
});
