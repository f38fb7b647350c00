import type { Comment } from '@ideas/contract';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useMe } from '@/features/auth';
import { ActionMenu, type SheetControl, toast, toastError } from '@/shared/ui';
import { useRemoveComment } from './use-remove-comment';

export function CommentMenu({
  comment,
  ...control
}: SheetControl & { comment: Comment }): ReactElement {
  const isMine = comment.authorId === useMe().id;
  const remove = useRemoveComment();
  const name = comment.author?.displayName ?? '';
  return (
    <ActionMenu
      {...control}
      title={isMine ? 'Your comment' : `Comment by ${name}`}
      items={[
        {
          title: 'Copy text',
          icon: 'copy-outline',
          onPress: () => setStringAsync(comment.text ?? '').then(() => toast('Copied'), toastError),
        },
        isMine && {
          title: 'Delete',
          icon: 'trash-outline',
          danger: true,
          onPress: () => remove(comment),
        },
      ]}
    />
  );
}
