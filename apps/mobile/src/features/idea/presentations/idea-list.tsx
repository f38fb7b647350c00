import type { IdeaSort } from '@ideas/contract';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useOnline } from '@/shared/infra/connectivity';
import { messageOf } from '@/shared/infra/errors';
import { loadNextPage } from '@/shared/infra/load-next-page';
import { Banner, Chip, List, Skeleton } from '@/shared/ui';
import { refreshAllIdeas } from '../repositories/idea-cache';
import { IdeaCard } from './idea-card';
import { type IdeaSelection, type Ideas, useIdeas } from './use-ideas';

function ServerNotice({
  server,
  selection,
}: Pick<Ideas, 'server'> & Pick<IdeaListProps, 'selection'>): ReactElement | null {
  const online = useOnline();
  if (!server || (online && !server.error)) return null;
  const offlineMessage = selection.search
    ? 'Only your own ideas are searched. Searching shared ideas needs a connection.'
    : 'Shared ideas and ratings may be missing until you reconnect.';
  return (
    <View className="pb-2.5">
      {online ? (
        <Banner
          tone="danger"
          title="Some ideas didn't load"
          message={messageOf(server.error)}
          action={{ label: 'Try again', onPress: server.refetch }}
        />
      ) : (
        <Banner icon="cloud-offline-outline" title="You're offline" message={offlineMessage} />
      )}
    </View>
  );
}

interface IdeaListProps {
  selection: IdeaSelection;
  empty: ReactElement;
  /** Above the first idea, when there is one. */
  controls?: ReactElement;
}

export function IdeaList({ selection, empty, controls }: IdeaListProps): ReactElement {
  const client = useQueryClient();
  const { ideas, isLoading, server } = useIdeas(selection);
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await refreshAllIdeas(client);
    setRefreshing(false);
  };
  const isRanked = selection.view === 'top';
  const isUnknown = server?.isError && !server.data && !selection.search;
  return (
    <List
      items={ideas}
      renderItem={(idea, index) => <IdeaCard idea={idea} rank={isRanked ? index + 1 : undefined} />}
      header={
        <>
          <ServerNotice server={server} selection={selection} />
          {(ideas.length > 0 || isLoading) && controls}
        </>
      }
      empty={isLoading ? <Skeleton /> : isUnknown ? undefined : empty}
      footer={<View className="pt-2.5">{server?.isFetchingNextPage && <Skeleton rows={1} />}</View>}
      onEndReached={() => server && loadNextPage(server)}
      refreshing={refreshing}
      onRefresh={refresh}
    />
  );
}

const SORTS = [
  { id: 'newest', label: 'Newest' },
  { id: 'rating', label: 'By rating' },
] as const;

export function SortedIdeas({ selection, empty }: Omit<IdeaListProps, 'controls'>): ReactElement {
  const [sort, setSort] = useState<IdeaSort>('newest');
  return (
    <IdeaList
      selection={{ ...selection, sort }}
      empty={empty}
      controls={
        <View role="radiogroup" aria-label="Sort" className="-mt-1 flex-row flex-wrap gap-x-2 pb-2">
          {SORTS.map(({ id, label }) => (
            <Chip
              key={id}
              role="radio"
              label={label}
              selected={id === sort}
              onPress={() => setSort(id)}
            />
          ))}
        </View>
      }
    />
  );
}
