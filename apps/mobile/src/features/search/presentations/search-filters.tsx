import { type Friendship, ideaType, type SearchQuery } from '@ideas/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMe } from '@/features/auth';
import { TYPE_NAMES } from '@/features/capture/models/idea-form';
import { useGroups } from '@/features/group';
import { fetchAll } from '@/shared/infra/paging';
import { ActionMenu, Chip, choicesOf, useSheet } from '@/shared/ui';

export type Filters = Partial<Pick<SearchQuery, 'type' | 'groupId' | 'authorId' | 'archived'>>;

interface MenuChipProps {
  name: string;
  options: { id: string; name: string }[];
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}

function MenuChip({ name, options, value, onChange }: MenuChipProps): ReactElement {
  const menu = useSheet();
  const chosen = options.find(({ id }) => id === value);
  const any = { id: undefined, name: `Any ${name.toLowerCase()}` };
  return (
    <>
      <Chip label={chosen?.name ?? name} selected={value !== undefined} onPress={menu.show} />
      <ActionMenu
        {...menu.control}
        title={name}
        items={choicesOf([any, ...options], value, onChange)}
      />
    </>
  );
}

/** Only a friend can be the author of an idea that is shared with the user. */
function useAuthors(): MenuChipProps['options'] {
  const { id } = useMe();
  const { data: friends = [] } = useQuery({
    queryKey: ['friends', 'authors'],
    queryFn: () => fetchAll<Friendship>('/friends', { query: { view: 'accepted' } }),
  });
  return [
    { id, name: 'Me' },
    ...friends.map(({ user }) => ({ id: user.id, name: user.displayName })),
  ];
}

interface SearchFiltersProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function SearchFilters({ filters, onChange }: SearchFiltersProps): ReactElement {
  const change = (changed: Filters): void => onChange({ ...filters, ...changed });
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {ideaType.options.map((type) => (
        <Chip
          key={type}
          role="checkbox"
          label={TYPE_NAMES[type]}
          selected={filters.type === type}
          onPress={() => change({ type: filters.type === type ? undefined : type })}
        />
      ))}
      <Chip
        role="checkbox"
        label="Archived"
        selected={filters.archived}
        onPress={() => change({ archived: filters.archived ? undefined : true })}
      />
      <MenuChip
        name="Group"
        options={useGroups()}
        value={filters.groupId}
        onChange={(groupId) => change({ groupId })}
      />
      <MenuChip
        name="Author"
        options={useAuthors()}
        value={filters.authorId}
        onChange={(authorId) => change({ authorId })}
      />
    </View>
  );
}
