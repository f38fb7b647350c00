/** The development server has no base path. */
export const redirectUri: string = `${window.location.origin}${__DEV__ ? '' : '/app'}/callback`;

/** Leaves the app in the same tab, where no pop-up blocker objects. The callback route goes on. */
export async function visitHostedPage(url: string): Promise<string | null> {
  window.location.assign(url);
  return null;
}
