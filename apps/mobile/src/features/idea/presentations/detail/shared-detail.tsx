import type { SharedIdea } from '@ideas/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TYPE_NAMES } from '@/features/capture/models/idea-form';
import { CommentThread } from '@/features/comment';
import { GroupPicker } from '@/features/group';
import { RatingSection } from '@/features/rating';
import { ReportSheet } from '@/features/report';
import { LeaveSheet } from '@/features/share';
import { ActionMenu, Banner, IconButton, Screen, useSheet } from '@/shared/ui';
import { patchSharedIdea, refreshLists } from '../../repositories/idea-cache';
import { fileSharedIdea } from '../../repositories/idea-queries';
import { IdeaContent } from '../idea-content';
import { useMarkOpened } from '../use-mark-opened';
import { GroupRow } from './group-row';

export function SharedDetail({ idea }: { idea: SharedIdea }): ReactElement {
  const client = useQueryClient();
  const menu = useSheet();
  const groups = useSheet();
  const report = useSheet();
  const leave = useSheet();
  const filing = useMutation({
    mutationFn: (groupId: string | null) => fileSharedIdea(idea.id, groupId),
    onSuccess: (_, groupId) => {
      patchSharedIdea(client, idea.id, { groupId });
      void refreshLists(client);
    },
  });
  useMarkOpened(idea);
  return (
    <Screen
      title={TYPE_NAMES[idea.type]}
      actions={<IconButton icon="ellipsis-horizontal" label="More" onPress={menu.show} />}
    >
      <View className="gap-2.5">
        {idea.archived && <Banner icon="archive-outline" title="Archived by its author" />}
        <IdeaContent idea={idea} />
        <GroupRow groupId={idea.groupId} onPress={groups.show} />
      </View>
      <RatingSection idea={idea} />
      <CommentThread idea={idea} />
      <ActionMenu
        {...menu.control}
        title={idea.title}
        items={[
          { title: 'File in a group', icon: 'folder-outline', onPress: groups.show },
          { title: 'Report', icon: 'flag-outline', onPress: report.show },
          { title: 'Leave', icon: 'exit-outline', danger: true, onPress: leave.show },
        ]}
      />
      <ReportSheet {...report.control} target={{ ideaId: idea.id }} />
      <LeaveSheet {...leave.control} shareId={idea.share.id} idea={idea} />
      <GroupPicker {...groups.control} value={idea.groupId} onChange={filing.mutate} />
    </Screen>
  );
}
