import type { SharedIdea } from '@ideas/contract';
import { useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useOnline } from '@/shared/infra/connectivity';
import { refreshIdea } from '../repositories/idea-cache';
import { markOpened } from '../repositories/idea-queries';

/** Takes the "New" mark off an idea that is on screen. */
export function useMarkOpened({ id, share }: SharedIdea): void {
  const client = useQueryClient();
  const online = useOnline();
  useEffect(() => {
    if (online && !share.opened) markOpened(id).then(() => refreshIdea(client, id), noop);
  }, [client, id, online, share.opened]);
}
