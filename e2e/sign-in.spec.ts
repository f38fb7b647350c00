import {
  button,
  expect,
  expectAccessible,
  openTab,
  photograph,
  shown,
  signInAs,
  test,
} from './support';
import { PASSWORD, setUpProfile, signUp } from './support/steps';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function mailed(api, address, pattern) {
  const find = async () =>
    (await api.mails())
      .filter((mail) => mail.to.includes(address))
      .map((mail) => pattern.exec(mail.text)?.[0])
      .findLast(Boolean);
  await expect.poll(find).toBeTruthy();
  return find();
}

const CODE = /\b\d{6}\b/;

test('check 1: a newly registered user has a trial with 14 days left', async ({ api, device }) => {
  const taken = await api.signUp('Grace');
  const page = await device(null);
  await expect(heading(page, 'Idea Sharing')).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'welcome');
  await signUp(page, 'ada@example.com');

  await setUpProfile(page, 'A', taken.handle);
  await expect(shown(page, 'The name needs at least 2 characters.')).toBeVisible();
  await setUpProfile(page, 'Ada Lovelace', taken.handle);
  await expect(shown(page, 'That handle is taken.')).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'set-up');
  await setUpProfile(page, 'Ada Lovelace', ' @Ada_L ');

  await expect(heading(page, 'Capture your first idea')).toBeVisible();
  await expect(shown(page, 'Pro trial: 14 days left')).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'dashboard-empty');

  await page.reload();
  await openTab(page, 'Profile');
  await expect(shown(page, /^Trial/)).toBeVisible();
  await expect(shown(page, /14 days left/)).toBeVisible();
  await expect(shown(page, /@ada_l/)).toBeVisible();
});

test('a link that is opened while signed out waits through a restart and the sign-in', async ({
  api,
  device,
}) => {
  const ada = await api.signUp('Ada');
  const idea = await ada.note('A bicycle library');
  const page = await device(null, { path: `/idea/${idea.id}` });
  await expect(heading(page, 'Idea Sharing')).toBeVisible();
  await page.goto('/app/');
  await signInAs(page, ada);
  await expect(heading(page, 'A bicycle library')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
});

test('a return link that this device did not ask for signs nobody in', async ({ device }) => {
  const page = await device(null, { path: '/callback?code=made-up&state=made-up' });
  await expect(page.getByRole('status')).toContainText('expired');
  await page.context().setOffline(true);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('status')).toHaveText("You're offline");
});

test('a 401 returns to Welcome, and the next account sees nothing of the last', async ({
  api,
  person,
}) => {
  const ada = await person('Ada');
  const bob = await api.signUp('Bob');
  const { page } = ada;
  await ada.note("Ada's secret");
  await page.reload();
  await expect(button(page, /Ada's secret/)).toBeVisible();

  await ada.delete('/auth/session');
  await expect(shown(page, 'You have been signed out')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(ada.token);

  await signInAs(page, bob);
  await expect(heading(page, 'Capture your first idea')).toBeVisible();
});

test('signing out warns about unsynced work, and keeps it for the next sign-in', async ({
  person,
}) => {
  const ada = await person('Ada');
  const { page } = ada;
  await page.route('**/ideas', (route) => route.abort());
  await button(page, 'New idea').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Not sent yet');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(shown(page, '1 idea failed to sync')).toBeVisible();
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  const question = page.getByRole('dialog', { name: 'Sign out?' });
  await expect(question).toContainText('1 idea has not synced yet');
  await expectAccessible(page);
  await photograph(page, 'sign-out');
  await button(question, 'Sign out').click();
  await expect(heading(page, 'Idea Sharing')).toBeVisible();
  await expect
    .poll(() =>
      ada.get('/me').then(
        () => 200,
        ({ status }) => status,
      ),
    )
    .toBe(401);

  await page.unrouteAll();
  await signInAs(page, ada);
  await button(page, 'Retry').click();
  await expect(button(page, /Not sent yet.*Synced/)).toBeVisible();
});

test('a mistyped address is changed and confirmed, and then resets the password', async ({
  api,
  device,
  person,
}) => {
  const ada = await person('Ada');
  const { page } = ada;
  const email = 'ada@example.org';
  await button(page, 'Enter code').click();
  await button(page, 'Change address').click();
  await page.getByLabel('New email').fill(email);
  await page.getByLabel('Your password').fill('not my password');
  await button(page, 'Save and send a code').click();
  await expect(shown(page, 'That password is not right.')).toBeVisible();
  await photograph(page, 'email-change');
  await page.getByLabel('Your password').fill(ada.password);
  await button(page, 'Save and send a code').click();
  await expect(shown(page, email)).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'email');
  await page.getByLabel('Confirmation code').fill(await mailed(api, email, CODE));
  await button(page, 'Confirm').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
  await expect(shown(page, 'Confirm your email')).toBeHidden();

  const other = await device(null);
  await button(other, 'Sign in').click();
  await other.getByRole('link', { name: /forgot/i }).click();
  await other.locator('input[name=email]').fill(email);
  await other.keyboard.press('Enter');
  await other.goto(await mailed(api, email, /http\S+reset\S+/));
  await other.locator('input[name=password]').fill(PASSWORD);
  await Promise.all([other.waitForEvent('load'), other.keyboard.press('Enter')]);
  await other.goto('/app/');
  await signInAs(other, { email, password: PASSWORD });
  await expect(heading(other, 'Dashboard')).toBeVisible();

  await expect(shown(page, 'You have been signed out')).toBeVisible();
});
