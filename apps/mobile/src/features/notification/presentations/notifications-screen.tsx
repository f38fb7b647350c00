import type { Notification, NotificationKind } from '@ideas/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ago } from '@/shared/lib/wording';
import {
  Button,
  EmptyState,
  IconButton,
  type IconName,
  IconTile,
  PagedList,
  Screen,
  Text,
} from '@/shared/ui';
import { newsOf } from '../models/news';
import { notificationsQuery } from '../repositories/notification-queries';
import { useMarkRead } from './use-mark-read';

const ICONS: Record<NotificationKind, IconName> = {
  shared: 'paper-plane-outline',
  comment: 'chatbubble-outline',
  rating: 'star-outline',
};

function NotificationCard({ notification }: { notification: Notification }): ReactElement {
  const { kind, ideaId, ideaTitle, createdAt, read } = notification;
  const news = newsOf(notification);
  const reading = useMarkRead({ quiet: true });
  const open = (): void => {
    if (!read) reading.mutate(ideaId);
    router.push(`/idea/${ideaId}`);
  };
  return (
    <Pressable
      role="button"
      aria-label={`${read ? '' : 'Unread. '}${news}: ${ideaTitle}, ${ago(createdAt)}`}
      onPress={open}
      className="flex-row items-center gap-3 rounded-[20px] bg-card p-4 active:opacity-60"
    >
      <IconTile icon={ICONS[kind]} size={44} />
      <View className="flex-1 gap-0.5">
        <Text variant={read ? 'body' : 'strong'} className="text-left">
          {news}
        </Text>
        <Text color={read ? 'soft' : 'ink'} numberOfLines={2} className="text-left">
          {ideaTitle}
        </Text>
        <Text variant="detail" color="soft">
          {ago(createdAt)}
        </Text>
      </View>
      {!read && <View className="size-2.5 rounded-full bg-star" />}
    </Pressable>
  );
}

export function NotificationsScreen(): ReactElement {
  const notifications = useInfiniteQuery(notificationsQuery);
  const unread = notifications.data?.pages[0]?.unreadCount ?? 0;
  const reading = useMarkRead();
  const unreadBar = (
    <View className="-mt-2 flex-row flex-wrap items-center justify-between pb-1">
      <Text variant="label" color="soft">
        {unread.toLocaleString('en')} unread
      </Text>
      <Button
        compact
        kind="plain"
        label="Mark all as read"
        className="-me-2"
        busy={reading.isPending}
        onPress={() => reading.mutate(null)}
      />
    </View>
  );
  return (
    <Screen
      title="Notifications"
      scroll={false}
      actions={
        <IconButton
          icon="options-outline"
          label="Notification settings"
          onPress={() => router.push('/settings/notifications')}
        />
      }
    >
      <PagedList
        query={notifications}
        header={unread > 0 ? unreadBar : undefined}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No notifications yet"
            message="Share an idea or add a friend. Their ideas, ratings and comments arrive here."
          />
        }
      />
    </Screen>
  );
}
