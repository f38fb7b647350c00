import { commentText, type Idea, type ProblemCode } from '@ideas/contract';
import { refusalOf } from '@ideas/rules';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMe } from '@/features/auth';
import { useStanding } from '@/features/idea/presentations/use-standing';
import { useOnline } from '@/shared/infra/connectivity';
import { messageOf } from '@/shared/infra/errors';
import { device } from '@/shared/infra/storage/device';
import { toast } from '@/shared/ui';
import { type Draft, EMPTY_DRAFT, isRepeat } from '../models/draft';
import { postMutation } from '../repositories/comment-queries';
import {
  changeDraft,
  type DraftSlot,
  draftKeyOf,
  draftState,
  editDraft,
  loadDraft,
  rollBack,
  useDraftState,
} from '../repositories/draft-store';
import { useThreadQuery } from './use-thread';

export interface Composer {
  draft: Draft;
  problem: string | null;
  /** Why the rules refuse a comment here. */
  refusal: ProblemCode | null;
  isSending: boolean;
  canSend: boolean;
  edit: (change: Partial<Draft>) => void;
  /** True once the server has the comment. */
  send: () => Promise<boolean>;
}

/** When only the reply was lost, the comment turns up in the thread and its draft has done its job. */
function useClearOnArrival(idea: Idea, key: string, draft: Draft): void {
  const pages = useThreadQuery(idea, { fetches: false }).data?.pages;
  const hasArrived =
    isRepeat(draft, draft.text.trim()) &&
    pages?.some((page) => page.items.some(({ id }) => id === draft.attempt?.id));
  useEffect(() => {
    if (!hasArrived) return;
    changeDraft(key, { draft: EMPTY_DRAFT });
    toast('Your comment was sent after all');
  }, [hasArrived, key]);
}

export function useComposer(idea: Idea, slot: DraftSlot): Composer {
  const key = draftKeyOf(useMe().id, idea.id, slot);
  const { draft, sending, problem } = useDraftState(key);
  const post = useMutation(postMutation(idea.id));
  const refusal = refusalOf('comment', useStanding(idea));
  const online = useOnline();
  useEffect(() => void loadDraft(key), [key]);
  useClearOnArrival(idea, key, draft);

  async function send(): Promise<boolean> {
    const now = draftState(key);
    if (now.sending) return false;
    const { data: text, error } = commentText.safeParse(now.draft.text);
    if (error) {
      changeDraft(key, { problem: error.issues[0]?.message });
      return false;
    }
    const attempt = (isRepeat(now.draft, text) && now.draft.attempt) || {
      id: device.newId(),
      text,
      parentId: now.draft.replyTo?.parentId,
    };
    changeDraft(key, { draft: EMPTY_DRAFT, sending: { ...now.draft, attempt } });
    try {
      await post.mutateAsync(attempt);
      changeDraft(key, { sending: null });
      return true;
    } catch (failure) {
      rollBack(key, `Not sent. ${messageOf(failure)}`);
      toast(`Your comment wasn't sent. ${messageOf(failure)}`);
      return false;
    }
  }

  return {
    draft,
    problem,
    refusal,
    isSending: sending !== null,
    canSend: online && !refusal && !sending && draft.text.trim() !== '',
    edit: (change) => editDraft(key, change),
    send,
  };
}
