import { APP_REDIRECT_URI } from '@ideas/contract';
import * as WebBrowser from 'expo-web-browser';

export const redirectUri: string = APP_REDIRECT_URI;

/** Resolves to the return link, or to null when the browser closed without reporting one. */
export async function visitHostedPage(url: string): Promise<string | null> {
  // Its own cookie jar spares the user iOS's "wants to use … to sign in" question.
  const result = await WebBrowser.openAuthSessionAsync(url, redirectUri, {
    preferEphemeralSession: true,
  });
  return result.type === 'success' ? result.url : null;
}
