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

test('check 2: a free user with 3 groups gets the Upgrade screen, and no new group', async ({
  api,
  device,
}) => {
  const ada = await api.signUp('Ada');
  for (const name of ['Home', 'Work', 'Someday']) await ada.post('/groups', { name });
  await api.advanceDays(15);
  const page = await device(ada, { path: '/groups' });
  await expect(button(page, /^Someday/)).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'groups');

  await button(page, 'New group').click();
  await expect(page).toHaveURL(/\/upgrade$/);
  await expect(button(page, /^Buy/)).toBeVisible();
  expect((await ada.get('/groups')).items).toHaveLength(3);
});

test('a group is created, filled with own and shared ideas, sorted, renamed and deleted', async ({
  api,
  device,
}) => {
  const [ada, bob] = await Promise.all([api.signUp('Ada'), api.signUp('Bob')]);
  await befriend(ada, bob);
  await ada.post('/groups', { name: 'Work' });
  const rated = await bob.note('Older and rated');
  await bob.share(rated, ada);
  await ada.put(`/ideas/${rated.id}/rating`, { stars: 3 });
  await ada.note('Newer and unrated');
  const page = await device(ada, { path: '/groups' });
  const name = page.getByRole('textbox', { name: 'Group name' });

  await button(page, 'New group').click();
  await name.fill(' work ');
  await name.press('Enter');
  await expect(shown(page, 'You have a group with that name already.')).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'group-new');
  await name.fill('Garden');
  await button(page, 'Create group').click();

  await openTab(page, 'Dashboard');
  for (const title of [/Older and rated/, /Newer and unrated/]) {
    await button(page, title).click();
    await button(page, 'Group None').click();
    await photograph(page, 'group-picker');
    await page.getByRole('radio', { name: 'Garden' }).click();
    await expect(button(page, 'Group Garden')).toBeVisible();
    await button(page, 'Back').click();
  }

  await openTab(page, 'Groups');
  await button(page, 'Garden 2 ideas').click();
  const heightOf = async (title) => (await button(page, title).boundingBox()).y;
  const ratedIsFirst = async () => (await heightOf(/Older and/)) < (await heightOf(/Newer and/));
  await expect.poll(ratedIsFirst).toBe(false);
  await page.getByRole('radio', { name: 'By rating' }).click();
  await expect.poll(ratedIsFirst).toBe(true);
  await expectAccessible(page);
  await photograph(page, 'group');

  await button(page, 'More').click();
  await button(page, 'Rename').click();
  await name.fill('Allotment');
  await name.press('Enter');
  await expect(page.getByRole('heading', { name: 'Allotment' })).toBeVisible();

  await button(page, 'More').click();
  await button(page, 'Delete group').click();
  await button(page.getByRole('dialog', { name: /^Delete/ }), 'Delete group').click();
  await expect(button(page, /^Work/)).toBeVisible();
  await expect(button(page, /^Allotment/)).toBeHidden();
  await openTab(page, 'Dashboard');
  await button(page, /Newer and unrated/).click();
  await expect(button(page, 'Group None')).toBeVisible();
});
