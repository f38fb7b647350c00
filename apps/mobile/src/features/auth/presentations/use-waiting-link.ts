import { noop } from 'es-toolkit';
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import type { Stage } from '../models/account';
import { keepLink, takeLink } from '../services/waiting-link';

/** Read before the router can send a signed-out visitor elsewhere. */
let launchLink: string | null = Linking.getLinkingURL();

export function useWaitingLink(stage: Stage | null): void {
  useEffect(() => {
    if (stage === null) return;
    const opening = launchLink;
    launchLink = null;
    if (stage === 'ready') {
      takeLink().then((path) => path && router.push(path), noop);
      return;
    }
    if (opening) keepLink(opening).catch(noop);
    const listener = Linking.addEventListener('url', ({ url }) => keepLink(url).catch(noop));
    return () => listener.remove();
  }, [stage]);
}
