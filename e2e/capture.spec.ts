import { button, expect, expectAccessible, photograph, shown, test } from './support';
import {
  expectPlayback,
  field,
  pickPhoto,
  recordedFor,
  reopen,
  save,
  shownPhoto,
  startIdea,
} from './support/capturing';

const permissions = ['camera', 'microphone'];
const ownIdeas = async (user) => (await user.get('/ideas?view=own')).items;
const back = (page) => button(page, 'Back').click();

test('check 3: a note, a photo and a recording show, after a restart and on a second device', async ({
  person,
  device,
}) => {
  const ada = await person('Ada', { permissions });
  const { page } = ada;
  await button(page, 'New idea').click();
  await expect(field(page, 'Your idea')).toBeFocused();
  await photograph(page, 'new-empty');
  await page.keyboard.type('A kite that charges a phone\nFold it into a pocket.');
  await expect(field(page, 'Title')).toHaveValue('A kite that charges a phone');
  await expectAccessible(page);
  await save(page);
  await back(page);

  await startIdea(page, 'Photo');
  await expect(field(page, 'Title')).toHaveValue(/^Photo, \d+ \w+/);
  await photograph(page, 'photo-empty');
  await button(page, 'Camera').click();
  await expectAccessible(page);
  await photograph(page, 'camera');
  await button(page, 'Take the photo').click();
  await field(page, 'Title').fill('Whiteboard');
  await save(page);
  await back(page);

  await startIdea(page, 'Voice');
  await photograph(page, 'voice-empty');
  await button(page, 'Record').click();
  await recordedFor(page, 3);
  await photograph(page, 'voice-recording');
  await recordedFor(page, 10);
  await button(page, 'Stop').click();
  await field(page, 'Title').fill('Jingle');
  await expectPlayback(page);
  await expectAccessible(page);
  await photograph(page, 'voice-take');
  await save(page);
  await expect(shown(page, 'Synced')).toBeVisible();
  const [recording] = await ownIdeas(ada);
  expect(recording.mediaDurationSec).toBeGreaterThanOrEqual(9);

  for (const screen of [await reopen(page), await device(ada)]) {
    await expect(shown(screen, 'Synced')).toHaveCount(3);
    await expect(button(screen, /Whiteboard/).locator('img')).toHaveJSProperty('complete', true);
    await button(screen, /A kite/).click();
    await expect(shown(screen, /Fold it into a pocket/)).toBeVisible();
    await back(screen);

    await button(screen, /Whiteboard/).click();
    expect((await shownPhoto(screen)).size[0]).toBeGreaterThan(300);
    await button(screen, 'View the photo full screen').click();
    await expect(screen.getByRole('dialog').getByRole('img', { name: 'Whiteboard' })).toBeVisible();
    await expectAccessible(screen);
    await photograph(screen, 'viewer');
    await button(screen, 'Close the photo').click();
    await back(screen);

    await button(screen, /Jingle/).click();
    await expectPlayback(screen);
    await button(screen, 'Pause').click();
    await screen.getByRole('slider').fill('7');
    await expect(screen.locator('video')).toHaveJSProperty('currentTime', 7);
    await expectAccessible(screen);
    await photograph(screen, 'voice-detail');
  }
});

test('check 4: a note made offline is local, and synced after reconnecting', async ({ person }) => {
  const ada = await person('Ada');
  await expect(shown(ada.page, 'Capture your first idea')).toBeVisible();
  await ada.context.setOffline(true);
  await startIdea(ada.page);
  await field(ada.page, 'Your idea').fill('Written in a tunnel');
  await save(ada.page);
  await expect(shown(ada.page, 'Local')).toBeVisible();
  expect(await ownIdeas(ada)).toEqual([]);

  await ada.context.setOffline(false);
  await expect(shown(ada.page, 'Synced')).toBeVisible();
  expect(await ownIdeas(ada)).toMatchObject([{ body: 'Written in a tunnel' }]);
});

test('check 11: without the microphone, Voice shows the notice and cannot record', async ({
  person,
}) => {
  const { page, context } = await person('Ada', { permissions: ['geolocation'] });
  await startIdea(page, 'Voice');
  await expect(shown(page, 'Microphone access is off')).toBeVisible();
  await expect(button(page, 'Record')).toBeDisabled();
  await expectAccessible(page);
  await photograph(page, 'voice-denied');

  await page.getByRole('radio', { name: 'Photo' }).click();
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await expect(button(page, 'Camera')).toBeDisabled();
  await expect(button(page, 'Gallery')).toBeEnabled();

  await page.getByRole('radio', { name: 'Voice' }).click();
  await button(page, 'Open settings').click();
  await context.grantPermissions(['microphone']);
  await button(page, 'I have allowed it').click();
  await expect(button(page, 'Record')).toBeEnabled();
});

test('an idea outlives a restart without the server, and syncs though the browser says offline', async ({
  person,
}) => {
  const ada = await person('Ada');
  const isApi = (url) => !url.pathname.startsWith('/app');
  await ada.context.route(isApi, (route) => route.abort());
  await ada.context.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
  });
  await startIdea(ada.page, 'Photo');
  await pickPhoto(ada.page, 'transparent.png');
  await save(ada.page);

  const page = await reopen(ada.page);
  await expect(shown(page, '1 idea waiting to sync')).toBeVisible();
  await ada.context.unroute(isApi);
  await expect(shown(page, 'Synced')).toBeVisible();
  expect(await ownIdeas(ada)).toMatchObject([{ mediaKey: expect.any(String) }]);
});

test('an upload that fails three times shows Failed, and Retry completes it', async ({
  person,
}) => {
  const ada = await person('Ada');
  let attempts = 0;
  await ada.context.route('**/ideas/*/media*', (route) =>
    ++attempts > 3
      ? route.continue()
      : route.fulfill({ status: 500, json: { code: 'INTERNAL', message: 'It broke.' } }),
  );
  await startIdea(ada.page, 'Photo');
  await pickPhoto(ada.page, 'transparent.png');
  await save(ada.page);
  await expect(shown(ada.page, 'Failed')).toBeVisible();
  expect(attempts).toBe(3);

  await button(ada.page, 'Retry').click();
  await expect(shown(ada.page, 'Synced')).toBeVisible();
  expect(await ownIdeas(ada)).toMatchObject([{ mediaKey: expect.any(String) }]);
});

test('a Save that storage refuses says so and keeps the text', async ({ person }) => {
  const { page } = await person('Ada');
  await startIdea(page);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => Object.assign(IDBObjectStore.prototype, { put });
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await field(page, 'Your idea').fill('Too good to lose');
  await button(page, 'Save').click();
  await expect(shown(page, 'Your idea was not saved')).toBeVisible();
  await expect(field(page, 'Your idea')).toHaveValue('Too good to lose');
  await photograph(page, 'save-failed');
  await button(page, 'Close').click();
  await button(page.getByRole('dialog', { name: 'Close without saving?' }), 'Cancel').click();

  await page.evaluate(() => window.freeSpace());
  await save(page);
  await expect(shown(page, 'Synced')).toBeVisible();
});

test('the form names what is wrong, and an edit reaches the server and another tab', async ({
  api,
  device,
}) => {
  const ada = await api.signUp('Ada');
  const group = await ada.post('/groups', { name: 'Garden' });
  const { id } = await ada.note('Old title', { body: 'Old text' });
  const page = await device(ada, { path: '/idea/new' });
  await button(page, 'Save').click();
  await expect(shown(page, 'Write your idea first.')).toBeVisible();
  await page.getByRole('radio', { name: 'Photo' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Take or pick a photo first.')).toBeVisible();

  const tab = await page.context().newPage();
  await tab.goto(`/app/idea/${id}`);
  await expect(shown(tab, 'Old text')).toBeVisible();
  await page.goto(`/app/idea/${id}/edit`);
  await field(page, 'Your idea').fill('فكرة '.repeat(1001));
  await field(page, 'Title').fill('W'.repeat(81));
  await button(page, 'Save').click();
  await expect(shown(page, 'The note can have at most 5,000 characters.')).toBeVisible();
  await expect(shown(page, 'The title can have at most 80 characters.')).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'edit-errors');

  await field(page, 'Your idea').fill('<b>New</b> text');
  await field(page, 'Title').fill('New title');
  await button(page, /Group/).click();
  await page.getByRole('radio', { name: 'Garden' }).click();
  await button(page, 'Save').click();
  await expect(shown(tab, '<b>New</b> text')).toBeVisible();
  await expect
    .poll(() => ownIdeas(ada))
    .toMatchObject([{ title: 'New title', groupId: group.id, revision: 2 }]);
});

test('a draft with its photo outlives closing the app, until it is saved or discarded', async ({
  person,
}) => {
  const ada = await person('Ada');
  await startIdea(ada.page, 'Photo');
  await field(ada.page, 'Caption').fill('Half a thought');
  await pickPhoto(ada.page, 'transparent.png');
  await shownPhoto(ada.page);

  const page = await reopen(ada.page, '/idea/new');
  await expect(field(page, 'Caption')).toHaveValue('Half a thought');
  expect((await shownPhoto(page)).size).toEqual([800, 600]);
  await photograph(page, 'draft');
  await save(page);
  await back(page);

  await button(page, 'New idea').click();
  await expect(field(page, 'Your idea')).toHaveValue('');
  await field(page, 'Your idea').fill('Second thought');
  await button(page, 'Close').click();
  await button(page, 'New idea').click();
  await expect(field(page, 'Your idea')).toHaveValue('Second thought');
  await button(page, 'Discard').click();
  await button(page, 'Discard draft').click();
  await expect(field(page, 'Your idea')).toHaveValue('');
});
