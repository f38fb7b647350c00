import type { Comment, Idea } from '@ideas/contract';
import { isShared, refusalOf } from '@ideas/rules';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useMe } from '@/features/auth';
import { isOnServer } from '@/features/idea/models/shown-idea';
import { useStanding } from '@/features/idea/presentations/use-standing';
import { useOnline } from '@/shared/infra/connectivity';
import { messageOf } from '@/shared/infra/errors';
import { loadNextPage } from '@/shared/infra/load-next-page';
import { counted, isolated } from '@/shared/lib/wording';
import { Banner, Button, Card, IconButton, Section, Skeleton, Text, useSheet } from '@/shared/ui';
import type { Conversation } from '../models/thread';
import { draftKeyOf, editDraft, useDraftTarget } from '../repositories/draft-store';
import { CommentField } from './comment-field';
import { CommentMenu } from './comment-menu';
import { CommentRow } from './comment-row';
import { useComposer } from './use-composer';
import { type Thread, useThread } from './use-thread';

/** Loading, failure and the way to the next page. */
function MorePages({ query }: Pick<Thread, 'query'>): ReactNode {
  const online = useOnline();
  if (!online && (!query.data || query.hasNextPage)) {
    return <Banner icon="cloud-offline-outline" title="Comments load when you're back online" />;
  }
  if (online && query.error) {
    return (
      <Banner
        tone="danger"
        title="Some comments didn't load"
        message={messageOf(query.error)}
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  return (
    query.hasNextPage && (
      <Button
        compact
        kind="secondary"
        label="Show more comments"
        busy={query.isFetchingNextPage}
        onPress={() => loadNextPage(query)}
      />
    )
  );
}

function Refusal({ idea }: { idea: Idea }): ReactElement {
  return isShared(idea) ? (
    <Banner
      tone="accent"
      icon="pause-circle-outline"
      title="Comments are paused"
      message={`They resume when ${isolated(idea.author.displayName)} has Pro again. You can still delete your own.`}
    />
  ) : (
    <Banner
      tone="accent"
      icon="lock-closed-outline"
      title="Discuss your ideas with Pro"
      message={
        idea.commentCount > 0
          ? "Your friends' comments are kept. Upgrade to read and answer them."
          : 'Share an idea, and talk it over with your friends.'
      }
      action={{ label: 'Upgrade', onPress: () => router.push('/upgrade') }}
    />
  );
}

/** It alone follows the draft's text, so typing does not redraw a long thread. */
function ThreadField({ idea, autoFocus }: { idea: Idea; autoFocus?: boolean }): ReactElement {
  const composer = useComposer(idea, 'thread');
  const { replyTo } = composer.draft;
  if (!replyTo) return <CommentField composer={composer} label="Add a comment" />;
  return (
    <View>
      <View className="flex-row items-center">
        <Text variant="label" numberOfLines={1} className="flex-1 text-left">
          {`Replying to ${isolated(replyTo.name)}`}
        </Text>
        <IconButton
          icon="close"
          color="soft"
          label="Stop replying"
          onPress={() => composer.edit({ replyTo: null })}
        />
      </View>
      <CommentField
        composer={composer}
        autoFocus={autoFocus}
        label={`Your reply to ${replyTo.name}`}
        placeholder="Your reply"
      />
    </View>
  );
}

/** Give it a `key` of the idea's id. */
export function CommentThread({ idea }: { idea: Idea }): ReactElement {
  const { loaded, added, query } = useThread(idea);
  const draftKey = draftKeyOf(useMe().id, idea.id, 'thread');
  const replyTo = useDraftTarget(draftKey);
  const refusal = refusalOf('comment', useStanding(idea));
  const menu = useSheet();
  const [chosen, setChosen] = useState<Comment>();
  const [hasTappedReply, setTappedReply] = useState(false);
  const isAnswered = ({ first }: Conversation): boolean =>
    !refusal && first.id === replyTo?.parentId;

  const row = ({ first }: Conversation, comment: Comment): ReactElement => (
    <CommentRow
      key={comment.id}
      comment={comment}
      ownerId={idea.ownerId}
      avatarSize={comment === first ? 32 : 26}
      onMenu={() => {
        setChosen(comment);
        menu.show();
      }}
      onReply={
        refusal
          ? undefined
          : () => {
              setTappedReply(true);
              const name = comment.author?.displayName ?? '';
              editDraft(draftKey, { replyTo: { parentId: first.id, name } });
            }
      }
    />
  );
  const card = (conversation: Conversation): ReactElement => (
    <Card key={conversation.first.id} className="gap-1 pb-1">
      {row(conversation, conversation.first)}
      {conversation.replies.length > 0 && (
        <View role="group" aria-label="Replies" className="gap-1 ps-[42px]">
          {conversation.replies.map((reply) => row(conversation, reply))}
        </View>
      )}
      {isAnswered(conversation) && (
        <View className="pb-3">
          <ThreadField idea={idea} autoFocus={hasTappedReply} />
        </View>
      )}
    </Card>
  );

  const title = idea.commentCount > 0 ? counted(idea.commentCount, 'comment') : 'Comments';
  if (!isOnServer(idea)) {
    return (
      <Section title={title}>
        <Text color="soft">You can comment once this idea has synced.</Text>
      </Section>
    );
  }
  const isLockedOut = refusal === 'PRO_REQUIRED';
  return (
    <Section title={title}>
      {refusal && <Refusal idea={idea} />}
      {query.isLoading && idea.commentCount > 0 && <Skeleton rows={1} />}
      {[
        ...loaded.map(card),
        (idea.commentCount > 0 || query.hasNextPage) && <MorePages key="more" query={query} />,
        ...added.map(card),
      ]}
      {!isLockedOut && ![...loaded, ...added].some(isAnswered) && <ThreadField idea={idea} />}
      {chosen && <CommentMenu {...menu.control} comment={chosen} />}
    </Section>
  );
}
