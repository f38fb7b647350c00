import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '@/shared/ui';
import { IdeaList, SortedIdeas } from './idea-list';
import { LISTS, type ListView } from './lists';

export function ListScreen(): ReactElement {
  const { view } = useLocalSearchParams<{ view: ListView }>();
  if (!Object.hasOwn(LISTS, view)) return <Redirect href="/" />;
  const { title, icon, empty } = LISTS[view];
  const Ideas = view === 'top' ? IdeaList : SortedIdeas;
  return (
    <Screen title={title} scroll={false}>
      <Ideas selection={{ view }} empty={<EmptyState icon={icon} {...empty} />} />
    </Screen>
  );
}
