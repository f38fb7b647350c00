import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Banner } from '@/shared/ui';
import { checkAccess, openSettings, requestAccess } from '../infra/permissions';
import type { Access, Resource } from '../models/access';

const NOTICES = {
  camera: ['camera-outline', 'Camera access is off', 'Allow it in settings to take a photo.'],
  gallery: ['images-outline', 'Photo access is off', 'Allow it in settings to pick a photo.'],
  microphone: ['mic-off-outline', 'Microphone access is off', 'Allow it in settings to record.'],
} as const;

interface AccessControl {
  isDenied: boolean;
  /** Prompts if the system still does. Resolves to whether access is granted. */
  ask(): Promise<boolean>;
  /** The way to settings, while access is denied. */
  notice: ReactElement | null;
}

export function useAccess(resource: Resource): AccessControl {
  const [access, setAccess] = useState<Access>('open');
  const check = useCallback(async () => {
    const found = await checkAccess(resource);
    if (found) setAccess(found);
  }, [resource]);
  useEffect(() => {
    void check();
    const comingBack = AppState.addEventListener('change', (state) => {
      if (state === 'active') void check();
    });
    return () => comingBack.remove();
  }, [check]);

  const [icon, title, message] = NOTICES[resource];
  const action = { label: 'Open settings', onPress: () => void openSettings(resource).then(check) };
  const isDenied = access === 'denied';
  return {
    isDenied,
    async ask() {
      const answer = await requestAccess(resource);
      setAccess(answer);
      return answer === 'open';
    },
    notice: isDenied ? <Banner tone="accent" {...{ icon, title, message, action }} /> : null,
  };
}
