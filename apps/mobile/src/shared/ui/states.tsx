import type { UseQueryResult } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import { Skeleton as HeroSkeleton } from 'heroui-native/skeleton';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { messageOf, OfflineError } from '../infra/errors';
import { IconTile } from './avatar';
import type { Action } from './banner';
import { Button } from './button';
import type { IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <IconTile icon={icon} size={64} />
      <Text variant="section" heading={2} className="mt-2 text-center">
        {title}
      </Text>
      <Text color="soft" className="max-w-80 text-center">
        {message}
      </Text>
      {action && <Button compact className="mt-3 px-5" {...action} />}
    </View>
  );
}

/** The offline state too. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const action = { label: 'Try again', onPress: onRetry };
  return error instanceof OfflineError ? (
    <EmptyState
      icon="cloud-offline-outline"
      title={error.message}
      message="This will load when your connection is back."
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title="That didn't load"
      message={messageOf(error)}
      action={action}
    />
  );
}

export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-2.5">
      {range(rows).map((row) => (
        <View key={row} className="flex-row items-center gap-3 rounded-[20px] bg-card p-4">
          <HeroSkeleton variant="pulse" className="size-12 rounded-[14px] bg-well" />
          <View className="flex-1 gap-2">
            <HeroSkeleton variant="pulse" className="h-4 w-3/5 rounded-md bg-well" />
            <HeroSkeleton variant="pulse" className="h-3 w-4/5 rounded-md bg-well" />
          </View>
        </View>
      ))}
    </View>
  );
}

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  skeletonRows?: number;
  children: (data: Data) => ReactNode;
}

/** A query's data, even when stale; without any, its error or a skeleton. */
export function Loaded<Data>({ query, skeletonRows, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return <Skeleton rows={skeletonRows} />;
}
