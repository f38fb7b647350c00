import { describe, expect, test } from 'vitest';
import { befriend, DATABASES, listen, until } from '../support';
import { planOf, useShop } from './shop';

const HOUR = 1 / 24;

describe.each(DATABASES)('subscriptions with the app closed, on %s', (database) => {
  const shop = useShop(database);

  describe.each(['apple', 'google'])('from %s', (store) => {
    test('a renewal leaves no gap, also when the store renews late', async () => {
      const { user, sale } = await shop.subscriber(store);
      shop.api.advanceDays(30 + HOUR / 2);
      expect(await planOf(user)).toBe('pro');
      await shop.pass(HOUR);
      expect(await planOf(user)).toBe('pro');
      sale.expiresAt = shop.inDays(30);
      await shop.pass(HOUR / 2);
      shop.api.advanceDays(29);
      expect(await planOf(user)).toBe('pro');
    });

    test('a cancelled subscription runs to its end, and is then left alone', async () => {
      const { user, sale } = await shop.subscriber(store);
      sale.state = 'cancelled';
      await shop.pass(29);
      const proExpiresAt = sale.expiresAt.toISOString();
      expect(await user.get('/me')).toMatchObject({ plan: 'pro', proExpiresAt });
      shop.api.advanceDays(1);
      expect(await planOf(user)).toBe('free');
      sale.state = 'expired';
      await shop.pass(HOUR);
      const { requests } = shop.stores.control;
      await shop.pass(5);
      expect(shop.stores.control.requests).toBe(requests);
    });

    test('Pro lasts through a grace period, stops on hold, and returns with the payment', async () => {
      const { user, sale } = await shop.subscriber(store);
      Object.assign(sale, { state: 'grace', graceEndsAt: shop.inDays(46) });
      await shop.pass(30);
      shop.api.advanceDays(15);
      expect(await planOf(user)).toBe('pro');
      sale.state = 'unpaid';
      await shop.pass(1);
      expect(await planOf(user)).toBe('free');
      Object.assign(sale, { state: 'active', graceEndsAt: undefined, expiresAt: shop.inDays(30) });
      await shop.pass(HOUR);
      expect(await planOf(user)).toBe('pro');
    });

    test("a refund ends Pro within a day, and pauses shares on a friend's screen", async () => {
      const { user, sale } = await shop.subscriber(store);
      const bob = await shop.api.signUp('Bob');
      await befriend(user, bob);
      const idea = await user.note();
      await user.share(idea, bob);
      await shop.pass(15);
      const stream = await listen(shop.api.url, bob.token);
      sale.state = 'refunded';
      await shop.pass(1);
      expect(await planOf(user)).toBe('free');
      await expect(bob.rate(idea, 5)).rejects.toMatchObject({ code: 'SHARE_PAUSED' });
      await until(() => stream.events.some(({ type }) => type === 'everything'));
      stream.close();
    });

    test('an outage keeps Pro to the paid date and for a week past it', async () => {
      const { user, sale } = await shop.subscriber(store);
      shop.stores.control.outage = 503;
      for (const days of [20, 10, 1, 5.9]) {
        await shop.pass(days);
        expect(await planOf(user)).toBe('pro');
      }
      await shop.pass(0.2);
      expect(await planOf(user)).toBe('free');
      shop.stores.control.outage = 0;
      sale.expiresAt = shop.inDays(23);
      await shop.pass(HOUR);
      expect(await planOf(user)).toBe('pro');
    });

    test('a subscription that the store no longer finds runs to its paid date', async () => {
      const { user, sale } = await shop.subscriber(store);
      sale.store = 'nowhere';
      await shop.pass(29);
      expect(await planOf(user)).toBe('pro');
      await shop.pass(1);
      expect(await planOf(user)).toBe('free');
    });

    test('a renewal reaches an account whose deletion is pending', async () => {
      const { user, sale } = await shop.subscriber(store);
      await shop.pass(25);
      await user.delete('/me');
      sale.expiresAt = shop.inDays(35);
      await shop.pass(6);
      shop.api.advanceDays(1);
      expect(await planOf(await shop.api.signIn(user))).toBe('pro');
    });
  });

  test('a failed acknowledgement keeps Pro, and is made up for the next day', async () => {
    shop.stores.control.failsToAcknowledge = true;
    const { user, sale } = await shop.subscriber('google');
    expect([await planOf(user), sale.acknowledged]).toEqual(['pro', 0]);
    shop.stores.control.failsToAcknowledge = false;
    await shop.pass(1);
    expect(sale.acknowledged).toBe(1);
  });
});
