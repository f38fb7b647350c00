import type { Friendship, Person } from '@ideas/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, IconButton, PersonRow } from '@/shared/ui';
import { accepting, declining, parting } from '../repositories/friend-mutations';

interface IncomingProps {
  request: Friendship;
  onMore: (person: Person) => void;
}

export function IncomingRequest({ request, onMore }: IncomingProps): ReactElement {
  const accept = useMutation(accepting);
  const decline = useMutation(declining);
  const name = request.user.displayName;
  return (
    <Card rows>
      <PersonRow
        person={request.user}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            color="soft"
            label={`More about ${name}`}
            onPress={() => onMore(request.user)}
          />
        }
      />
      <View className="flex-row gap-2 px-4 pt-1 pb-3">
        <Button
          compact
          kind="secondary"
          label="Decline"
          aria-label={`Decline ${name}`}
          className="flex-1"
          busy={decline.isPending}
          disabled={accept.isPending}
          onPress={() => decline.mutate(request)}
        />
        <Button
          compact
          label="Accept"
          aria-label={`Accept ${name}`}
          className="flex-1"
          busy={accept.isPending}
          disabled={decline.isPending}
          onPress={() => accept.mutate(request)}
        />
      </View>
    </Card>
  );
}

export function OutgoingRequest({ request }: { request: Friendship }): ReactElement {
  const cancel = useMutation(parting);
  return (
    <Card rows>
      <PersonRow
        person={request.user}
        trailing={
          <Button
            compact
            kind="plain"
            label="Cancel"
            aria-label={`Cancel the request to ${request.user.displayName}`}
            busy={cancel.isPending}
            onPress={() => cancel.mutate(request)}
          />
        }
      />
    </Card>
  );
}
