import { expect, shown, test } from '../support';
import { region, sharedIdea, star } from '../support/feedback';
import { report, watchFor } from '../support/timing';

const SAMPLES = 40;
const WORDS = ['Weak', 'Okay', 'Good', 'Great', 'Superb'];

/** Two pages' clocks agree once each has its own origin added. */
const shownAt = (page) =>
  page.evaluate(async () => performance.timeOrigin + (await window.shownAt));

/** Runs in the page. The chosen star's word turns bold in the render that fills the stars. */
function watchTap(word) {
  addEventListener(
    'pointerup',
    ({ timeStamp }) => Object.assign(window, { tappedAt: performance.timeOrigin + timeStamp }),
    { capture: true, once: true },
  );
  window.shownAt = new Promise((resolve) => {
    const group = document.querySelector('[role=radiogroup]');
    const observer = new MutationObserver(() => {
      if (group.querySelector('.font-bold')?.textContent !== word) return;
      observer.disconnect();
      requestAnimationFrame(() => setTimeout(() => resolve(performance.now())));
    });
    observer.observe(group, { subtree: true, attributes: true });
  });
}

test("a tap on a star, to the rater's screen and to the owner's", async ({ api, device }) => {
  const { ada, friends, path } = await sharedIdea(api, 'Bob');
  const owner = await device(ada, { path });
  const page = await device(friends[0], { path });
  await expect(region(owner, 'Ratings')).toContainText('0 of 1 rated');
  await expect(star(page, 1)).toBeEnabled();

  const [toRater, toOwner] = [[], []];
  for (let sample = 0; sample < SAMPLES; sample++) {
    const stars = 1 + (sample % 5);
    await page.waitForTimeout(500);
    await owner.evaluate(watchFor, { selector: '[aria-label=Ratings]', text: `${stars}.00` });
    await page.evaluate(watchTap, WORDS[stars - 1]);
    await star(page, stars).click({ delay: 80 });
    const tappedAt = await page.evaluate(() => window.tappedAt);
    toRater.push((await shownAt(page)) - tappedAt);
    toOwner.push((await shownAt(owner)) - tappedAt);
    await expect(shown(page, `${stars}.00 from 1 rating`)).toBeVisible();
  }
  report('A tap fills the stars', toRater, 'goal: 100');
  report("The owner's panel shows the new average", toOwner, 'goal: 1,000');
});
