import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { friendKeys } from '@/features/friend/repositories/friend-queries';
import { forgetIdea, refreshLists } from '@/features/idea/repositories/idea-cache';
import { api } from '@/shared/infra/api';
import { isolated } from '@/shared/lib/wording';
import { Button, Failure, Row, Sheet, type SheetControl, Text, toast } from '@/shared/ui';
import { leavingKey } from '../repositories/leaving';

interface LeaveSheetProps extends SheetControl {
  shareId: string;
  idea: { id: string; title: string };
}

export function LeaveSheet({ shareId, idea, ...sheet }: LeaveSheetProps): ReactElement {
  const client = useQueryClient();
  const [deleteComments, setDeleteComments] = useState(false);
  const leaving = useMutation({
    mutationKey: leavingKey(idea.id),
    meta: { quiet: true },
    mutationFn: () => api.delete(`/shares/${shareId}`, { query: { deleteComments } }),
    onSuccess: () => {
      sheet.onClose();
      forgetIdea(client, idea.id);
      toast(`You left ${isolated(idea.title)}`);
      return Promise.all([
        refreshLists(client),
        client.invalidateQueries({ queryKey: friendKeys.shares }),
      ]);
    },
  });
  return (
    <Sheet
      rows
      {...sheet}
      title="Leave this idea?"
      onClosed={() => {
        setDeleteComments(false);
        if (leaving.isError) leaving.reset();
      }}
      footer={
        <>
          <Failure error={leaving.error} />
          <Button kind="danger" label="Leave" busy={leaving.isPending} onPress={leaving.mutate} />
        </>
      }
    >
      <Text color="soft" className="px-4 pb-2">
        You won't see “{isolated(idea.title)}” again unless its author shares it anew. Any rating
        you gave stays.
      </Text>
      <Row
        title="Delete my comments too"
        subtitle="They will read “comment removed”"
        choice="checkbox"
        checked={deleteComments}
        onPress={() => setDeleteComments(!deleteComments)}
      />
    </Sheet>
  );
}
