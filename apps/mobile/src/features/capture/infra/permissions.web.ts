import { confirm } from '@/shared/ui';
import type { Access, Resource } from '../models/access';

/** A file chooser needs no permission, and some browsers answer only once they are asked. */
export async function checkAccess(resource: Resource): Promise<Access> {
  if (resource === 'gallery') return 'open';
  const status = await navigator.permissions.query({ name: resource }).catch(() => null);
  return status?.state === 'denied' ? 'denied' : 'open';
}

/** Rejects when there is no such device. */
export async function requestAccess(resource: Resource): Promise<Access> {
  if (resource === 'gallery') return 'open';
  try {
    const wanted = resource === 'camera' ? { video: true } : { audio: true };
    const stream = await navigator.mediaDevices.getUserMedia(wanted);
    for (const track of stream.getTracks()) track.stop();
    return 'open';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
    throw error;
  }
}

/** A page cannot open the browser's settings, so it says where they are. */
export async function openSettings(resource: Resource): Promise<void> {
  await confirm({
    title: `Allow the ${resource}`,
    message: `Select the icon at the start of the address bar, open the settings for this site, and allow the ${resource}.`,
    action: 'I have allowed it',
    cancel: 'Not now',
  });
}
