import { type Page, type Share, shareInput } from '@ideas/contract';
import { type UseMutationResult, useMutation, useQuery } from '@tanstack/react-query';
import { unionBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { usePlan } from '@/features/auth';
import { byName } from '@/features/friend/models/circle';
import { useCircle } from '@/features/friend/presentations/use-circle';
import type { LocalIdea } from '@/features/sync';
import { api } from '@/shared/infra/api';
import { type Audience, audienceOf } from '../models/audience';
import { changeRecipients, recipientsQuery } from '../repositories/share-queries';

const NO_SHARES: Share[] = [];

export interface Sharing {
  audience: { data: Audience | undefined; error: Error | null; refetch: () => void };
  /** Only those who can be picked now: a friend may go, or get the idea, while the sheet is open. */
  picked: ReadonlySet<string>;
  setPicked: (ids: string[], isPicked: boolean) => void;
  question: string;
  setQuestion: (question: string) => void;
  questionError: string | undefined;
  sending: UseMutationResult<Page<Share>, Error, void>;
}

/** The picks and the question last until they are sent, also while the sheet is closed. */
export function useSharing(idea: LocalIdea, isOpen: boolean): Sharing {
  const { hasPro } = usePlan();
  const circle = useCircle();
  const isPrivate = idea.shareCount === 0;
  const shares = useQuery({
    ...recipientsQuery(idea.id),
    enabled: isOpen && (idea.syncState === 'synced' || !isPrivate),
  });
  const friends = circle.data?.friends;
  const recipients = shares.data ?? (isPrivate ? NO_SHARES : undefined);
  const audience = useMemo(() => {
    const people = hasPro ? friends?.map(({ user }) => user) : [];
    const sorted = recipients && [...recipients].sort((a, b) => byName(a.recipient, b.recipient));
    return people && sorted && audienceOf(people, sorted);
  }, [friends, recipients, hasPro]);

  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const [question, setQuestion] = useState('');
  const picked = useMemo(
    () => new Set(audience?.candidates.map(({ id }) => id).filter((id) => ticked.has(id))),
    [audience, ticked],
  );
  const setPicked = (ids: string[], isPicked: boolean): void =>
    setTicked((before) => {
      const after = new Set(before);
      for (const id of ids) after[isPicked ? 'add' : 'delete'](id);
      return after;
    });

  const sending = useMutation({
    meta: { quiet: true },
    mutationFn: () =>
      api.post<Page<Share>>('/shares', { ideaId: idea.id, recipientIds: [...picked], question }),
    onSuccess: ({ items }, _, _result, { client }) => {
      setTicked(new Set());
      setQuestion('');
      changeRecipients(client, idea.id, (before) => unionBy(items, before, ({ id }) => id));
    },
  });

  return {
    audience: {
      data: audience,
      error: shares.error ?? circle.error,
      refetch: () => void Promise.all([shares.refetch(), circle.refetch()]),
    },
    picked,
    setPicked,
    question,
    setQuestion,
    questionError: shareInput.shape.question.safeParse(question).error?.issues[0]?.message,
    sending,
  };
}
