import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Text on the screen in front. The screens behind it stay in the page. */
export function shown(page, text) {
  return page
    .getByText(text, { exact: typeof text === 'string' })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

/** Asks again until it holds, because colours pass through low contrast while they fade. */
export async function expectAccessible(page) {
  const seriousFindings = async () => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
  };
  await expect.poll(seriousFindings).toEqual([]);
}

const LOOKS = [
  { width: 390, height: 844, colorScheme: 'light' },
  { width: 320, height: 640, colorScheme: 'dark' },
];

/** Saves the screen, light and large, then dark and small, when SHOTS names a folder. */
export async function photograph(page, name) {
  if (!process.env.SHOTS) return;
  for (const { colorScheme, ...size } of [...LOOKS].reverse()) {
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(400);
    await page.screenshot({ path: join(process.env.SHOTS, `${name}-${colorScheme}.png`) });
  }
}
