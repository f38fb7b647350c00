import type { Comment } from '@ideas/contract';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useMe } from '@/features/auth';
import { useBlock } from '@/features/friend';
import { ReportSheet } from '@/features/report';
import { ActionMenu, type SheetControl, toast, toastError, useSheet } from '@/shared/ui';
import { useRemoveComment } from './use-remove-comment';

export function CommentMenu({
  comment,
  ...control
}: SheetControl & { comment: Comment }): ReactElement {
  const isMine = comment.authorId === useMe().id;
  const remove = useRemoveComment();
  const block = useBlock();
  const report = useSheet();
  const { author } = comment;
  const name = author?.displayName ?? '';
  return (
    <>
      <ActionMenu
        {...control}
        title={isMine ? 'Your comment' : `Comment by ${name}`}
        items={[
          {
            title: 'Copy text',
            icon: 'copy-outline',
            onPress: () =>
              setStringAsync(comment.text ?? '').then(() => toast('Copied'), toastError),
          },
          isMine && {
            title: 'Delete',
            icon: 'trash-outline',
            danger: true,
            onPress: () => remove(comment),
          },
          !isMine && { title: 'Report', icon: 'flag-outline', onPress: report.show },
          !isMine &&
            author !== null && {
              title: `Block ${name}`,
              icon: 'ban-outline',
              danger: true,
              onPress: () => block(author),
            },
        ]}
      />
      <ReportSheet key={comment.id} {...report.control} target={{ commentId: comment.id }} />
    </>
  );
}
