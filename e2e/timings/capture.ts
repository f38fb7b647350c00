import { button, expect, shown, test } from '../support';
import { field, reopen } from '../support/capturing';
import { report, watchFor } from '../support/timing';

const SAMPLES = 9;

async function timeSave(page, title) {
  await button(page, 'New idea').click();
  await field(page, 'Your idea').fill(title);
  await page.waitForTimeout(500);
  await page.evaluate(watchFor, { selector: 'h2', text: title });
  await page.evaluate(() => {
    addEventListener(
      'pointerup',
      ({ timeStamp }) => Object.assign(window, { pressedAt: timeStamp }),
      true,
    );
  });
  await button(page, 'Save').click({ delay: 80 });
  return page.evaluate(async () => (await window.shownAt) - window.pressedAt);
}

async function accountWith(count, { api, device }) {
  const user = await api.signUp('Ada');
  for (let index = 1; index <= count; index++) {
    await user.note(`Idea ${index}.`, { body: 'A few lines about it. '.repeat(15) });
  }
  const page = await device(user);
  await expect(shown(page, `Idea ${count}.`)).toBeVisible({ timeout: 300_000 });
  await page
    .context()
    .addInitScript(watchFor, { selector: '[role=region]', text: `Idea ${count}.` });
  return page;
}

test('Save, and syncing after a reconnection', async ({ person }) => {
  const { page, context } = await person('Ada');
  const [online, offline, syncing] = [[], [], []];
  for (let sample = 0; sample < SAMPLES; sample++) {
    online.push(await timeSave(page, `Online ${sample}`));
    await button(page, 'Back').click();

    await context.setOffline(true);
    offline.push(await timeSave(page, `Offline ${sample}`));
    await page.waitForTimeout(300 * sample);
    const reconnectedAt = performance.now();
    await context.setOffline(false);
    await expect.poll(() => shown(page, 'Synced').count(), { intervals: [20] }).toBe(1);
    syncing.push(performance.now() - reconnectedAt);
    await button(page, 'Back').click();
  }
  report('Save shows the idea, online', online, 'goal: 100');
  report('Save shows the idea, offline', offline, 'goal: 100');
  report('A queued note is synced after reconnecting', syncing, 'goal: 3,000');
});

test('opening the Dashboard', async ({ api, device }) => {
  const pages = [await accountWith(50, { api, device }), await accountWith(5000, { api, device })];
  const times = [[], []];
  for (let sample = 0; sample < SAMPLES; sample++) {
    for (const index of [0, 1]) {
      pages[index] = await reopen(pages[index]);
      times[index].push(await pages[index].evaluate(() => window.shownAt));
      await pages[index].waitForTimeout(2000);
    }
  }
  const few = report('Dashboard with 50 ideas', times[0], 'from navigation');
  const many = report('Dashboard with 5,000 ideas', times[1], 'from navigation');
  console.log(`Ratio: ${(many / few).toFixed(2)} (goal: 1.5)`);

  const saves = [];
  for (let sample = 0; sample < SAMPLES; sample++) {
    saves.push(await timeSave(pages[1], `One more ${sample}`));
    await button(pages[1], 'Back').click();
  }
  report('Save shows the idea, among 5,000', saves, 'goal: 100');
});
