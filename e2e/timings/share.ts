import { befriend, button, expect, shown, test } from '../support';
import { giveFriends, openLive, openShareSheet } from '../support/sharing';
import { report, watchFor } from '../support/timing';

const SAMPLES = 40;
const SHEET = '[role=dialog]';

/** Two pages' clocks agree once each has its own origin added. */
async function timeUntilShown(actor, act, watcher, target) {
  await actor.waitForTimeout(500);
  await watcher.evaluate(watchFor, target);
  await actor.evaluate(() => {
    const note = ({ timeStamp }) => {
      window.actedAt = performance.timeOrigin + timeStamp;
    };
    for (const type of ['pointerup', 'beforeinput']) addEventListener(type, note, true);
  });
  await act();
  const shownAt = await watcher.evaluate(
    async () => performance.timeOrigin + (await window.shownAt),
  );
  return shownAt - (await actor.evaluate(() => window.actedAt));
}

test("from Share to the friend's Dashboard", async ({ person }) => {
  const [ada, bob] = [await person('Ada'), await person('Bob')];
  await befriend(ada, bob);
  await openLive(bob.page);
  const times = [];
  for (let sample = 0; sample < SAMPLES; sample++) {
    const { title } = await ada.note(`Idea ${sample}.`);
    await button(ada.page, new RegExp(`Idea ${sample}\\.`)).click();
    const sheet = await openShareSheet(ada.page);
    await sheet.getByRole('checkbox', { name: 'Bob' }).click();
    const send = () => button(sheet, 'Share with 1 friend').click({ delay: 80 });
    const card = { selector: '[aria-label="Shared with me"]', text: title };
    times.push(await timeUntilShown(ada.page, send, bob.page, card));
    await button(ada.page, 'Back').click();
  }
  const p95 = times.toSorted((a, b) => a - b)[Math.ceil(SAMPLES * 0.95) - 1];
  report("A share shows on the friend's Dashboard", times, `p95 ${Math.round(p95)}, goal: 1,000`);
});

test('the share sheet with 500 friends', async ({ api, device }) => {
  const ada = await api.signUp('Ada');
  await giveFriends(api, ada, 500);
  const page = await device(ada, { path: `/idea/${(await ada.note()).id}` });
  await expect((await openShareSheet(page)).getByText('Friend 001')).toBeVisible();
  const time = (act, text, selector = SHEET) => timeUntilShown(page, act, page, { selector, text });
  const tap = (target) => () => target.click({ delay: 80 });
  const search = page.getByRole('textbox', { name: 'Search friends' });
  const selectAll = page.getByRole('checkbox', { name: 'Select all' });

  const [opening, selecting, searching] = [[], [], []];
  for (let sample = 0; sample < SAMPLES / 2; sample++) {
    await button(page, 'Close').click();
    opening.push(await time(tap(button(page, 'Share')), 'Friend 001'));
    selecting.push(await time(tap(selectAll), 'Share with 500 friends'));
    await selectAll.click();
    searching.push(await time(() => search.fill(`${400 + sample}`), `Friend ${400 + sample}`));
  }
  report('The sheet opens', opening, '500 friends');
  report('Select all', selecting, '500 friends');
  report('A search shows its match', searching, '500 friends');

  await search.fill('');
  await selectAll.click();
  const sharing = await time(
    tap(button(page, 'Share with 500 friends')),
    'Sent to 500',
    '[role=status]',
  );
  await expect(shown(page, 'Shared with 500')).toBeVisible();
  report('Sharing with all 500', [sharing], 'one sample');
});
