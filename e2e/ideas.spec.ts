import {
  befriend,
  button,
  expect,
  expectAccessible,
  openTab,
  photograph,
  shown,
  test,
} from './support';

const region = (page, name) => page.getByRole('region', { name, exact: true });

async function chooseInMenu(page, name) {
  await button(page, 'More').click();
  await button(page.getByRole('dialog'), name).click();
}

async function withFriends(api, ...names) {
  const [owner, ...friends] = await Promise.all(names.map((name) => api.signUp(name)));
  await befriend(owner, ...friends);
  return [owner, ...friends];
}

const storedValues = (page) =>
  page
    .context()
    .storageState({ indexedDB: true })
    .then((state) => JSON.stringify(state));

test('check 9: an archived idea leaves the Dashboard and TOP ideas, and appears under Archived', async ({
  api,
  device,
}) => {
  const [ada, bob, cy] = await withFriends(api, 'Ada', 'Bob', 'Cy');
  const idea = await ada.note('Tool library', { body: 'Borrow a drill like a book.' });
  await ada.share(idea, bob, cy);
  await bob.put(`/ideas/${idea.id}/rating`, { stars: 5 });
  await cy.put(`/ideas/${idea.id}/rating`, { stars: 4 });
  const page = await device(ada);
  const card = button(page, /Tool library/);

  await card.click();
  await button(page, 'Heart').click();
  await expect(button(page, 'Remove heart')).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'detail-own');
  await button(page, 'Back').click();
  await expect(region(page, 'Hearted')).toContainText('Tool library');

  await openTab(page, 'Groups');
  await button(page, /^TOP ideas/).click();
  await expect(card).toContainText(/#1.*4\.50 · 2 ratings/);
  await expectAccessible(page);
  await photograph(page, 'top');
  await card.click();
  await chooseInMenu(page, 'Archive');
  await expect(shown(page, 'No TOP ideas yet')).toBeVisible();
  await photograph(page, 'top-empty');

  await button(page, 'Back').click();
  await button(page, 'Archived 1 idea').click();
  await expect(card).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Dashboard');
  await expect(shown(page, 'Capture your first idea')).toBeVisible();
  await expect(card).toHaveCount(0);
});

test('archiving can be undone, and deleting asks first', async ({ api, device }) => {
  const ada = await api.signUp('Ada');
  await ada.note('Night market');
  const page = await device(ada);
  const card = button(page, /Night market/);

  await card.click();
  await chooseInMenu(page, 'Archive');
  await expect(shown(page, 'Capture your first idea')).toBeVisible();
  await button(page, 'Undo').click();
  await card.click();

  await chooseInMenu(page, 'Delete');
  await button(page, 'Cancel').click();
  await chooseInMenu(page, 'Delete');
  await button(page.getByRole('dialog', { name: 'Delete this idea?' }), 'Delete').click();
  await expect(page.getByRole('status')).toHaveText('Idea deleted');
  await expect(shown(page, 'Capture your first idea')).toBeVisible();
  await expect.poll(async () => (await ada.get('/ideas?view=own')).items).toEqual([]);
});

test('the Dashboard shows the 10 latest of any wording, and See all reaches every idea', async ({
  api,
  device,
}) => {
  const [ada, bob] = await withFriends(api, 'Ada', 'Bob');
  for (let number = 1; number <= 25; number += 1)
    await bob.note(`Shared ${number}.`).then((idea) => bob.share(idea, ada));
  for (let number = 1; number <= 12; number += 1) await ada.note(`Own ${number}.`);
  await ada.note('W'.repeat(80), { body: 'x'.repeat(300), hearted: true });
  await ada.note('مكتبة أدوات للحي', { body: 'استعر مثقابًا كما تستعير كتابًا.' });
  await ada.note('Repair café on Sundays', {
    body: 'Neighbours bring what broke, and someone who knows how shows them the fix.',
  });
  await (await api.signUp('Cy')).post('/friends', { handle: ada.handle });
  const page = await device(ada);

  await expect(region(page, 'Recent ideas').getByRole('button', { name: /Private/ })).toHaveCount(
    10,
  );
  await expect(page.getByRole('tab', { name: 'Friends, 1 request' })).toBeVisible();
  await expect(button(page, 'Notifications, 25 unread')).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'dashboard');

  for (const [list, oldest] of [
    ['My ideas', /Own 1\./],
    ['Shared with me', /Shared 1\./],
  ]) {
    await button(page, `See all: ${list}`).click();
    await expect(page.getByRole('radio', { name: 'Newest' })).toBeChecked();
    await photograph(page, `list ${list}`);
    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 600);
      expect(await button(page, oldest).count()).toBe(1);
    }).toPass({ intervals: [100] });
    await button(page, 'Back').click();
  }
});

test('three days before the trial ends, the owner is told how many ideas will pause', async ({
  api,
  device,
}) => {
  const [ada, bob] = await withFriends(api, 'Ada', 'Bob');
  await ada.share(await ada.note('Seed swap'), bob);
  await api.advanceDays(11);
  const page = await device(ada);
  await expect(shown(page, 'Then 1 shared idea will pause. Nothing is deleted.')).toBeVisible();
  await expect(button(page, /Seed swap/)).toContainText('Shared with 1');
  await photograph(page, 'dashboard-warning');

  await api.advanceDays(4);
  await page.reload();
  await expect(shown(page, 'Free plan')).toBeVisible();
  await expect(button(page, /Seed swap/)).toContainText('Paused');
});

test('an opened idea can be read offline, and leaves the device once its access has ended', async ({
  api,
  device,
}) => {
  const [ada, bob] = await withFriends(api, 'Ada', 'Bob');
  const idea = await bob.note('Rooftop bees', { body: 'Two hives per school.' });
  const [share] = await bob.share(idea, ada);
  const page = await device(ada);
  const card = button(region(page, 'Shared with me'), /Rooftop bees/);

  await expect(card).toContainText('New');
  await card.click();
  await expect(shown(page, 'Two hives per school.')).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'detail-shared');
  await button(page, 'Back').click();
  await expect(card).not.toContainText('New');

  // A phone has the app itself on board, so only the API is cut off.
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(shown(page, "You're offline")).toBeVisible();
  await card.click();
  await expect(shown(page, 'Two hives per school.')).toBeVisible();
  await button(page, 'Back').click();
  expect(await storedValues(page)).toContain('Two hives');

  await bob.delete(`/shares/${share.id}`);
  await page.unrouteAll();
  await expect(card).toBeHidden();
  await expect.poll(() => storedValues(page)).not.toContain('Two hives');
  await page.goto(`/app/idea/${idea.id}`);
  await expect(shown(page, 'This idea is no longer available')).toBeVisible();
});
