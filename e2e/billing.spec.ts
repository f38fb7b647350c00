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

const planOn = (page) => page.getByRole('region', { name: 'Your plan' });

test('Profile counts the trial down to the free plan', async ({ api, person }) => {
  const { page } = await person('Ada Lovelace', { path: '/profile' });
  await expect(planOn(page)).toContainText(/Trial.*14 days left/);
  await expectAccessible(page);
  await photograph(page, 'profile');

  api.advanceDays(13.5);
  await page.reload();
  await expect(planOn(page)).toContainText('1 day left');
  api.advanceDays(1);
  await page.reload();
  await expect(planOn(page)).toContainText('Free');
  await button(page, 'Restore purchases').click();
  await expect(page.getByRole('status')).toContainText('No subscription to restore');
});

test('name and handle are edited in Profile', async ({ api, person }) => {
  const bob = await api.signUp('Bob');
  const ada = await person('Ada', { path: '/profile' });
  const name = 'عبد الرحمن بن محمد بن خلدون الحضرمي';
  await button(ada.page, 'Edit name and handle').click();
  const sheet = ada.page.getByRole('dialog', { name: 'Name and handle' });
  await sheet.getByRole('textbox', { name: 'Display name' }).fill(name);
  await sheet.getByRole('textbox', { name: 'Handle' }).fill(bob.handle);
  await button(sheet, 'Save').click();
  await expect(sheet).toContainText('That handle is taken.');
  await expectAccessible(ada.page);
  await photograph(ada.page, 'profile-edit');
  await sheet.getByRole('textbox', { name: 'Handle' }).fill(' @Twenty_Characters_xx ');
  await button(sheet, 'Save').click();
  await expect(sheet).toBeHidden();
  await expect(shown(ada.page, '@twenty_characters_xx')).toBeVisible();
  expect(await ada.get('/me')).toMatchObject({ displayName: name });
  await photograph(ada.page, 'profile-long');
});

test("Profile's rows lead to their screens and pages, and sign out", async ({ api, person }) => {
  const { page, context } = await person('Ada', { path: '/profile' });
  for (const [row, route] of [
    [/^Email/, 'email'],
    ['Notification settings', 'notifications'],
    ['Blocked people', 'blocked'],
    ['My comments', 'comments'],
    ['Download my data', 'export'],
    ['Delete my account and data', 'delete-account'],
  ]) {
    await button(page, row).click();
    await expect(page).toHaveURL(`/app/settings/${route}`);
    await expect(page.getByRole('heading', { level: 1 })).not.toHaveText(/Profile|not found/i);
    await page.getByRole('button', { name: /^(Back|Close)$/ }).click();
  }
  for (const [row, path] of [
    ['Terms of use', '/terms'],
    ['Privacy policy', '/privacy'],
  ]) {
    const [opened] = await Promise.all([context.waitForEvent('page'), button(page, row).click()]);
    await expect(opened).toHaveURL(api.url + path);
    await opened.close();
  }
  await expect(button(page, /^Contact us/)).toContainText('postmaster@');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Create account')).toBeVisible();
});

test('buying Pro resumes paused shares, and changes nothing offline', async ({ api, device }) => {
  const [ada, bob] = [await api.signUp('Ada'), await api.signUp('Bob')];
  await befriend(ada, bob);
  const idea = await ada.note();
  await ada.share(idea, bob);
  api.advanceDays(15);
  const page = await device(ada);
  await openTab(page, 'Profile');
  await button(page, 'Upgrade').click();
  await expect(shown(page, '€2.99 a month')).toBeVisible();
  await expect(shown(page, 'Pro resumes 1 paused idea at once.')).toBeVisible();
  await expect(button(page, 'Terms')).toBeVisible();
  await expect(button(page, 'Privacy')).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'upgrade');

  await button(page, 'Restore').click();
  await expect(shown(page, 'No subscription to restore')).toBeVisible();
  await photograph(page, 'upgrade-nothing');
  await page.context().setOffline(true);
  await button(page, 'Buy').click();
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(bob.rate(idea, 5)).rejects.toMatchObject({ code: 'SHARE_PAUSED' });

  await page.context().setOffline(false);
  await button(page, 'Buy').click();
  await expect(planOn(page)).toContainText(/Pro.*Active until/);
  await expect(page.getByRole('status')).toContainText('Pro is active');
  await expect(button(page, 'Upgrade')).toBeHidden();
  await bob.rate(idea, 5);
  await photograph(page, 'profile-pro');

  await page.goto('/app/upgrade');
  await expect(shown(page, 'You have Pro. Thank you.')).toBeVisible();
  await expect(button(page, 'Buy')).toBeHidden();
});

test('against a production server, the web says to subscribe in the phone app', async ({
  api,
  device,
}) => {
  const ada = await api.signUp('Ada');
  api.service('common/config/settings', 'Settings').production = true;
  const page = await device(ada, { path: '/upgrade' });
  await expect(shown(page, 'Subscribe in the phone app')).toBeVisible();
  await expect(button(page, 'Buy')).toBeHidden();
  await expectAccessible(page);
  await photograph(page, 'upgrade-production');
});

test('a screen that cannot be drawn offers to try again', async ({ person }) => {
  const { page } = await person('Ada');
  await page.route('**/info', (route) =>
    route.fulfill({ json: { contactEmail: { not: 'text' } } }),
  );
  await page.goto('/app/profile');
  await expect(shown(page, 'Something went wrong')).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'crashed');
  await page.unroute('**/info');
  await button(page, 'Try again').click();
  await expect(shown(page, 'Capture your first idea')).toBeVisible();
});
