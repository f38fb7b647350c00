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
import { field } from './support/capturing';
import { holdWrites, refuseWrites, region, sharedIdea, star } from './support/feedback';

const RATING = '**/ideas/*/rating';
const PROMPT = 'What would make it better?';
const myRating = async (user, idea) => (await user.get(`/ideas/${idea.id}`)).myRating;

test('check 6: 4 stars changed to 5 leave the owner one rating and an average of 5.00', async ({
  api,
  device,
}) => {
  const { ada, friends, path } = await sharedIdea(api, 'Bob', 'Cleo');
  const owner = await device(ada, { path });
  const panel = region(owner, 'Ratings');
  await expect(panel).toContainText('0 of 2 rated');
  await photograph(owner, 'panel-empty');

  const page = await device(friends[0], { path });
  await expect(shown(page, /Only .*Ada.* sees your stars/)).toBeVisible();
  await expect(field(page, PROMPT)).toBeHidden();
  await photograph(page, 'unrated');
  await star(page, 4).click();
  await expect(panel.getByText('4.00')).toBeVisible();
  await star(page, 5).click();
  await expect(panel.getByText('5.00')).toBeVisible();
  await expect(panel.getByText('1 rating', { exact: true })).toBeVisible();
  await expect(panel).toContainText('1 of 2 rated');
  await expect(panel).toContainText(/Not rated yet.*Cleo/);
  await expect(panel.getByRole('img', { name: '5 stars: 1 rating' })).toBeVisible();
  await expect(panel.getByRole('img', { name: '4 stars: 0 ratings' })).toBeVisible();

  await field(page, PROMPT).fill('Add a deposit.');
  await expectAccessible(page);
  await field(page, PROMPT).scrollIntoViewIfNeeded();
  await photograph(page, 'rated');
  await button(region(page, 'Your rating'), 'Send').click();
  await expect(shown(page, 'Your suggestion is in the comments')).toBeVisible();
  await expect(shown(owner, 'Add a deposit.')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, /Tool library/)).toContainText('You gave 5');
  await button(page, /Tool library/).click();
  await button(page, 'Withdraw my rating').click();
  await expect(star(page, 5)).not.toBeChecked();
  await expect(panel).toContainText('No ratings yet');
});

test('check 7: an idea rated 5 and 4 is in TOP ideas with 4.50, and lists sort by rating', async ({
  api,
  device,
}) => {
  const { ada, friends, idea, path } = await sharedIdea(api, 'Bob', 'Cleo');
  const [bob, cleo] = friends;
  const owner = await device(ada);
  await openTab(owner, 'Groups');
  await button(owner, /TOP ideas/).click();
  await expect(shown(owner, /at least 2 ratings that average 4 stars/)).toBeVisible();

  await bob.rate(idea, 5);
  const page = await device(cleo, { path });
  await star(page, 4).click();
  await expect(button(owner, /Tool library/)).toContainText(/#1.*4\.50 · 2 ratings/);

  for (const [title, ...stars] of [['Best', 5, 5], ['Poor', 4, 3], ['Alone', 5], ['Unrated']]) {
    const other = await ada.note(title);
    await ada.share(other, bob, cleo);
    for (const [index, given] of stars.entries()) await friends[index].rate(other, given);
  }
  // A list recycles its rows, so their order on screen is not their order in the page.
  const titles = (viewer) =>
    button(viewer, /Best|Poor|Alone|Unrated|Tool/).evaluateAll((nodes) =>
      nodes
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((node) => /(#\d)?(Best|Poor|Alone|Unrated|Tool)/.exec(node.textContent)[0]),
    );
  await expect.poll(() => titles(owner)).toEqual(['#1Best', '#2Tool']);
  await photograph(owner, 'top');

  for (const [viewer, view] of [
    [owner, 'own'],
    [page, 'shared'],
  ]) {
    await viewer.goto(`/app/list/${view}`);
    await viewer.getByRole('radio', { name: 'By rating' }).click();
    await expect.poll(() => titles(viewer)).toEqual(['Best', 'Alone', 'Tool', 'Poor', 'Unrated']);
  }
});

test('check 8: when the subscription lapses, rating and commenting pause until an upgrade', async ({
  api,
  device,
}) => {
  const { ada, friends, idea, path } = await sharedIdea(api, 'Bob');
  const [bob] = friends;
  await ada.upgrade();
  api.advanceDays(20);
  await bob.rate(idea, 3);
  await bob.comment(idea, 'Who pays for repairs?');
  await ada.comment(idea, 'Be honest, please.');
  api.advanceDays(40);

  const page = await device(bob, { path });
  await expect(shown(page, 'Paused')).toBeVisible();
  await expect(shown(page, 'Rating is paused')).toBeVisible();
  await expect(shown(page, 'Comments are paused')).toBeVisible();
  await expect(star(page, 3)).toBeChecked();
  for (const stars of [1, 2, 3, 4, 5]) await expect(star(page, stars)).toBeDisabled();
  await expect(field(page, 'Add a comment')).toBeDisabled();
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(shown(page, 'Be honest, please.')).toBeVisible();
  await expect(button(page, /^Reply|^Withdraw/)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Send').scrollIntoViewIfNeeded();
  await photograph(page, 'paused');

  const owner = await device(ada, { path });
  await expect(region(owner, 'Ratings')).toContainText(/3\.00.*1 rating.*with Pro/);
  await expect(region(owner, '2 comments')).toContainText('Be honest, please.');
  await expect(shown(owner, /Bob|repairs/)).toHaveCount(0);
  await expect(field(owner, 'Add a comment')).toBeHidden();
  await expectAccessible(owner);
  await shown(owner, 'Be honest, please.').scrollIntoViewIfNeeded();
  await photograph(owner, 'free-owner');

  await button(region(owner, 'Ratings'), 'Upgrade').click();
  await button(owner, 'Buy').click();
  await expect(region(owner, 'Ratings')).toContainText('Bob');
  await expect(shown(owner, 'Who pays for repairs?')).toBeVisible();
  await star(page, 5).click();
  await field(page, 'Add a comment').fill('Welcome back.');
  await button(region(page, '2 comments'), 'Send').click();
  await expect(region(owner, 'Ratings')).toContainText('5.00');
  await expect(shown(owner, 'Welcome back.')).toBeVisible();
});

test('quick taps show at once and end at the last one, on screen and on the server', async ({
  api,
  device,
}) => {
  const { friends, idea, path } = await sharedIdea(api, 'Bob');
  const page = await device(friends[0], { path });
  const held = await holdWrites(page, RATING);
  for (const stars of [1, 5, 3, 4, 2]) {
    await star(page, stars).click();
    await expect(star(page, stars)).toBeChecked();
  }
  expect(await myRating(friends[0], idea)).toBeNull();
  held.release();
  await expect(shown(page, '2.00 from 1 rating')).toBeVisible();
  await expect(star(page, 2)).toBeChecked();
  expect(await myRating(friends[0], idea)).toBe(2);
  expect(held.bodies).toEqual([{ stars: 1 }, { stars: 2 }]);
});

test('a refused rating rolls back and says why, and offline the stars are off', async ({
  api,
  device,
}) => {
  const { friends, idea, path } = await sharedIdea(api, 'Bob');
  await friends[0].rate(idea, 2);
  const page = await device(friends[0], { path });
  await expect(star(page, 2)).toBeChecked();

  await page.context().setOffline(true);
  await expect(region(page, 'Your rating')).toContainText("You're offline");
  await expect(star(page, 5)).toBeDisabled();
  await photograph(page, 'offline');
  await page.context().setOffline(false);

  await refuseWrites(page, RATING);
  await star(page, 4).click();
  await expect(page.getByRole('status')).toContainText("Your rating wasn't saved");
  await expect(star(page, 2)).toBeChecked();
  await page.unroute(RATING);

  const held = await holdWrites(page, RATING);
  await star(page, 5).click();
  await expect(star(page, 5)).toBeChecked();
  api.advanceDays(15);
  held.release();
  await expect(page.getByRole('status')).toContainText('Sharing of this idea is paused');
  await expect(star(page, 2)).toBeChecked();
  await expect(shown(page, 'Rating is paused')).toBeVisible();
  expect(await myRating(friends[0], idea)).toBe(2);
});

test('the stars work by keyboard, as one stop', async ({ api, device }) => {
  const { friends, idea, path } = await sharedIdea(api, 'Bob');
  const page = await device(friends[0], { path });
  await button(page, /^Group/).focus();
  await page.keyboard.press('Tab');
  await expect(star(page, 1)).toBeFocused();
  for (const key of ['Space', 'ArrowRight', 'ArrowRight', 'ArrowRight', 'ArrowLeft']) {
    await page.keyboard.press(key);
  }
  await expect(page.getByRole('radio', { name: '3 stars, Good' })).toBeChecked();
  await expect(star(page, 3)).toBeFocused();
  await expect(shown(page, '3.00 from 1 rating')).toBeVisible();
  await expect.poll(() => myRating(friends[0], idea)).toBe(3);
  await photograph(page, 'keyboard');
  await page.keyboard.press('Tab');
  await expect(field(page, PROMPT)).toBeFocused();
});

test('the panel names raters, those still to rate, and ratings older than the last edit', async ({
  api,
  device,
}) => {
  const names = [
    'Bob',
    'Cleo',
    'ليلى حداد',
    'Wolfeschlegelsteinhausenbergerdorff Jr',
    'Eve',
    'Finn',
  ];
  const { ada, friends, idea, shares, path } = await sharedIdea(
    api,
    ...names,
    'Gus',
    'Hana',
    'Ivo',
    'Jo',
  );
  const [bob, cleo] = friends;
  for (const [index, stars] of [2, 4, 5, 5, 4, 5].entries()) await friends[index].rate(idea, stars);
  const owner = await device(ada, { path });
  const panel = region(owner, 'Ratings');
  await expect(panel).toContainText(/6 of 10 rated.*4\.17/);

  await ada.patch(`/ideas/${idea.id}`, { hearted: true });
  expect(await bob.get(`/ideas/${idea.id}`)).toMatchObject({ editedSinceRating: false });
  await ada.patch(`/ideas/${idea.id}`, { body: 'Now with a deposit.' });
  await cleo.rate(idea, 5);
  await ada.delete(`/shares/${shares.find((share) => share.recipientId === friends[5].id).id}`);
  await expect(panel).toContainText(
    /Cleojust now.*Finnjust now · Before your last edit · No longer shared/,
  );
  await expect(panel.getByText(/Before your last edit/)).toHaveCount(4);
  await expectAccessible(owner);
  await button(owner, /Not rated yet/).scrollIntoViewIfNeeded();
  await photograph(owner, 'panel');

  await button(owner, /Not rated yet.*and 1 more/).click();
  await expect(owner.getByRole('dialog', { name: 'Not rated yet' })).toContainText('Jo');
  await button(owner, 'Close').click();
  await button(owner, 'See all 6 ratings').click();
  const all = owner.getByRole('dialog', { name: 'All ratings' });
  await expect(all.getByText(/Before your last edit/)).toHaveCount(5);
  await photograph(owner, 'all-ratings');

  const page = await device(bob);
  await expect(button(page, /Tool library/)).toContainText('Edited since you rated');
  await button(page, /Tool library/).click();
  await photograph(page, 'edited');
  await button(page, 'Keep 2 stars').click();
  await expect(all.getByText(/Before your last edit/)).toHaveCount(4);
  await expect(shown(page, 'Edited since you rated')).toBeHidden();
});

test('Waiting for your rating goes through the ideas, with skip', async ({ api, device }) => {
  const { ada, friends, idea } = await sharedIdea(api, 'Bob');
  const [bob] = friends;
  const [withdrawn] = await ada.share(await ada.note('Taken back'), bob);
  await ada.share(await ada.withMedia('photo', 'Rooftop garden'), bob);
  const latest = await ada.note('Night market');
  await ada.post('/shares', {
    ideaId: latest.id,
    recipientIds: [bob.id],
    question: 'Would you go?',
  });

  const page = await device(bob);
  const entry = button(page, /Waiting for your rating/);
  await expect(entry).toContainText('4 ideas');
  await photograph(page, 'dashboard');
  await entry.click();
  await expect(shown(page, '1 of 4')).toBeVisible();
  await expect(shown(page, 'Would you go?')).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'flow');
  await star(page, 4).click();
  await expect(shown(page, '4.00 from 1 rating')).toBeVisible();
  await field(page, PROMPT).fill('More food stalls.');
  await photograph(page, 'flow-rated');
  await button(page, 'Send and continue').click();

  await expect(shown(page, '2 of 4')).toBeVisible();
  await expect(shown(page, 'Rooftop garden')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await button(page, 'Skip').click();
  await expect(shown(page, 'Taken back')).toBeVisible();
  await ada.delete(`/shares/${withdrawn.id}`);
  await expect(shown(page, 'Tool library')).toBeVisible();
  await star(page, 5).click();
  await button(page, 'Finish').click();
  await expect(shown(page, 'You skipped 1 idea')).toBeVisible();
  await photograph(page, 'flow-end');

  await button(page, 'Look again').click();
  await expect(shown(page, '1 of 1')).toBeVisible();
  await star(page, 2).click();
  await button(page, 'Finish').click();
  await expect(shown(page, "You're all caught up")).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, /Night market/)).toContainText('You gave 4');
  await expect(entry).toBeHidden();
  expect(await myRating(bob, idea)).toBe(5);
  expect((await ada.all(`/ideas/${latest.id}/comments`)).at(-1).text).toBe('More food stalls.');
});

test('the flow reaches the ideas beyond its first page', async ({ api, device }) => {
  const [ada, bob] = [await api.signUp('Ada'), await api.signUp('Bob')];
  await befriend(ada, bob);
  for (let index = 22; index >= 1; index--) await ada.share(await ada.note(`Idea ${index}`), bob);
  const page = await device(bob, { path: '/rate' });
  for (let index = 1; index <= 22; index++) {
    await expect(page.getByRole('heading', { name: `Idea ${index}`, exact: true })).toBeVisible();
    await expect(shown(page, `${index} of 22`)).toBeVisible();
    await button(page, 'Skip').click();
  }
  await expect(shown(page, 'You skipped 22 ideas')).toBeVisible();
});
