import {
  befriend,
  button,
  expect,
  expectAccessible,
  photograph,
  shown,
  signInAs,
  test,
} from './support';
import { befriendAndShare, notice, openLive, openShareSheet } from './support/sharing';

const GONE = 'This idea is no longer available';

function setVisibility(page, value) {
  return page.evaluate((visibility) => {
    Object.defineProperty(document, 'visibilityState', { value: visibility, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

/** Whether anything in the browser's databases holds the text. */
function deviceHolds(page, text) {
  return page
    .context()
    .storageState({ indexedDB: true })
    .then((state) => JSON.stringify(state).includes(text));
}

test('a comment shows live, and a revocation closes the open idea', async ({ person }) => {
  const ada = await person('Ada');
  const bob = await person('Bob');
  const { idea } = await befriendAndShare(ada, bob);
  await openLive(bob.page, `/idea/${idea.id}`);
  await expect(shown(bob.page, 'About Solar kettle')).toBeVisible();
  await ada.comment(idea, 'It boils in ten minutes');
  await expect(shown(bob.page, 'It boils in ten minutes').first()).toBeVisible();

  await button(ada.page, /Solar kettle/).click();
  await button(await openShareSheet(ada.page), 'Remove Bob').click();
  await button(ada.page, 'Stop sharing').click();
  await expect(notice(bob.page, GONE)).toBeVisible();
  await expect(bob.page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await expect(shown(bob.page, 'Solar kettle')).toHaveCount(0);
});

test('it catches up after a dropped stream, and on returning from the background', async ({
  api,
  person,
}) => {
  const ada = await api.signUp('Ada');
  const bob = await person('Bob');
  await befriend(ada, bob);
  const { page } = bob;
  await openLive(page);

  await page.route('**/events', (route) => route.fulfill({ status: 502, body: 'Bad gateway' }));
  const refused = page.waitForResponse((response) => response.status() === 502);
  const streams = api.service('modules/notification/event-streams', 'EventStreams');
  for (const { output } of streams.streamsOf(null)) output.destroy();
  await refused;
  await ada.share(await ada.note('Solar kettle'), bob);
  await page.unroute('**/events');
  await expect(shown(page, 'Solar kettle').first()).toBeVisible();
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();

  await setVisibility(page, 'hidden');
  await expect.poll(() => streams.streamsOf(null).length).toBe(0);
  await ada.share(await ada.note('Rain map'), bob);
  await setVisibility(page, 'visible');
  await expect(shown(page, 'Rain map').first()).toBeVisible();
  await expect.poll(() => streams.streamsOf(null).length).toBe(1);
});

test('news that overtakes a slow first load is not lost', async ({ api, device }) => {
  const [ada, bob] = [await api.signUp('Ada'), await api.signUp('Bob')];
  const page = await device(bob, { path: '/../health' });
  const held = [];
  const hold = async (route) => held.push({ route, response: await route.fetch() });
  await page.route('**/me/summary', hold, { times: 1 });
  await openLive(page);
  await expect.poll(() => held.length).toBe(1);

  await befriendAndShare(ada, bob);
  await expect(shown(page, 'Solar kettle').first()).toBeVisible();
  await held[0].route.fulfill({ response: held[0].response });
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();
});

test('an opened idea reads offline, and is checked again on reconnecting', async ({
  api,
  person,
}) => {
  const ada = await api.signUp('Ada');
  const bob = await person('Bob');
  const { page, context } = bob;
  const { idea, share } = await befriendAndShare(ada, bob);
  const other = await ada.note('Rain map');
  const [otherShare] = await ada.share(other, bob);
  for (const { id, body } of [other, idea]) {
    await page.goto(`/app/idea/${id}`);
    await expect(shown(page, body)).toBeVisible();
    await expect.poll(() => deviceHolds(page, id)).toBe(true);
  }

  // The app itself still loads, as it would from a phone's own storage.
  const isApi = ({ pathname }) => !pathname.startsWith('/app');
  await context.route(isApi, (route) => route.abort());
  await page.reload();
  await ada.delete(`/shares/${share.id}`);
  await ada.delete(`/shares/${otherShare.id}`);
  await expect(shown(page, 'About Solar kettle')).toBeVisible();

  await context.unroute(isApi);
  await expect(notice(page, GONE)).toBeVisible();
  await expect.poll(() => deviceHolds(page, 'Solar kettle')).toBe(false);
  await expect.poll(() => deviceHolds(page, 'Rain map')).toBe(false);
});

test('a sign-in that ends elsewhere returns to Welcome, and the push token follows the next account', async ({
  api,
  person,
}) => {
  const ada = await person('Ada');
  const bob = await api.signUp('Bob');
  const devices = () => api.sql('SELECT user_id, token FROM device_token');
  await expect.poll(devices).toMatchObject([{ user_id: ada.id }]);
  const [{ token }] = await devices();
  await openLive(ada.page);

  await ada.delete('/auth/session');
  await signInAs(ada.page, bob);
  await expect.poll(devices).toEqual([{ user_id: bob.id, token }]);
});

test('an alert opens its idea and obeys the settings, while the list keeps everything', async ({
  api,
  person,
}) => {
  const ada = await person('Ada');
  const bob = await api.signUp('Bob');
  const { page } = ada;
  await openLive(page, '/notifications');
  await expect(shown(page, 'No notifications yet')).toBeVisible();
  const { idea } = await befriendAndShare(ada, bob);

  await button(page, 'Notification settings').click();
  await page.getByRole('switch', { name: 'Comments' }).click();
  await expect
    .poll(async () => (await ada.get('/me')).alerts)
    .toEqual({ shared: true, comment: false, rating: true });
  await expectAccessible(page);
  await photograph(page, 'alert-settings');
  await openLive(page);
  await page.evaluate(() => {
    window.alerts = new Set();
    new MutationObserver(() => {
      for (const node of document.querySelectorAll('[role=status]'))
        window.alerts.add(node.textContent);
    }).observe(document.body, { childList: true, subtree: true, characterData: true });
  });

  await bob.comment(idea, 'Too heavy');
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();
  await bob.rate(idea, 4);
  await button(notice(page, 'Bob', 'gave 4 stars', 'Solar kettle'), 'Open').click();
  await expect(shown(page, 'Too heavy')).toBeVisible();
  expect(await page.evaluate(() => [...window.alerts].join())).not.toContain('commented');

  await button(page, 'Back').click();
  await button(page, 'Notifications, 2 unread').click();
  await expect(button(page, /^Unread.*Bob.*commented: Solar kettle/)).toBeVisible();
  await bob.share(await bob.note('W'.repeat(80)), ada);
  await expect(shown(page, '3 unread')).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'notifications');
  await button(page, /^Unread.*commented: Solar kettle/).click();
  await button(page, 'Back').click();
  await expect(shown(page, '1 unread')).toBeVisible();
  await button(page, 'Mark all as read').click();
  await expect(button(page, /^Unread/)).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(button(page, 'Notifications')).toBeVisible();
});
