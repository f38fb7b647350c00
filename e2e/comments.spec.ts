import { button, expect, expectAccessible, openTab, photograph, shown, test } from './support';
import { field, reopen } from './support/capturing';
import { holdWrites, refuseWrites, sharedIdea } from './support/feedback';

const COMMENTS = '**/ideas/*/comments*';
const commentWith = (page, text) => page.getByRole('article').filter({ hasText: text });
const replies = (page) => page.getByRole('group', { name: 'Replies' });
const textsOn = async (user, idea) =>
  (await user.all(`/ideas/${idea.id}/comments`)).map(({ text }) => text);

async function write(page, text, name = 'Add a comment') {
  await field(page, name).fill(text);
  await button(page, 'Send').click();
}

async function choose(page, text, item) {
  await button(commentWith(page, text), /^Options/).click();
  await button(page.getByRole('dialog'), item).click();
}

function confirm(page, action) {
  return button(page.getByRole('dialog', { name: /\?$/ }), action).click();
}

test('people discuss an idea live, and a deleted comment keeps its replies', async ({
  api,
  device,
}) => {
  const { ada, friends, idea, path } = await sharedIdea(api, 'Bob', 'ليلى حداد');
  const owner = await device(ada, { path });
  const page = await device(friends[0], { path });
  await write(page, '  Who pays for repairs?\n<b>Not me</b> ');
  await expect(commentWith(owner, 'repairs')).toContainText('<b>Not me</b>');

  await button(owner, 'Reply to Bob').click();
  await expect(field(owner, 'Your reply to Bob')).toBeFocused();
  await photograph(owner, 'replying');
  await write(owner, 'A shared pot.', 'Your reply to Bob');
  await button(replies(page), 'Reply to Ada').click();
  await write(page, 'Fair enough.', 'Your reply to Ada');
  await expect(replies(owner).getByRole('article')).toHaveText([/Author.*pot/, /Fair enough/]);
  await friends[1].comment(idea, `فكرة رائعة، أريد أن أشارك فيها. ${'W'.repeat(80)}`);
  await expect(shown(page, '4 comments').last()).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send').scrollIntoViewIfNeeded();
  await photograph(page, 'thread');

  await button(commentWith(owner, 'repairs'), /^Options/).click();
  await expect(button(owner, 'Copy text')).toBeVisible();
  await expect(button(owner, 'Delete')).toBeHidden();
  await photograph(owner, 'comment-menu');
  await button(owner, 'Close').click();
  await choose(page, 'repairs', 'Delete');
  await confirm(page, 'Delete');
  await expect(shown(owner, 'comment removed')).toBeVisible();
  await expect(replies(owner).getByRole('article')).toHaveCount(2);
  await expect(commentWith(page, 'repairs')).toBeHidden();
});

test('a comment shows at once; when it fails, its text returns to the field and outlives the app', async ({
  api,
  device,
}) => {
  const { ada, friends, idea, path } = await sharedIdea(api, 'Bob');
  let page = await device(friends[0], { path });
  await write(page, 'x'.repeat(1001));
  await expect(page.getByRole('alert')).toContainText('at most 1,000 characters');

  await refuseWrites(page, COMMENTS);
  const held = await holdWrites(page, COMMENTS);
  await write(page, 'First thought');
  await expect(commentWith(page, 'First thought')).toContainText('Sending…');
  await expect(field(page, 'Add a comment')).toHaveValue('');
  await field(page, 'Add a comment').fill('Second thought');
  held.release();
  await expect(page.getByRole('alert')).toContainText('Not sent');
  await expect(commentWith(page, 'First thought')).toBeHidden();
  await expect(field(page, 'Add a comment')).toHaveValue('First thought\nSecond thought');
  await photograph(page, 'not-sent');

  page = await reopen(page, path);
  await expect(field(page, 'Add a comment')).toHaveValue('First thought\nSecond thought');
  await page.context().setOffline(true);
  await expect(shown(page, /You're offline. What you type is kept/)).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, 'Send').click();
  await expect.poll(() => textsOn(ada, idea)).toEqual(['First thought\nSecond thought']);
});

test('the server stores a comment and the reply is lost: one comment', async ({ api, device }) => {
  const { ada, friends, idea, path } = await sharedIdea(api, 'Bob');
  const page = await device(friends[0], { path });
  const network = { losesReplies: true, loadsThread: false };
  const sentIds = [];
  await page.route(COMMENTS, async (route) => {
    const request = route.request();
    if (request.method() === 'GET') {
      return network.loadsThread ? route.continue() : route.fulfill({ status: 503 });
    }
    sentIds.push(request.postDataJSON().id);
    const response = await route.fetch();
    return network.losesReplies ? route.abort() : route.fulfill({ response });
  });

  // Sent again before the thread could tell.
  await write(page, 'Only once');
  await expect(page.getByRole('alert')).toContainText("Not sent. You're offline");
  await expect(field(page, 'Add a comment')).toHaveValue('Only once');
  network.losesReplies = false;
  await button(page, 'Send').click();
  await expect(commentWith(page, 'Only once')).toContainText('just now');
  expect(sentIds).toEqual([sentIds[0], sentIds[0]]);

  // The thread tells first, and the field empties by itself.
  network.losesReplies = true;
  await write(page, 'Also once');
  await expect(page.getByRole('alert')).toContainText('Not sent');
  network.loadsThread = true;
  await ada.comment(idea, 'Thanks');
  await expect(commentWith(page, 'Also once')).toBeVisible();
  await expect(field(page, 'Add a comment')).toHaveValue('');
  expect(await textsOn(ada, idea)).toEqual(['Only once', 'Also once', 'Thanks']);
});

test('a long thread loads in pages, and my new comment shows before its page does', async ({
  api,
  device,
}) => {
  const { ada, friends, idea, path } = await sharedIdea(api, 'Bob');
  for (let index = 1; index <= 35; index++) await ada.comment(idea, `Point ${index}.`);
  const page = await device(friends[0], { path });
  await expect(page.getByRole('article')).toHaveCount(30);
  await write(page, 'Mine');
  await expect(commentWith(page, 'Mine')).toContainText('just now');
  await button(page, 'Show more comments').click();
  await expect(page.getByRole('article')).toHaveCount(36);
  await expect(page.getByRole('article').last()).toContainText('Mine');
  await expect(button(page, 'Show more comments')).toBeHidden();
});

test("a comment can be reported, and blocking its author leaves others' replies at the top level", async ({
  api,
  device,
}) => {
  const { ada, friends, idea, path } = await sharedIdea(api, 'Bob', 'Cleo');
  const rude = await friends[1].comment(idea, 'Something rude');
  await ada.comment(idea, 'Be kind, please.', rude.id);
  const page = await device(friends[0], { path });
  await expect(replies(page)).toContainText('Be kind, please.');

  await choose(page, 'Something rude', 'Report');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await button(page, 'Send report').click();
  await expect
    .poll(() => api.sql('SELECT comment_id FROM report'))
    .toEqual([{ comment_id: rude.id }]);

  await choose(page, 'Something rude', 'Block Cleo');
  await confirm(page, 'Block');
  await expect(commentWith(page, 'Something rude')).toBeHidden();
  await expect(commentWith(page, 'Be kind, please.')).toBeVisible();
  await expect(replies(page)).toBeHidden();
});

test('My comments deletes a comment after access to its idea has ended', async ({
  api,
  device,
}) => {
  const { ada, friends, idea, shares } = await sharedIdea(api, 'Bob');
  const [bob] = friends;
  await bob.comment(idea, 'Written while I had it');
  await ada.delete(`/shares/${shares[0].id}`);
  await bob.comment(await bob.note('My own idea'), 'A note to myself');

  const page = await device(bob);
  await openTab(page, 'Profile');
  await button(page, /My comments/).click();
  await expect(shown(page, 'An idea that you can no longer see')).toBeVisible();
  await expect(shown(page, 'Tool library')).toBeHidden();
  await expectAccessible(page);
  await photograph(page, 'my-comments');

  await refuseWrites(page, '**/comments/*');
  await button(page, 'Delete comment').last().click();
  await confirm(page, 'Delete');
  await expect(page.getByRole('status')).toContainText('unavailable');
  await expect(shown(page, 'Written while I had it')).toBeVisible();
  await page.unroute('**/comments/*');

  await button(page, 'Delete comment').last().click();
  await confirm(page, 'Delete');
  await expect(shown(page, 'Written while I had it')).toBeHidden();
  await expect.poll(() => textsOn(ada, idea)).toEqual([null]);
  await button(page, /My own idea/).click();
  await expect(commentWith(page, 'A note to myself')).toBeVisible();
});
