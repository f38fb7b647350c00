import { id, ideaType } from '@ideas/contract';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { currentSession, useOwnIdea } from '@/features/sync';
import { device } from '@/shared/infra/storage/device';
import { confirm, EmptyState, goBack, Screen, Skeleton, toastError } from '@/shared/ui';
import { blankForm, formOf, hasTypedWork } from '../models/idea-form';
import { type Draft, DraftStore, type DraftText } from '../repositories/draft-store';
import { IdeaEditor } from './idea-editor';

function hasWork({ form, editing, media }: Draft): boolean {
  return hasTypedWork(form, editing) || Boolean(media.photo || media.voice);
}

/** Opens the editor on the stored draft, or on `fresh` when there is none. */
function DraftedEditor({ fresh }: { fresh: DraftText }): ReactElement {
  const [drafts] = useState(
    () => new DraftStore(device, currentSession().accountId, fresh.editing?.id),
  );
  const [opened, setOpened] = useState<{ draft: Draft | null }>();
  useEffect(() => {
    drafts.load().then(
      (draft) => setOpened({ draft: draft && hasWork(draft) ? draft : null }),
      () => setOpened({ draft: null }),
    );
  }, [drafts]);

  async function discard(): Promise<void> {
    const message = 'What you have not saved will be gone for good.';
    const question = { title: 'Discard this draft?', message, action: 'Discard draft' };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await drafts.clear().then(() => setOpened({ draft: null }), toastError);
  }

  if (!opened) return <Screen kind="modal" title={fresh.editing ? 'Edit idea' : 'New idea'} />;
  return opened.draft ? (
    <IdeaEditor key="draft" start={opened.draft} drafts={drafts} onDiscard={discard} />
  ) : (
    <IdeaEditor key="fresh" start={{ ...fresh, media: {} }} drafts={drafts} />
  );
}

export function NewIdeaScreen(): ReactElement {
  const { type, groupId } = useLocalSearchParams();
  const form = blankForm(ideaType.safeParse(type).data, id.safeParse(groupId).data);
  return <DraftedEditor fresh={{ form, editing: null }} />;
}

export function EditIdeaScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string }>();
  const { idea, isLoading } = useOwnIdea(params.id);
  // The edit goes on from the idea as it was, even if another device changes or deletes it.
  const [editing, setEditing] = useState(idea);
  if (idea && !editing) setEditing(idea);

  if (editing) return <DraftedEditor fresh={{ form: formOf(editing), editing }} />;
  return (
    <Screen kind="modal" title="Edit idea">
      {isLoading ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="help-circle-outline"
          title="This idea can't be edited"
          message="It has been deleted, or it is someone else's."
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Screen>
  );
}
