import { readFileSync } from 'node:fs';
import {
  befriend,
  button,
  expect,
  expectAccessible,
  openTab,
  photograph,
  shown,
  signInAs,
  test,
} from './support';
import { field, save, startIdea } from './support/capturing';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const inDays = (days) =>
  new Date(Date.now() + days * 86_400_000).toLocaleDateString('en-GB', { dateStyle: 'long' });

/** Every key and value that the browser holds for the app. */
function browserStorage(page) {
  return page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const held = [...Object.entries(localStorage), ...Object.entries(sessionStorage)];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        const opened = database.transaction(store).objectStore(store);
        const [keys, values] = await Promise.all([
          done(opened.getAllKeys()),
          done(opened.getAll()),
        ]);
        held.push(...keys.map((key, at) => [key, values[at]]));
      }
      database.close();
    }
    return JSON.stringify([held, await caches.keys(), document.cookie]);
  });
}

async function tracesOn(page, traces) {
  const storage = await browserStorage(page);
  return traces.filter((trace) => storage.includes(trace));
}

async function openDeletion(page) {
  await openTab(page, 'Profile');
  await button(page, 'Delete my account and data').click();
  await expect(heading(page, 'What will be erased')).toBeVisible();
}

async function confirmDeletion(page) {
  await button(page, 'Delete my account').click();
  await button(page.getByRole('dialog'), 'Delete account').click();
}

/** An idea that the server never gets. This refusal uses up none of its attempts. */
async function captureUnsynced(page, title) {
  await page.route('**/ideas', (route) =>
    route.fulfill({ status: 429, json: { code: 'TOO_FAST', message: 'Wait.' } }),
  );
  await startIdea(page);
  await field(page, 'Title').fill(title);
  await save(page);
  await button(page, 'Back').click();
}

async function download(page) {
  const started = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  const zip = readFileSync(await (await started).path(), 'latin1');
  await expect(shown(page, 'Your download is complete')).toBeVisible();
  return zip;
}

test('check 12: deleting signs out and wipes the device, and signing in shows the notice', async ({
  api,
  device,
}) => {
  const [ada, ben] = [await api.signUp('Ada Lovelace'), await api.signUp('Ben')];
  await befriend(ada, ben);
  await ada.upgrade();
  await ada.note('Synced note');
  const photo = await ada.withMedia('photo', 'Synced photo');
  const his = await ben.note('Shared by Ben');
  await ben.share(his, ada);
  await ada.rate(his, 5);
  await ada.comment(his);
  const page = await device(ada);
  await expect(shown(page, 'Synced photo')).toBeVisible();
  await captureUnsynced(page, 'Unsynced note');
  const traces = [
    ada.id,
    ada.email,
    ada.token,
    photo.mediaKey,
    'Synced note',
    'Unsynced note',
    'Shared by Ben',
  ];
  await expect.poll(() => tracesOn(page, traces)).toEqual(traces);

  await openDeletion(page);
  for (const text of [
    '2 ideas',
    '1 photo or recording',
    '1 comment you wrote',
    '1 rating you gave',
    '1 friendship',
    '1 idea on this device has not synced',
    `On ${inDays(14)}`,
    /keeps billing you until you cancel there/,
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expectAccessible(page);
  await photograph(page, 'delete');
  await page.evaluate(() => {
    window.open = (url) => {
      window.opened = url;
    };
  });
  await button(page, 'Open store').click();
  expect(await page.evaluate(() => window.opened)).toContain('/account/subscriptions');
  await button(page, 'Delete my account').click();
  await photograph(page, 'delete-confirm');
  await button(page.getByRole('dialog'), 'Cancel').click();
  expect((await ada.get('/me')).erasesAt).toBeNull();
  await confirmDeletion(page);

  await expect(shown(page, 'Your account is being deleted')).toBeVisible();
  await expect.poll(() => tracesOn(page, traces)).toEqual([]);
  await signInAs(page, ada);
  await expect(heading(page, 'Deletion pending')).toBeVisible();
  await expect(shown(page, inDays(14))).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'pending');
  expect(await download(page)).toContain(`media/${photo.id}.jpg`);

  await button(page, 'Keep my account').click();
  await expect(shown(page, 'Synced note')).toBeVisible();
  expect((await ben.get(`/ideas/${his.id}`)).ratingCount).toBe(1);
});

test('erasing at once leaves nothing on the server or in the browser', async ({ api, device }) => {
  const ada = await api.signUp('Ada');
  await ada.withMedia('voice');
  await ada.delete('/me');
  const page = await device(await api.signIn(ada));
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await signInAs(page, ada);

  await button(page, 'Erase now').click();
  await button(page.getByRole('dialog'), 'Erase for good').click();

  await expect(button(page, 'Create account')).toBeVisible();
  await expect.poll(() => tracesOn(page, [ada.id, ada.email])).toEqual([]);
  await expect.poll(() => api.sql('SELECT FROM profile')).toEqual([]);
  expect(api.mediaFiles().filter((file) => file.includes(ada.id))).toEqual([]);
});

test('the web page deletes without scripts, and another device keeps only its unsynced work', async ({
  api,
  device,
}) => {
  const ada = await api.signUp('Ada');
  await ada.note('Synced note');
  const phone = await device(ada);
  await expect(shown(phone, 'Synced note')).toBeVisible();
  await captureUnsynced(phone, 'Unsynced note');

  const web = await device(null, { javaScriptEnabled: false });
  await web.goto('/delete-account');
  await web.getByLabel('Email').fill(ada.email);
  await web.getByLabel('Password').fill(ada.password);
  await web.getByRole('checkbox').check();
  await button(web, 'Delete my account and data').click();
  await expect(heading(web, 'Deletion pending')).toBeVisible();
  await photograph(web, 'web-done');

  await expect(shown(phone, 'Your account is being deleted')).toBeVisible();
  await expect
    .poll(() => tracesOn(phone, ['Synced note', 'Unsynced note', ada.email]))
    .toEqual(['Unsynced note']);
  await phone.unrouteAll();
  await signInAs(phone, ada);
  await button(phone, 'Keep my account').click();
  const again = await api.signIn(ada);
  await expect.poll(() => again.all('/ideas')).toHaveLength(2);
});

test('without a connection nothing is deleted or wiped', async ({ person }) => {
  const ada = await person('Ada');
  await openDeletion(ada.page);
  await photograph(ada.page, 'delete-empty');
  await ada.context.setOffline(true);
  await confirmDeletion(ada.page);
  await expect(ada.page.getByRole('status').filter({ hasText: "You're offline" })).toBeVisible();
  expect(await tracesOn(ada.page, [ada.token])).toEqual([ada.token]);
  expect((await ada.get('/me')).erasesAt).toBeNull();
});

test('a download from Profile can fail, be cancelled, and be tried again', async ({ person }) => {
  const { page } = await person('Ada', { path: '/profile' });
  await button(page, 'Download my data').click();
  await expect(heading(page, 'Your data')).toBeVisible();
  await page.route('**/me/export', (route) => route.abort(), { times: 1 });
  await button(page, 'Download my data').click();
  await expect(shown(page, "The download didn't finish")).toBeVisible();
  await photograph(page, 'export-failed');

  await page.route('**/me/export', () => {}, { times: 1 });
  await button(page, 'Download my data').click();
  await expect(page.getByRole('progressbar', { name: 'Downloading your data' })).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'export-running');
  await button(page, 'Cancel').click();

  expect(await download(page)).toContain('index.html');
});

test('the public pages are accessible', async ({ device }) => {
  const page = await device(null);
  for (const path of ['delete-account', 'privacy']) {
    await page.goto(`/${path}`);
    await expectAccessible(page);
    await photograph(page, `web-${path}`);
  }
});
