import { formatAverage, isShared } from '@ideas/rules';
import type { ComponentProps, ReactElement } from 'react';
import { usePlan } from '@/features/auth';
import type { LocalIdea, SyncState } from '@/features/sync';
import { counted } from '@/shared/lib/wording';
import { Tag } from '@/shared/ui';
import type { ShownIdea } from '../models/shown-idea';

const SYNC_TAGS: Record<SyncState, ComponentProps<typeof Tag>> = {
  local: { label: 'Local', icon: 'phone-portrait-outline', color: 'amber' },
  uploading: { label: 'Uploading', icon: 'cloud-upload-outline', color: 'amber' },
  synced: { label: 'Synced', icon: 'cloud-done-outline' },
  failed: { label: 'Failed', icon: 'alert-circle', color: 'alert' },
};

function PausedTag(): ReactElement {
  return <Tag label="Paused" icon="pause-circle-outline" color="amber" />;
}

function RecipientsTag({ idea }: { idea: LocalIdea }): ReactElement {
  const { hasPro } = usePlan();
  if (!hasPro) return <PausedTag />;
  return <Tag label={`Shared with ${idea.shareCount}`} icon="people-outline" />;
}

/** Who can see an own idea and whether it has synced; of a shared one, only a pause. */
export function StandingTags({ idea }: { idea: ShownIdea }): ReactElement | null {
  if (isShared(idea)) return idea.share.status === 'paused' ? <PausedTag /> : null;
  return (
    <>
      {idea.shareCount > 0 ? (
        <RecipientsTag idea={idea} />
      ) : (
        <Tag label="Private" icon="lock-closed-outline" />
      )}
      <Tag {...SYNC_TAGS[idea.syncState]} />
    </>
  );
}

export function FeedbackTags({ idea }: { idea: ShownIdea }): ReactElement {
  const { ratingAvg, ratingCount, commentCount } = idea;
  const myRating = isShared(idea) ? idea.myRating : null;
  return (
    <>
      {ratingAvg !== null && (
        <Tag
          label={`${formatAverage(ratingAvg)} · ${counted(ratingCount, 'rating')}`}
          icon="star"
          color="amber"
        />
      )}
      {myRating !== null && <Tag label={`You gave ${myRating}`} icon="star-outline" />}
      {isShared(idea) && idea.editedSinceRating && (
        <Tag label="Edited since you rated" icon="create-outline" color="amber" />
      )}
      {commentCount > 0 && (
        <Tag label={counted(commentCount, 'comment')} icon="chatbubble-outline" />
      )}
    </>
  );
}
