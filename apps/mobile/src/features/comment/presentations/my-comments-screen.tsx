import type { MyComment } from '@ideas/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ago } from '@/shared/lib/wording';
import { Card, EmptyState, IconButton, IconTile, PagedList, Row, Screen, Text } from '@/shared/ui';
import { myCommentsQuery } from '../repositories/comment-queries';
import { useRemoveComment, useRemovedIds } from './use-remove-comment';

function MyCommentCard({
  comment,
  onDelete,
}: {
  comment: MyComment;
  onDelete: () => void;
}): ReactElement {
  const { ideaId, ideaTitle, createdAt, text } = comment;
  return (
    <Card rows>
      <Row
        leading={<IconTile icon={ideaTitle === null ? 'eye-off-outline' : 'bulb-outline'} />}
        title={ideaTitle ?? 'An idea that you can no longer see'}
        subtitle={ago(createdAt)}
        onPress={ideaTitle === null ? undefined : () => router.push(`/idea/${ideaId}`)}
        trailing={
          <IconButton
            icon="trash-outline"
            color="alert"
            label="Delete comment"
            onPress={onDelete}
          />
        }
      />
      <Text selectable className="mx-4 border-hairline border-t py-3">
        {text}
      </Text>
    </Card>
  );
}

export function MyCommentsScreen(): ReactElement {
  const remove = useRemoveComment();
  const removedIds = useRemovedIds();
  const query = useInfiniteQuery({
    ...myCommentsQuery,
    select: (data) => ({
      ...data,
      pages: data.pages.map((page) => ({
        ...page,
        items: page.items.filter(({ id }) => !removedIds.includes(id)),
      })),
    }),
  });
  return (
    <Screen title="My comments" scroll={false}>
      <PagedList
        query={query}
        renderItem={(comment) => (
          <MyCommentCard comment={comment} onDelete={() => remove(comment)} />
        )}
        empty={
          <EmptyState
            icon="chatbubble-outline"
            title="No comments yet"
            message="What you write on ideas is listed here. You can delete it even after an idea stops being shared with you."
          />
        }
      />
    </Screen>
  );
}
