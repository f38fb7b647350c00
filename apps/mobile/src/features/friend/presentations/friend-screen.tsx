import type { FriendShare, Friendship } from '@ideas/contract';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { LeaveSheet } from '@/features/share/presentations/leave-sheet';
import { useRemoveRecipient } from '@/features/share/presentations/use-remove-recipient';
import { isolated } from '@/shared/lib/wording';
import {
  Card,
  confirm,
  EmptyState,
  goBack,
  IconButton,
  Loaded,
  PagedList,
  Screen,
  Skeleton,
  Text,
  useSheet,
} from '@/shared/ui';
import { lossOf } from '../models/parting-loss';
import { parting } from '../repositories/friend-mutations';
import { friendSharesQuery } from '../repositories/friend-queries';
import { FriendShareCard } from './friend-share-card';
import { PersonHeader } from './person-header';
import { PersonMenu } from './person-menu';
import { useCircle } from './use-circle';

function Count({ label, count }: { label: string; count: number }): ReactElement {
  return (
    <Card className="flex-1 items-center gap-0 py-3">
      <Text variant="headline">{count.toLocaleString('en')}</Text>
      <Text variant="detail" color="soft" className="text-center">
        {label}
      </Text>
    </Card>
  );
}

function Friend({ friendship }: { friendship: Friendship }): ReactElement {
  const { user } = friendship;
  const shares = useInfiniteQuery(friendSharesQuery(friendship.id));
  const counts = shares.data?.pages[0];
  const menu = useSheet();
  const leave = useSheet();
  const [leaving, setLeaving] = useState<FriendShare | null>(null);
  const recipients = useRemoveRecipient();
  const removal = useMutation(parting);

  const askToRemove = async (): Promise<void> => {
    const title = `Remove ${isolated(user.displayName)}?`;
    const message = lossOf(counts);
    const agreed = await confirm({ title, message, action: 'Remove friend', destructive: true });
    if (agreed) removal.mutate(friendship);
  };
  const end = (share: FriendShare): void => {
    if (share.direction === 'sent') {
      void recipients.remove({ id: share.id, ideaId: share.idea.id, recipient: user });
    } else {
      setLeaving(share);
      leave.show();
    }
  };
  const header = (
    <View className="gap-5 pb-6">
      <PersonHeader person={user} />
      {counts && (
        <View className="flex-row gap-2.5">
          <Count label="Shared by you" count={counts.sentCount} />
          <Count label="Shared with you" count={counts.receivedCount} />
        </View>
      )}
    </View>
  );
  return (
    <Screen
      title="Friend"
      scroll={false}
      actions={<IconButton icon="ellipsis-horizontal" label="More" onPress={menu.show} />}
    >
      <PagedList
        query={shares}
        header={header}
        renderItem={(share) => <FriendShareCard share={share} onEnd={() => end(share)} />}
        empty={
          <EmptyState
            icon="paper-plane-outline"
            title="Nothing shared yet"
            message="Open one of your ideas and tap Share to hear what they think."
          />
        }
      />
      <PersonMenu
        {...menu.control}
        person={user}
        items={[{ title: 'Remove friend', icon: 'person-remove-outline', onPress: askToRemove }]}
      />
      {leaving && <LeaveSheet {...leave.control} shareId={leaving.id} idea={leaving.idea} />}
    </Screen>
  );
}

/** It closes when the friendship ends, on either side. */
export function FriendScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const circle = useCircle();
  const friendship = circle.data?.friends.find((friend) => friend.id === id);
  const [hasShown, setShown] = useState(false);
  if (friendship && !hasShown) setShown(true);
  const shouldClose = useIsFocused() && hasShown && !friendship;
  useEffect(() => {
    if (shouldClose) goBack();
  }, [shouldClose]);

  if (friendship) return <Friend friendship={friendship} />;
  const gone = (
    <EmptyState
      icon="person-outline"
      title="Not in your friends"
      message="You can add people on the Friends tab."
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
  return (
    <Screen title="Friend">
      {circle.isFetching ? <Skeleton /> : <Loaded query={circle}>{() => gone}</Loaded>}
    </Screen>
  );
}
