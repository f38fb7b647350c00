import type { Share } from '@ideas/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { api } from '@/shared/infra/api';
import { isolated } from '@/shared/lib/wording';
import { confirm } from '@/shared/ui';
import { changeRecipients } from '../repositories/share-queries';

type Removed = Pick<Share, 'id' | 'ideaId' | 'recipient'>;

export interface RecipientRemoval {
  /** Asks first. */
  remove: (share: Removed) => Promise<void>;
  error: Error | null;
  reset: () => void;
}

/** With `quiet`, the caller shows `error` itself. */
export function useRemoveRecipient({ quiet = false } = {}): RecipientRemoval {
  const client = useQueryClient();
  const { mutate, error, reset } = useMutation({
    meta: { quiet },
    mutationFn: ({ id }: Removed) => api.delete(`/shares/${id}`),
    onSuccess: (_, { id, ideaId }) =>
      changeRecipients(client, ideaId, (shares) => shares.filter((share) => share.id !== id)),
  });
  const remove = async (share: Removed): Promise<void> => {
    const agreed = await confirm({
      title: `Stop sharing with ${isolated(share.recipient.displayName)}?`,
      message: 'They lose this idea at once. Their rating and comments stay.',
      action: 'Stop sharing',
      destructive: true,
    });
    if (agreed) mutate(share);
  };
  return { remove, error, reset };
}
