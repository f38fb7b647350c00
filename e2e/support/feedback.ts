import { befriend } from '@ideas/api/testing';

export const region = (page, name) => page.getByRole('region', { name, exact: true });
export const star = (page, stars) =>
  page.getByRole('radio', { name: new RegExp(`^${stars} star`) });

/** Ada's idea, shared with a new friend of each name. */
export async function sharedIdea(api, ...names) {
  const ada = await api.signUp('Ada');
  const friends = await Promise.all(names.map((name) => api.signUp(name)));
  await befriend(ada, ...friends);
  const idea = await ada.note('Tool library', {
    body: 'Neighbours lend each other the drill that everyone needs twice a year.',
  });
  const shares = await ada.share(idea, ...friends);
  return { ada, friends, idea, shares, path: `/idea/${idea.id}` };
}

/** Keeps the page's writes to this address waiting until `release` is called. */
export async function holdWrites(page, url) {
  const held = { bodies: [], release: () => {} };
  const released = new Promise<void>((resolve) => {
    held.release = resolve;
  });
  await page.route(url, async (route) => {
    if (route.request().method() !== 'GET') {
      held.bodies.push(route.request().postDataJSON());
      await released;
    }
    await route.fallback();
  });
  return held;
}

/** The page's writes to this address get a 503 and never reach the server. */
export function refuseWrites(page, url) {
  const json = { code: 'UNAVAILABLE', message: 'The service is unavailable right now.' };
  return page.route(url, (route) =>
    route.request().method() === 'GET' ? route.fallback() : route.fulfill({ status: 503, json }),
  );
}
