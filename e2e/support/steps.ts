/** The button of exactly this name, or of a name that matches the pattern. */
export function button(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** From Welcome, through the hosted page. */
export async function signInAs(page, { email, password }) {
  await button(page, 'Sign in').click();
  await page.locator('input[name=email]').fill(email);
  await page.locator('input[name=password]').fill(password);
  await page.locator('input[name=password]').press('Enter');
}

export const PASSWORD = 'correct horse battery';

export async function signUp(page, email) {
  await button(page, 'Create account').click();
  await page.locator('input[name=email]').fill(email);
  await page.locator('input[name=password]').fill(PASSWORD);
  await page.locator('input[name=terms]').check();
  await page.locator('input[name=password]').press('Enter');
}

export async function setUpProfile(page, name, handle) {
  await page.getByRole('textbox', { name: 'Display name' }).fill(name);
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await button(page, 'Continue').click();
}
