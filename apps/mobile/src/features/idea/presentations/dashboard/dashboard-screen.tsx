import { isShared } from '@ideas/rules';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSummary } from '@/features/auth';
import { ToRateCard } from '@/features/rating';
import { useDashboardIdeas, useSyncStatus } from '@/features/sync';
import { useOnline } from '@/shared/infra/connectivity';
import { itemsOf } from '@/shared/infra/paging';
import { Button, EmptyState, IconButton, Screen, Section, Skeleton } from '@/shared/ui';
import type { ShownIdea } from '../../models/shown-idea';
import { ideaListQuery } from '../../repositories/idea-queries';
import { IdeaCard } from '../idea-card';
import { LISTS, type ListView } from '../lists';
import { EmailBanner, PlanBanner, SyncBanner, SyncProgress } from './banners';

const SHARED_SHOWN = 5;

interface ShelfProps {
  view: ListView;
  ideas: ShownIdea[];
  title?: string;
}

function Shelf({ view, ideas, title = LISTS[view].title }: ShelfProps): ReactElement | null {
  if (ideas.length === 0) return null;
  const seeAll = (
    <Button
      compact
      kind="plain"
      label="See all"
      aria-label={`See all: ${LISTS[view].title}`}
      onPress={() => router.push(`/list/${view}`)}
    />
  );
  return (
    <Section title={title} action={seeAll}>
      {ideas.map((idea) => (
        <IdeaCard key={idea.id} idea={idea} />
      ))}
    </Section>
  );
}

function Bell(): ReactElement {
  const unread = useSummary()?.unreadNotifications ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
      badge={unread}
      onPress={() => router.push('/notifications')}
    />
  );
}

export function DashboardScreen(): ReactElement {
  const { recent, hearted, isLoading } = useDashboardIdeas();
  const { hasPulled } = useSyncStatus();
  const online = useOnline();
  const shared = itemsOf(useInfiniteQuery(ideaListQuery({ view: 'shared' })).data).filter(isShared);
  const mayHaveIdeas = isLoading || (online && !hasPulled);
  return (
    <Screen
      kind="tab"
      title="Dashboard"
      actions={
        <>
          <SyncProgress />
          <Bell />
        </>
      }
    >
      <View className="gap-2">
        <PlanBanner />
        <EmailBanner />
        <SyncBanner />
      </View>
      <ToRateCard />
      {recent.length === 0 &&
        (mayHaveIdeas ? <Skeleton /> : <EmptyState icon={LISTS.own.icon} {...LISTS.own.empty} />)}
      <Shelf view="own" title="Recent ideas" ideas={recent} />
      <Shelf view="hearted" ideas={hearted} />
      <Shelf view="shared" ideas={shared.slice(0, SHARED_SHOWN)} />
    </Screen>
  );
}
