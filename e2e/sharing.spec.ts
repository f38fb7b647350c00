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
import {
  befriendAndShare,
  chooseFromMenu,
  dialog,
  expectRecipients,
  giveFriends,
  notice,
  openLive,
  openShareSheet,
} from './support/sharing';

const box = (scope, name) => scope.getByRole('checkbox', { name });
const question = (scope) => scope.getByRole('textbox', { name: 'Ask a question (optional)' });

test('check 5: a shared idea arrives as a notification and in "Shared with me"', async ({
  person,
}) => {
  const ada = await person('Ada');
  const bob = await person('Bob');
  await befriend(ada, bob);
  const idea = await ada.note('Solar kettle');
  await openLive(bob.page);

  await button(ada.page, /Solar kettle/).click();
  await expect(shown(ada.page, 'Private')).toBeVisible();
  await photograph(ada.page, 'own-detail');
  const sheet = await openShareSheet(ada.page);
  await box(sheet, 'Bob').click();
  await question(sheet).fill('Would you buy one?');
  await button(sheet, 'Share with 1 friend').click();
  await expect(notice(bob.page, 'Ada', 'shared an idea', 'Solar kettle')).toBeVisible();
  await expect(shown(ada.page, 'Shared with 1')).toBeVisible();

  await expect(bob.page.getByRole('region', { name: 'Shared with me' })).toContainText(
    'Solar kettle',
  );
  await photograph(bob.page, 'alert');
  await openTab(bob.page, 'Groups');
  await button(bob.page, /Shared with me/).click();
  await expect(button(bob.page, /Solar kettle/)).toContainText('New');
  await button(bob.page, 'Back').click();
  await openTab(bob.page, 'Dashboard');
  await button(bob.page, 'Notifications, 1 unread').click();
  await button(bob.page, /^Unread.*shared an idea: Solar kettle/).click();
  await expect(bob.page).toHaveURL(new RegExp(idea.id));
  await expect(shown(bob.page, 'Would you buy one?').first()).toBeVisible();
  await expect.poll(async () => (await bob.get('/me/summary')).unreadNotifications).toBe(0);
});

test('the sheet picks by search, last time and group, and keeps the picks while offline', async ({
  api,
  device,
}) => {
  const [ada, bob, zoe, dan] = await Promise.all(
    ['Ada', 'Bob', 'Zoë', 'Dan'].map((name) => api.signUp(name)),
  );
  await befriend(ada, bob, zoe, dan);
  const group = await ada.post('/groups', { name: 'Garden' });
  await ada.share(await ada.note('Seed swap', { groupId: group.id }), dan);
  await ada.share(await ada.note('Rain map'), bob);
  const idea = await ada.note('Solar kettle');
  const page = await device(ada, { path: `/idea/${idea.id}` });
  const sheet = await openShareSheet(page);
  await expect(button(sheet, 'Share')).toBeDisabled();

  await box(sheet, 'Same people as last time').click();
  await expect(box(sheet, 'Bob')).toBeChecked();
  await expect(box(sheet, 'Dan')).not.toBeChecked();
  await button(sheet, 'Garden').click();
  await expect(box(sheet, 'Dan')).toBeChecked();
  await expectAccessible(page);
  await photograph(page, 'share');
  await box(sheet, 'Bob').click();
  await sheet.getByRole('textbox', { name: 'Search friends' }).fill('ZOË ');
  await expect(box(sheet, 'Bob')).toBeHidden();
  await box(sheet, 'Select all').click();

  await question(sheet).fill('?'.repeat(1001));
  await expect(button(sheet, 'Share with 2 friends')).toBeDisabled();
  await question(sheet).fill('Too heavy?');
  await page.context().setOffline(true);
  await button(sheet, 'Share with 2 friends').click();
  await expect(sheet.getByRole('alert')).toContainText("You're offline");
  await page.context().setOffline(false);
  await button(sheet, 'Share with 2 friends').click();
  await expect(notice(page, 'Sent to 2 friends')).toBeVisible();
  await expectRecipients(ada, idea, zoe, dan);
  expect(await ada.all(`/ideas/${idea.id}/comments`)).toMatchObject([{ text: 'Too heavy?' }]);

  await openShareSheet(page);
  await expect(button(sheet, 'Remove Dan')).toBeVisible();
  await photograph(page, 'share-recipients');
  await button(sheet, 'Remove Dan').click();
  await button(page, 'Stop sharing').click();
  await expect(box(sheet, 'Dan')).not.toBeChecked();
  await expectRecipients(ada, idea, zoe);
});

test('with 500 friends the sheet draws a screenful, and shares with all in one request', async ({
  api,
  device,
}) => {
  const ada = await api.signUp('Ada');
  await giveFriends(api, ada, 500);
  const idea = await ada.note('Solar kettle');
  const page = await device(ada, { path: `/idea/${idea.id}` });
  const sent = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/shares')) sent.push(request);
  });
  const sheet = await openShareSheet(page);
  const search = sheet.getByRole('textbox', { name: 'Search friends' });
  await expect(box(sheet, 'Friend 001')).toBeVisible();
  expect(await box(sheet, 'Friend').count()).toBeLessThan(50);

  await search.fill('499');
  await expect(box(sheet, 'Friend 499')).toBeVisible();
  await search.fill('');
  await box(sheet, 'Select all').click();
  await button(sheet, 'Share with 500 friends').click();
  await expect(shown(page, 'Shared with 500')).toBeVisible();
  expect(sent).toHaveLength(1);

  await openShareSheet(page);
  await search.fill('250');
  await button(sheet, 'Remove Friend 250').click();
  await button(page, 'Stop sharing').click();
  await search.fill('');
  await expect(button(sheet, 'Show all 499')).toBeVisible();
  await expect(box(sheet, 'Friend 250')).toBeVisible();
  await photograph(page, 'share-500');

  await page.goto('/app/friends');
  await expect(shown(page, '500 friends')).toBeVisible();
  await page.getByRole('textbox', { name: 'Search friends' }).fill('@friend_377');
  await expect(button(page, /Friend 377/)).toBeVisible();
});

test('a free owner gets the upgrade prompt, and can still remove a recipient', async ({
  api,
  device,
}) => {
  const [ada, bob, cleo] = await Promise.all(
    ['Ada', 'Bob', 'Cleo'].map((name) => api.signUp(name)),
  );
  const { idea } = await befriendAndShare(ada, bob);
  await befriend(ada, cleo);
  api.advanceDays(15);
  const page = await device(ada, { path: `/idea/${idea.id}` });
  const sheet = await openShareSheet(page);
  await expect(button(sheet, 'Remove Bob')).toBeVisible();
  await expect(sheet).toContainText('Sharing needs Pro');
  await expect(sheet.getByRole('checkbox')).toHaveCount(0);
  await expectAccessible(page);
  await photograph(page, 'share-free');

  await button(sheet, 'Remove Bob').click();
  await button(page, 'Stop sharing').click();
  await expectRecipients(ada, idea);
  await expect(sheet.getByRole('heading', { name: 'Sharing needs Pro' })).toBeVisible();
  await button(sheet, 'Upgrade').click();
  await button(page, 'Buy').click();
  await openShareSheet(page);
  await expect(box(sheet, 'Cleo')).toBeVisible();
});

test('without friends the sheet leads to the Friends tab', async ({ api, device }) => {
  const ada = await api.signUp('Ada');
  const page = await device(ada, { path: `/idea/${(await ada.note()).id}` });
  await button(await openShareSheet(page), 'Add friends').click();
  await expect(button(page, /My invite code/)).toBeVisible();
});

for (const deletesComments of [false, true]) {
  test(`leaving an idea ${deletesComments ? 'deletes' : 'keeps'} own comments, as chosen`, async ({
    api,
    device,
  }) => {
    const [ada, bob] = [await api.signUp('Ada'), await api.signUp('Bob')];
    const { idea } = await befriendAndShare(ada, bob);
    await bob.comment(idea, 'Too heavy');
    const page = await device(bob, { path: `/idea/${idea.id}` });

    await chooseFromMenu(page, 'Leave');
    const sheet = dialog(page, 'Leave this idea?');
    if (deletesComments) await box(sheet, 'Delete my comments too').click();
    await expectAccessible(page);
    await photograph(page, 'leave');
    await button(sheet, 'Leave').click();
    await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
    await expect(notice(page, 'You left', 'Solar kettle')).toBeVisible();
    await expect(shown(page, 'Solar kettle')).toHaveCount(0);
    await expectRecipients(ada, idea);
    const texts = (await ada.all(`/ideas/${idea.id}/comments`)).flatMap(({ text }) => text ?? []);
    expect(texts).toEqual(deletesComments ? [] : ['Too heavy']);
  });
}
