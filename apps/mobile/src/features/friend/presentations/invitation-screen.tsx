import type { Friendship, Person } from '@ideas/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useMe } from '@/features/auth';
import { isRefusal } from '@/shared/infra/errors';
import { Button, Card, EmptyState, goBack, Loaded, Screen, Text, toast } from '@/shared/ui';
import { isIncoming } from '../models/circle';
import { requesting } from '../repositories/friend-mutations';
import { friendshipsQuery, inviterQuery } from '../repositories/friend-queries';
import { PersonHeader } from './person-header';
import { outcomeOf } from './request-outcome';

function showFriends(): void {
  router.dismissTo('/friends');
}

/** Why there is no request to send, if that is so. */
function settledBy(isMine: boolean, tie: Friendship | undefined): string | null {
  if (isMine) return 'This is your own invitation. Send it to a friend.';
  if (!tie || isIncoming(tie)) return null;
  return tie.status === 'accepted'
    ? 'You are friends already.'
    : 'Your request is waiting for their answer.';
}

function Invitation({ code, inviter }: { code: string; inviter: Person }): ReactElement {
  const me = useMe();
  const tie = useQuery(friendshipsQuery).data?.find(({ user }) => user.id === inviter.id);
  const settled = settledBy(inviter.id === me.id, tie);
  const sending = useMutation(requesting);
  const onSuccess = (friendship: Friendship): void => {
    showFriends();
    toast(outcomeOf(friendship));
  };
  return (
    <Card className="gap-4 pt-8">
      <PersonHeader person={inviter} />
      <Text color="soft" className="text-center">
        {settled ??
          'Friends can share ideas with each other, rate them and discuss them. Your ideas stay private until you share them.'}
      </Text>
      {settled ? (
        <Button label="See my friends" onPress={showFriends} />
      ) : (
        <>
          <Button
            label="Send request"
            busy={sending.isPending}
            onPress={() => sending.mutate({ inviteCode: code }, { onSuccess })}
          />
          <Button kind="plain" label="Not now" className="-mt-2" onPress={goBack} />
        </>
      )}
    </Card>
  );
}

export function InvitationScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  const inviter = useQuery(inviterQuery(code));
  return (
    <Screen kind="modal" title="Invitation">
      {isRefusal(inviter.error, 'NO_SUCH_PERSON', 'INVALID') ? (
        <EmptyState
          icon="link-outline"
          title="This invitation doesn't work"
          message="The code is wrong or has been renewed. Ask your friend for a new link, or add them by their handle."
          action={{ label: 'See my friends', onPress: showFriends }}
        />
      ) : (
        <Loaded query={inviter} skeletonRows={1}>
          {(person) => <Invitation code={code} inviter={person} />}
        </Loaded>
      )}
    </Screen>
  );
}
