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
  notice,
  sentence,
} from './support/sharing';
import { setUpProfile, signUp } from './support/steps';

async function sendRequest(page, text) {
  await page.getByRole('textbox', { name: /^Their/ }).fill(text);
  await button(page, 'Send request').click();
}

const friendsOf = async (user) =>
  (await user.all('/friends?view=accepted')).map((friendship) => friendship.user.displayName);

test('a request by handle arrives with a badge, and accepting it shows on both sides', async ({
  person,
}) => {
  const ada = await person('Ada', { path: '/friends' });
  const bob = await person('Bob');
  await expect(shown(ada.page, 'Ideas get better with friends')).toBeVisible();
  await expectAccessible(ada.page);
  await photograph(ada.page, 'friends-empty');

  await button(ada.page, 'Add a friend').click();
  for (const [typed, problem] of [
    ['a b', /A handle has 3 to 20/],
    ['nobody_here', /No one has that handle/],
    [ada.handle, /That is you/],
  ]) {
    await sendRequest(ada.page, typed);
    await expect(ada.page.getByRole('alert')).toHaveText(problem);
  }
  await expectAccessible(ada.page);
  await photograph(ada.page, 'add-friend');
  await sendRequest(ada.page, ` @${bob.handle.toUpperCase()} `);
  await expect(notice(ada.page, 'Request sent to', 'Bob')).toBeVisible();
  await expect(shown(ada.page, 'Waiting for an answer')).toBeVisible();

  await openTab(bob.page, 'Friends, 1 request');
  await button(bob.page, 'Accept Ada').click();
  await expect(shown(bob.page, '1 friend')).toBeVisible();
  await expect(bob.page.getByRole('tab', { name: 'Friends', exact: true })).toBeVisible();
  await expect(shown(ada.page, '1 friend')).toBeVisible();
  await expect(shown(ada.page, 'Waiting for an answer')).toBeHidden();
});

test('a decline is silent, a request can be cancelled, and a stranger can be blocked', async ({
  api,
  person,
}) => {
  const ada = await person('Ada', { path: '/friends' });
  const names = [
    'Bob',
    'Cleo',
    'ليلى عبد الرحمن',
    'Maximiliane Featherstonehaugh-Cholmondel',
    'Eve',
  ];
  const [bob, cleo, layla, max, eve] = await Promise.all(
    names.map((name, n) => api.signUp(name, { handle: `person_${n}` })),
  );
  await befriend(ada, layla, max);
  await bob.post('/friends', { handle: ada.handle });

  await button(ada.page, 'Add friend').click();
  await ada.page.getByRole('radio', { name: 'Invite code' }).click();
  await sendRequest(ada.page, (await cleo.get('/me')).inviteCode.toLowerCase());
  await expect(button(ada.page, 'Cancel the request to Cleo')).toBeVisible();
  await expectAccessible(ada.page);
  await photograph(ada.page, 'friends');

  await button(ada.page, 'Decline Bob').click();
  await expect(shown(ada.page, 'Bob')).toBeHidden();
  expect(await bob.all('/friends')).toMatchObject([{ status: 'pending' }]);
  await button(ada.page, 'Cancel the request to Cleo').click();
  await expect(shown(ada.page, 'Cleo')).toBeHidden();
  expect(await cleo.all('/friends')).toEqual([]);

  await eve.post('/friends', { handle: ada.handle });
  await button(ada.page, 'More about Eve').click();
  await button(ada.page, 'Block').click();
  await button(dialog(ada.page, sentence('Block', 'Eve')), 'Block').click();
  await expect(button(ada.page, 'Accept Eve')).toBeHidden();
  expect(await ada.all('/blocks')).toMatchObject([{ id: eve.id }]);
});

test('an invite link survives sign-up and ends at a confirmation; renewing ends the old one', async ({
  person,
  device,
}) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const ada = await person('Ada', { path: '/friends', permissions });
  const { inviteCode } = await ada.get('/me');
  const clipboard = () => ada.page.evaluate(() => navigator.clipboard.readText());
  await button(ada.page, /My invite code/).click();
  await expect(ada.page.getByRole('img', { name: /QR code/ })).toBeVisible();
  await expectAccessible(ada.page);
  await photograph(ada.page, 'invite');
  await button(ada.page, 'Copy code').click();
  await expect.poll(clipboard).toBe(inviteCode);
  await ada.page.evaluate(() => {
    navigator.share = undefined;
  });
  await button(ada.page, 'Send link').click();
  await expect(shown(ada.page, 'Link copied')).toBeVisible();
  const link = await clipboard();
  await ada.page.evaluate(() => {
    navigator.share = async ({ text }) => {
      window.sent = text;
    };
  });
  await button(ada.page, 'Send link').click();
  await expect.poll(() => ada.page.evaluate(() => window.sent)).toContain(link);

  const page = await device(null, { path: link.split('/app')[1] });
  await signUp(page, 'newcomer@example.com');
  await setUpProfile(page, 'Newcomer', 'newcomer');
  await expect(page.getByRole('heading', { name: 'Ada' })).toBeVisible();
  expect(await ada.all('/friends')).toEqual([]);
  await expectAccessible(page);
  await photograph(page, 'invitation');
  await button(page, 'Send request').click();
  await expect(button(page, 'Cancel the request to Ada')).toBeVisible();

  await button(ada.page, 'Renew').click();
  await button(ada.page, 'Get a new code').click();
  await expect(shown(ada.page, 'This is your new code')).toBeVisible();
  await button(ada.page, 'Close').click();
  await button(ada.page, 'Accept Newcomer').click();
  await expect(shown(page, '1 friend')).toBeVisible();

  await page.goto(link);
  await expect(shown(page, "This invitation doesn't work")).toBeVisible();
  const renewed = `/app/invite/${(await ada.get('/me')).inviteCode}`;
  await page.goto(renewed);
  await expect(shown(page, 'You are friends already.')).toBeVisible();
  await ada.page.goto(renewed);
  await expect(shown(ada.page, /This is your own invitation/)).toBeVisible();
});

test("a friend's page lists both directions, and says what removing them loses", async ({
  api,
  person,
}) => {
  const ada = await person('Ada', { path: '/friends' });
  const bob = await api.signUp('Bob');
  const { idea: kettle } = await befriendAndShare(ada, bob);
  await ada.share(await ada.note('Rain map'), bob);
  for (const title of ['Tool library', 'Night bus', 'Seed swap'])
    await bob.share(await bob.note(title), ada);
  const { page } = ada;

  await button(page, /Bob/).click();
  await expect(button(page, /Solar kettle.*Sent/)).toBeVisible();
  await expect(button(page, /Tool library.*Received/)).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'friend');

  await button(page, 'Remove Solar kettle').click();
  await button(page, 'Stop sharing').click();
  await expect(button(page, 'Remove Solar kettle')).toBeHidden();
  await expectRecipients(ada, kettle);
  await button(page, 'Leave Tool library').click();
  await button(page, 'Leave').click();
  await expect(button(page, 'Leave Tool library')).toBeHidden();

  await chooseFromMenu(page, 'Remove friend');
  const question = dialog(page, sentence('Remove', 'Bob'));
  await expect(question).toContainText(
    'They lose 1 idea that you shared. You lose 2 ideas that they shared.',
  );
  await photograph(page, 'remove-friend');
  await button(question, 'Remove friend').click();
  await expect(shown(page, 'Ideas get better with friends')).toBeVisible();
  expect(await friendsOf(bob)).toEqual([]);
  expect(await bob.all('/ideas?view=shared')).toEqual([]);
});

test('reporting an idea and a person, then blocking and unblocking', async ({ api, device }) => {
  const [ada, bob] = [await api.signUp('Ada'), await api.signUp('Bob')];
  const { idea, friendship } = await befriendAndShare(ada, bob);
  const page = await device(bob, { path: `/idea/${idea.id}` });

  await chooseFromMenu(page, 'Report');
  await expect(button(page, 'Send report')).toBeDisabled();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByRole('textbox', { name: 'Details (optional)' }).fill('An advert');
  await page.context().setOffline(true);
  await button(page, 'Send report').click();
  await expect(dialog(page, 'Report this idea').getByRole('alert')).toContainText("You're offline");
  await expectAccessible(page);
  await photograph(page, 'report');
  await page.context().setOffline(false);
  await button(page, 'Send report').click();
  await expect(notice(page, 'Report sent')).toBeVisible();

  await page.goto(`/app/friend/${friendship.id}`);
  await chooseFromMenu(page, 'Report');
  await page.getByRole('radio', { name: /Harassment/ }).click();
  await button(page, 'Send report').click();
  await expect(notice(page, 'Report sent')).toBeVisible();
  expect(
    await api.sql('SELECT subject_id, idea_id, reason, note FROM report ORDER BY created_at'),
  ).toEqual([
    { subject_id: ada.id, idea_id: idea.id, reason: 'spam', note: 'An advert' },
    { subject_id: ada.id, idea_id: null, reason: 'harassment', note: null },
  ]);

  await chooseFromMenu(page, 'Block');
  await button(dialog(page, sentence('Block', 'Ada')), 'Block').click();
  await expect(notice(page, 'Ada', 'is blocked')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await expect(shown(page, 'Solar kettle')).toHaveCount(0);

  await openTab(page, 'Profile');
  await button(page, 'Blocked people').click();
  await expect(button(page, 'Unblock Ada')).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'blocked');
  await button(page, 'Unblock Ada').click();
  await expect(shown(page, 'No one is blocked')).toBeVisible();
  expect(await friendsOf(bob)).toEqual([]);
});
