import { button, expect, expectAccessible, photograph, shown, test } from './support';
import {
  expectPlayback,
  pickPhoto,
  recordedFor,
  save,
  secondsRecorded,
  shownPhoto,
  startIdea,
} from './support/capturing';

const permissions = ['microphone'];

async function savedRecording(user) {
  await save(user.page);
  await expect(shown(user.page, 'Synced')).toBeVisible();
  return (await user.get('/ideas?view=own')).items[0];
}

test('a picked photo becomes an upright JPEG on white, within the limit and never enlarged', async ({
  person,
  device,
}) => {
  const ada = await person('Ada');
  const { page } = ada;
  await startIdea(page, 'Photo');
  await pickPhoto(page, { name: 'lie.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Text') });
  await expect(shown(page, /could not be read as a photo/)).toBeVisible();

  await pickPhoto(page, 'transparent.png');
  const onWhite = { size: [800, 600], corner: [255, 255, 255, 255], isJpeg: true };
  expect(await shownPhoto(page)).toMatchObject(onWhite);
  await expectAccessible(page);
  await save(page);

  await button(page, 'More').click();
  await button(page, 'Edit').click();
  await pickPhoto(page, 'sideways-with-location.jpg');
  const upright = { size: [1536, 2048], isJpeg: true, hasMetadata: false };
  await expect(async () => expect(await shownPhoto(page)).toMatchObject(upright)).toPass();
  await photograph(page, 'photo-edit');
  await save(page);
  await expect(shown(page, 'Synced')).toBeVisible();

  const [idea] = (await ada.get('/ideas?view=own')).items;
  expect(await shownPhoto(await device(ada, { path: `/idea/${idea.id}` }))).toMatchObject(upright);
});

test('a recording made offline plays at once, and uploads as AAC later', async ({ person }) => {
  const ada = await person('Ada', { permissions });
  await expect(shown(ada.page, 'Capture your first idea')).toBeVisible();
  await ada.context.setOffline(true);
  await startIdea(ada.page, 'Voice');
  await button(ada.page, 'Record').click();
  await recordedFor(ada.page, 2);
  await save(ada.page);
  await expect(shown(ada.page, 'Local')).toBeVisible();
  await expectPlayback(ada.page);

  await ada.context.route('**/encode-aac-*', (route) => route.abort(), { times: 1 });
  await ada.context.setOffline(false);
  await expect(shown(ada.page, 'Synced')).toBeVisible();
});

test('paused time does not count, and the recorder stops at five minutes', async ({ person }) => {
  const ada = await person('Ada', { permissions });
  const { page } = ada;
  const skip = (seconds) =>
    page.evaluate((ms) => {
      const now = performance.now.bind(performance);
      performance.now = () => now() + ms;
    }, seconds * 1000);
  await startIdea(page, 'Voice');
  await button(page, 'Record').click();
  await recordedFor(page, 2);
  await button(page, 'Pause').click();
  await skip(600);
  await photograph(page, 'voice-paused');
  await expectAccessible(page);
  const before = await secondsRecorded(page);
  await button(page, 'Resume').click();
  await recordedFor(page, before + 1);
  expect(await secondsRecorded(page)).toBeLessThan(200);

  await skip(300);
  await expect(shown(page, 'Recording stopped at the 5-minute limit.')).toBeVisible();
  expect((await savedRecording(ada)).mediaDurationSec).toBeGreaterThanOrEqual(2);
});

test('a take is kept when the microphone goes away or the screen is left, and an empty one is refused', async ({
  person,
}) => {
  const ada = await person('Ada', { permissions });
  const { page } = ada;
  await startIdea(page, 'Voice');
  await page.evaluate(() => {
    window.MediaRecorder = class extends MediaRecorder {
      start() {
        window.recorder = this;
        super.start();
      }
    };
  });
  await button(page, 'Record').click();
  await recordedFor(page, 1);
  await page.evaluate(() => window.recorder.ondataavailable({ data: new Blob() }));
  await button(page, 'Stop').click();
  await expect(shown(page, /Nothing was recorded/)).toBeVisible();

  await button(page, 'Record').click();
  await recordedFor(page, 1);
  await page.goBack();
  await button(page, 'New idea').click();
  await button(page, 'Retake').click();
  await button(page, 'Record again').click();
  await recordedFor(page, 4);
  await page.evaluate(() => window.recorder.stream.getTracks()[0].stop());
  await expect(shown(page, /The recording was interrupted/)).toBeVisible();
  expect((await savedRecording(ada)).mediaDurationSec).toBeGreaterThanOrEqual(3);
});
