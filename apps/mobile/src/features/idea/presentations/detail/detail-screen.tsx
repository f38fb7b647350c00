import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { isLeaving } from '@/features/share/repositories/leaving';
import { syncNow, useOwnIdea } from '@/features/sync';
import { EmptyState, ErrorState, goBack, Screen, Skeleton, toast } from '@/shared/ui';
import { sharedIdeaQuery } from '../../repositories/idea-queries';
import { OwnDetail } from './own-detail';
import { SharedDetail } from './shared-detail';

const GONE = 'This idea is no longer available';

/** An own idea that another device made may still be on its way here. */
function useOneSync(isNeeded: boolean): { isSyncing: boolean } {
  const [hasSynced, setSynced] = useState(false);
  useEffect(() => {
    if (isNeeded) void syncNow().then(() => setSynced(true));
  }, [isNeeded]);
  return { isSyncing: isNeeded && !hasSynced };
}

/** Closes the screen when the idea that it was showing goes. One that never showed says so. */
function useCloseOnLoss(id: string, isShowing: boolean, isGone: boolean): void {
  const client = useQueryClient();
  const [hasShown, setShown] = useState(false);
  const isFocused = useIsFocused();
  if (isShowing && !hasShown) setShown(true);
  const shouldClose = hasShown && isGone && isFocused;
  useEffect(() => {
    if (!shouldClose) return;
    if (!isLeaving(client, id)) toast(GONE);
    goBack();
  }, [client, id, shouldClose]);
}

function Detail({ id }: { id: string }): ReactElement {
  const own = useOwnIdea(id);
  const isNotOwn = !own.idea && !own.isLoading;
  const shared = useQuery({ ...sharedIdeaQuery(id), enabled: isNotOwn });
  const isNowhere = isNotOwn && shared.data === null;
  const { isSyncing } = useOneSync(isNowhere);
  useCloseOnLoss(id, Boolean(own.idea ?? shared.data), isNowhere);

  if (own.idea) return <OwnDetail idea={own.idea} />;
  if (shared.data) return <SharedDetail idea={shared.data} />;
  return (
    <Screen title="Idea">
      {isNowhere && !isSyncing && !shared.isFetching ? (
        <EmptyState
          icon="eye-off-outline"
          title={GONE}
          message="It was deleted, or is no longer shared with you."
          action={{ label: 'Go back', onPress: goBack }}
        />
      ) : shared.error ? (
        <ErrorState error={shared.error} onRetry={shared.refetch} />
      ) : (
        <Skeleton rows={2} />
      )}
    </Screen>
  );
}

export function DetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Detail key={id} id={id} />;
}
