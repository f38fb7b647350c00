import type { Group, Person } from '@ideas/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useGroups } from '@/features/group';
import { messageOf } from '@/shared/infra/errors';
import { counted, isolated } from '@/shared/lib/wording';
import { Chip, Text } from '@/shared/ui';
import { lastPickedQuery, membersOf } from '../repositories/share-queries';
import type { Sharing } from './use-sharing';

interface QuickPicksProps extends Pick<Sharing, 'picked' | 'setPicked'> {
  candidates: Person[];
  /** Those of them whom the search leaves. */
  listed: Person[];
}

/** Each ticks people in the list, for the owner to confirm. */
export function QuickPicks(props: QuickPicksProps): ReactElement {
  const { candidates, listed, picked, setPicked } = props;
  const groups = useGroups();
  const [notice, setNotice] = useState<string | null>(null);
  const among = (ids: string[] = []): string[] => {
    const wanted = new Set(ids);
    return candidates.map(({ id }) => id).filter((id) => wanted.has(id));
  };
  const lastTime = among(useQuery(lastPickedQuery).data?.userIds);
  const members = useMutation({
    meta: { quiet: true },
    mutationFn: ({ id }: Group) => membersOf(id),
    onError: (error) => setNotice(messageOf(error)),
    onSuccess: (userIds, { name }) => {
      const ids = among(userIds);
      setPicked(ids, true);
      setNotice(
        ids.length > 0
          ? `Picked ${counted(ids.length, 'friend')} from ${isolated(name)}.`
          : `No one to add from ${isolated(name)}. Its members are the friends with whom you share the ideas in it.`,
      );
    },
  });
  const toggle = (label: string, ids: string[]): ReactElement => {
    const isPicked = ids.length > 0 && ids.every((id) => picked.has(id));
    return (
      <Chip
        role="checkbox"
        label={label}
        selected={isPicked}
        disabled={ids.length === 0}
        onPress={() => {
          setNotice(null);
          setPicked(ids, !isPicked);
        }}
      />
    );
  };
  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {toggle(
          'Select all',
          listed.map(({ id }) => id),
        )}
        {lastTime.length > 0 && toggle('Same people as last time', lastTime)}
        {groups.map((group) => (
          <Chip
            key={group.id}
            icon="folder-outline"
            label={group.name}
            disabled={members.isPending}
            onPress={() => members.mutate(group)}
          />
        ))}
      </ScrollView>
      {notice && (
        <Text aria-live="polite" variant="detail" color="soft" className="px-4">
          {notice}
        </Text>
      )}
    </View>
  );
}
