import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TYPE_NAMES } from '@/features/capture/models/idea-form';
import { CommentThread } from '@/features/comment';
import { GroupPicker } from '@/features/group';
import { FeedbackPanel } from '@/features/rating';
import { ShareButton } from '@/features/share';
import { type LocalIdea, ownIdeas } from '@/features/sync';
import {
  ActionMenu,
  Banner,
  confirm,
  goBack,
  IconButton,
  Screen,
  toast,
  toastError,
  useSheet,
} from '@/shared/ui';
import { IdeaContent } from '../idea-content';
import { GroupRow } from './group-row';

function file(idea: LocalIdea, filing: Parameters<typeof ownIdeas.file>[1]): void {
  ownIdeas.file(idea.id, filing).catch(toastError);
}

async function archive(idea: LocalIdea): Promise<void> {
  await ownIdeas.file(idea.id, { archived: true });
  goBack();
  toast('Idea archived', { label: 'Undo', onPress: () => file(idea, { archived: false }) });
}

async function askToDelete(idea: LocalIdea): Promise<void> {
  const hasFeedback = idea.shareCount + idea.ratingCount + idea.commentCount > 0;
  const agreed = await confirm({
    title: 'Delete this idea?',
    message: hasFeedback
      ? 'It is deleted for your friends too, with its ratings and comments. This cannot be undone.'
      : 'This cannot be undone.',
    action: 'Delete',
    destructive: true,
  });
  if (!agreed) return;
  goBack();
  await ownIdeas.delete(idea.id);
  toast('Idea deleted');
}

export function OwnDetail({ idea }: { idea: LocalIdea }): ReactElement {
  const menu = useSheet();
  const groups = useSheet();
  const unarchive = (): void => file(idea, { archived: false });
  return (
    <Screen
      title={TYPE_NAMES[idea.type]}
      footer={<ShareButton idea={idea} />}
      actions={
        <>
          <IconButton
            icon={idea.hearted ? 'heart' : 'heart-outline'}
            color={idea.hearted ? 'alert' : 'ink'}
            label={idea.hearted ? 'Remove heart' : 'Heart'}
            onPress={() => file(idea, { hearted: !idea.hearted })}
          />
          <IconButton icon="ellipsis-horizontal" label="More" onPress={menu.show} />
        </>
      }
    >
      <View className="gap-2.5">
        {idea.syncState === 'failed' && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            title="This idea failed to sync"
            message={idea.syncProblem ?? undefined}
            action={{ label: 'Retry', onPress: () => ownIdeas.retry(idea.id).catch(toastError) }}
          />
        )}
        {idea.archived && (
          <Banner
            icon="archive-outline"
            title="Archived"
            action={{ label: 'Unarchive', onPress: unarchive }}
          />
        )}
        <IdeaContent idea={idea} />
        <GroupRow groupId={idea.groupId} onPress={groups.show} />
      </View>
      <FeedbackPanel idea={idea} />
      <CommentThread idea={idea} />
      <ActionMenu
        {...menu.control}
        title={idea.title}
        items={[
          {
            title: 'Edit',
            icon: 'create-outline',
            onPress: () => router.push(`/idea/${idea.id}/edit`),
          },
          { title: 'Move to group', icon: 'folder-outline', onPress: groups.show },
          idea.archived
            ? { title: 'Unarchive', icon: 'arrow-undo-outline', onPress: unarchive }
            : {
                title: 'Archive',
                icon: 'archive-outline',
                onPress: () => archive(idea).catch(toastError),
              },
          {
            title: 'Delete',
            icon: 'trash-outline',
            danger: true,
            onPress: () => askToDelete(idea).catch(toastError),
          },
        ]}
      />
      <GroupPicker
        {...groups.control}
        value={idea.groupId}
        onChange={(groupId) => file(idea, { groupId })}
      />
    </Screen>
  );
}
