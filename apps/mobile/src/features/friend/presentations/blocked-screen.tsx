import type { Person } from '@ideas/contract';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, Card, EmptyState, PagedList, PersonRow, Screen, Text } from '@/shared/ui';
import { unblocking } from '../repositories/friend-mutations';
import { blockedQuery } from '../repositories/friend-queries';

function BlockedPerson({ person }: { person: Person }): ReactElement {
  const unblock = useMutation(unblocking);
  return (
    <Card rows>
      <PersonRow
        person={person}
        trailing={
          <Button
            compact
            kind="plain"
            label="Unblock"
            aria-label={`Unblock ${person.displayName}`}
            busy={unblock.isPending}
            onPress={() => unblock.mutate(person)}
          />
        }
      />
    </Card>
  );
}

export function BlockedScreen(): ReactElement {
  const blocked = useInfiniteQuery(blockedQuery);
  const note = (
    <Text color="soft" className="pb-4">
      Unblocking lets someone send you a request again. It brings back no friendship or shared idea.
    </Text>
  );
  return (
    <Screen title="Blocked people" scroll={false}>
      <PagedList
        query={blocked}
        header={blocked.data?.pages[0]?.items.length ? note : undefined}
        renderItem={(person) => <BlockedPerson key={person.id} person={person} />}
        empty={
          <EmptyState
            icon="ban-outline"
            title="No one is blocked"
            message="You can block someone from their page, their request or one of their comments."
          />
        }
      />
    </Screen>
  );
}
