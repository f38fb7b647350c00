import type { Group } from '@ideas/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SortedIdeas } from '@/features/idea/presentations/idea-list';
import { refreshAllIdeas } from '@/features/idea/repositories/idea-cache';
import {
  ActionMenu,
  confirm,
  EmptyState,
  goBack,
  IconButton,
  Loaded,
  Screen,
  toast,
  useSheet,
} from '@/shared/ui';
import { deleteGroup, groupsQuery } from '../repositories/group-queries';
import { GroupSheet } from './group-sheet';

function OpenGroup({ group }: { group: Group }): ReactElement {
  const client = useQueryClient();
  const menu = useSheet();
  const rename = useSheet();
  const removal = useMutation({
    mutationFn: () => deleteGroup(group.id),
    onSuccess: () => {
      goBack();
      toast('Group deleted');
      void refreshAllIdeas(client);
    },
  });
  const askToDelete = async (): Promise<void> => {
    const agreed = await confirm({
      title: `Delete “${group.name}”?`,
      message: 'Its ideas are kept, without a group.',
      action: 'Delete group',
      destructive: true,
    });
    if (agreed) removal.mutate();
  };
  const addIdea = (): void => router.push({ pathname: '/idea/new', params: { groupId: group.id } });
  return (
    <Screen
      title={group.name}
      scroll={false}
      actions={
        <>
          <IconButton icon="add" label="New idea in this group" onPress={addIdea} />
          <IconButton icon="ellipsis-horizontal" label="More" onPress={menu.show} />
        </>
      }
    >
      <SortedIdeas
        selection={{ groupId: group.id }}
        empty={
          <EmptyState
            icon="folder-open-outline"
            title="Nothing in this group yet"
            message="Capture an idea here, or open any idea and move it to this group."
            action={{ label: 'New idea', onPress: addIdea }}
          />
        }
      />
      <ActionMenu
        {...menu.control}
        title={group.name}
        items={[
          { title: 'Rename', icon: 'create-outline', onPress: rename.show },
          { title: 'Delete group', icon: 'trash-outline', danger: true, onPress: askToDelete },
        ]}
      />
      <GroupSheet {...rename.control} group={group} />
    </Screen>
  );
}

export function GroupScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const groups = useQuery(groupsQuery);
  const group = groups.data?.find((candidate) => candidate.id === id);
  if (group) return <OpenGroup group={group} />;
  return (
    <Screen title="Group">
      <Loaded query={groups}>
        {() => (
          <EmptyState
            icon="folder-outline"
            title="This group is gone"
            message="Its ideas are kept, without a group."
            action={{ label: 'Go back', onPress: goBack }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
