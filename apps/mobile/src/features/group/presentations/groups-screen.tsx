import { FREE_GROUP_LIMIT } from '@ideas/rules';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { usePlan, useSummary } from '@/features/auth';
import { LISTS } from '@/features/idea/presentations/lists';
import { useOwnIdeaCounts } from '@/features/sync';
import { counted } from '@/shared/lib/wording';
import {
  Button,
  Card,
  EmptyState,
  type IconName,
  IconTile,
  Loaded,
  Row,
  Screen,
  Section,
  Text,
  useSheet,
} from '@/shared/ui';
import { groupsQuery } from '../repositories/group-queries';
import { GroupSheet } from './group-sheet';
import { useNewGroup } from './use-groups';

interface GroupRowProps {
  title: string;
  icon: IconName;
  count: number | undefined;
  href: string;
}

function GroupRow({ title, icon, count, href }: GroupRowProps): ReactElement {
  return (
    <Row
      title={title}
      subtitle={count === undefined ? undefined : counted(count, 'idea')}
      leading={<IconTile icon={icon} />}
      onPress={() => router.push(href)}
    />
  );
}

export function GroupsScreen(): ReactElement {
  const groups = useQuery(groupsQuery);
  const summary = useSummary();
  const { hasPro } = usePlan();
  // The server's counts include shared ideas, and the device's those that have not synced.
  const own = useOwnIdeaCounts();
  const archived = Math.max(summary?.archived ?? 0, own.archived);
  const form = useSheet();
  const newGroup = useNewGroup(form.show);
  return (
    <Screen kind="tab" title="Groups">
      <Card rows>
        <GroupRow {...LISTS.top} count={summary?.top} href="/list/top" />
        <GroupRow {...LISTS.shared} count={summary?.sharedWithMe} href="/list/shared" />
        <GroupRow {...LISTS.archived} count={archived} href="/list/archived" />
      </Card>
      <Section
        title="My groups"
        action={<Button compact kind="plain" icon="add" label="New group" onPress={newGroup} />}
      >
        <Loaded query={groups} skeletonRows={2}>
          {(list) => (
            <Card rows>
              {list.length === 0 && (
                <EmptyState
                  icon="folder-open-outline"
                  title="No groups yet"
                  message="Tap New group to sort your own ideas and those that friends share."
                />
              )}
              {list.map(({ id, name, ideaCount }) => (
                <GroupRow
                  key={id}
                  title={name}
                  icon="folder-outline"
                  count={Math.max(ideaCount, own.byGroup[id] ?? 0)}
                  href={`/group/${id}`}
                />
              ))}
            </Card>
          )}
        </Loaded>
        {!hasPro && (
          <Text variant="detail" color="soft" className="px-4">
            The free plan includes {FREE_GROUP_LIMIT} groups. Pro has no limit.
          </Text>
        )}
      </Section>
      <GroupSheet {...form.control} />
    </Screen>
  );
}
