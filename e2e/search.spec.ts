import { befriend, button, expect, expectAccessible, photograph, shown, test } from './support';

const results = (page) => page.getByRole('button', { name: /(Note|Photo|Voice).* · / });

test("check 10: filtering by voice and by author B lists only B's voice ideas", async ({
  api,
  device,
}) => {
  const [ada, bob] = await Promise.all([api.signUp('Ada'), api.signUp('Bob')]);
  await befriend(ada, bob);
  await ada.note('Written by Ada');
  await ada.withMedia('voice', 'Spoken by Ada');
  await bob.share(await bob.note('Written by Bob'), ada);
  await bob.share(await bob.withMedia('voice', 'Spoken by Bob'), ada);
  const page = await device(ada, { path: '/search' });
  await expect(shown(page, 'Find any idea')).toBeVisible();
  await photograph(page, 'search-idle');

  await page.getByRole('checkbox', { name: 'Voice' }).click();
  await expect(results(page)).toHaveCount(2);
  await button(page, 'Author').click();
  await page.getByRole('radio', { name: 'Bob' }).click();
  await expect(results(page)).toHaveText([/Spoken by Bob/]);
  await expectAccessible(page);
  await photograph(page, 'search');

  await page.getByLabel('Search ideas').fill('written');
  await expect(shown(page, 'No ideas match')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Note' }).click();
  await button(page, /Written by Bob/).click();
  await expect(page.getByRole('heading', { name: 'Written by Bob' })).toBeVisible();
});

test('search ignores case and accents and takes % as text, on the server and offline', async ({
  api,
  device,
}) => {
  const cases = [
    ['ИДЕЯ', 'идея'],
    ['cafe', 'Café'],
    ['咖啡', '开一家咖啡店'],
    ['%', '50% off'],
  ];
  const [ada, bob] = await Promise.all([api.signUp('Ada'), api.signUp('Bob')]);
  await befriend(ada, bob);
  for (const [, title] of cases) await ada.share(await ada.note(title), bob);
  await ada.note('Archived café', { archived: true });

  async function expectEachFound(page) {
    for (const [query, title] of cases) {
      await page.getByLabel('Search ideas').fill(query);
      await expect(results(page)).toHaveText([new RegExp(title)]);
    }
  }
  await expectEachFound(await device(bob, { path: '/search' }));

  const page = await device(ada, { path: '/search' });
  await expectEachFound(page);
  await page.context().setOffline(true);
  await expectEachFound(page);
  await expect(shown(page, /Searching shared ideas needs a connection/)).toBeVisible();
  await photograph(page, 'search-offline');
  await page.getByLabel('Search ideas').fill('cafe');
  await page.getByRole('checkbox', { name: 'Archived' }).click();
  await expect(results(page)).toHaveText([/Archived café/]);
});
