import { join } from 'node:path';
import { expect } from '@playwright/test';
import { button } from './steps';

export const FIXTURES = join(__dirname, '../../fixtures');

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

export async function startIdea(page, type = 'Note') {
  await button(page, 'New idea').click();
  await page.getByRole('radio', { name: type }).click();
}

/** `file` is a fixture's name, or Playwright's description of a file. */
export async function pickPhoto(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (await chooser).setFiles(typeof file === 'string' ? join(FIXTURES, file) : file);
}

export async function secondsRecorded(page) {
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':');
  return minutes * 60 + Number(seconds);
}

export function recordedFor(page, seconds) {
  return expect
    .poll(() => secondsRecorded(page), { intervals: [100] })
    .toBeGreaterThanOrEqual(seconds);
}

/** Saves, and waits for the idea's own screen. */
export async function save(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'More')).toBeVisible();
}

export async function expectPlayback(page) {
  await button(page, 'Play').click();
  const position = page.getByRole('slider', { name: 'Position' });
  await expect.poll(async () => Number(await position.inputValue())).toBeGreaterThan(0.3);
}

/** The size of the photo on screen, the colour of its corner, and whether it holds metadata. */
export async function shownPhoto(page) {
  const image = button(page, 'View the photo full screen').locator('img[src^="blob:"]').last();
  return image.evaluate(async ({ src }) => {
    const file = await (await fetch(src)).blob();
    const bitmap = await createImageBitmap(file);
    const canvas = new OffscreenCanvas(1, 1).getContext('2d');
    canvas.drawImage(bitmap, 0, 0);
    const text = await file.text();
    return {
      size: [bitmap.width, bitmap.height],
      corner: [...canvas.getImageData(0, 0, 1, 1).data],
      isJpeg: new DataView(await file.arrayBuffer()).getUint16(0) === 0xffd8,
      hasMetadata: text.includes('Exif'),
    };
  });
}

/** Closes the app and opens it again on the same device. */
export async function reopen(page, path = '/') {
  const context = page.context();
  await page.close();
  const next = await context.newPage();
  await next.goto(`/app${path}`);
  return next;
}
