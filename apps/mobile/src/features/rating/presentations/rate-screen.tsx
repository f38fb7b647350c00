import type { SharedIdea } from '@ideas/contract';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { OpeningQuestion, useComposer } from '@/features/comment';
import { IdeaContent, useMarkOpened } from '@/features/idea';
import { sharedIdeaQuery } from '@/features/idea/repositories/idea-queries';
import { counted } from '@/shared/lib/wording';
import { Button, EmptyState, ErrorState, goBack, Screen, Skeleton, Text, toast } from '@/shared/ui';
import { RatingSection } from './rating-section';
import { useRating } from './use-rating';
import { type RatingQueue, useRatingQueue } from './use-rating-queue';

const TITLE = 'Rate ideas';

function Step({ listed, queue }: { listed: SharedIdea; queue: RatingQueue }): ReactElement {
  const { place, total, advance } = queue;
  const fetched = useQuery(sharedIdeaQuery(listed.id));
  const idea = fetched.data ?? listed;
  const isGone = fetched.data === null && fetched.isFetchedAfterMount;
  const { stars, isSaving } = useRating(idea);
  const suggestion = useComposer(idea, 'suggestion');
  useMarkOpened(idea);
  useEffect(() => {
    if (!isGone) return;
    toast('That idea is no longer available');
    advance();
  }, [isGone, advance]);

  const sendAndAdvance = async (): Promise<void> => {
    if (await suggestion.send()) advance();
  };
  const footer =
    suggestion.canSend || suggestion.isSending ? (
      <Button label="Send and continue" busy={suggestion.isSending} onPress={sendAndAdvance} />
    ) : stars === null ? (
      <Button kind="secondary" label="Skip" onPress={advance} />
    ) : (
      <Button label={place === total ? 'Finish' : 'Next idea'} busy={isSaving} onPress={advance} />
    );
  return (
    <Screen
      kind="modal"
      title={TITLE}
      footer={footer}
      actions={<Text variant="label" color="soft" className="px-2">{`${place} of ${total}`}</Text>}
    >
      <View className="gap-2.5">
        <IdeaContent idea={idea} />
        <OpeningQuestion idea={idea} />
      </View>
      <RatingSection idea={idea} />
    </Screen>
  );
}

function End({ queue: { skipped, restart } }: { queue: RatingQueue }): ReactElement {
  return skipped > 0 ? (
    <EmptyState
      icon="play-skip-forward-outline"
      title={`You skipped ${counted(skipped, 'idea')}`}
      message="Skipped ideas wait on your Dashboard until you rate them."
      action={{ label: 'Look again', onPress: restart }}
    />
  ) : (
    <EmptyState
      icon="checkmark-done"
      title="You're all caught up"
      message="When a friend shares another idea, it waits on your Dashboard."
    />
  );
}

export function RateScreen(): ReactElement {
  const queue = useRatingQueue();
  const { current, isAtEnd, skipped, query } = queue;
  if (current) return <Step key={current.id} listed={current} queue={queue} />;
  return (
    <Screen
      kind="modal"
      title={TITLE}
      footer={
        isAtEnd && (
          <Button kind={skipped > 0 ? 'secondary' : 'primary'} label="Done" onPress={goBack} />
        )
      }
    >
      {isAtEnd ? (
        <End queue={queue} />
      ) : query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <Skeleton rows={2} />
      )}
    </Screen>
  );
}
