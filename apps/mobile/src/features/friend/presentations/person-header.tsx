import type { Person } from '@ideas/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Text } from '@/shared/ui';

export function PersonHeader({ person }: { person: Person }): ReactElement {
  return (
    <View className="items-center gap-1">
      <Avatar name={person.displayName} size={80} />
      <Text variant="headline" heading={2} className="mt-2 max-w-full text-center">
        {person.displayName}
      </Text>
      <Text color="soft">@{person.handle}</Text>
    </View>
  );
}
