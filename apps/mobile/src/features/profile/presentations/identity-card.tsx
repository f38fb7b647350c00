import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProfileForm, useMe } from '@/features/auth';
import { Avatar, Card, IconButton, Sheet, Text, useSheet } from '@/shared/ui';

export function IdentityCard(): ReactElement {
  const { displayName, handle } = useMe();
  const editor = useSheet();
  return (
    <Card className="flex-row items-center pe-2">
      <Avatar name={displayName ?? ''} size={48} />
      <View className="flex-1">
        <Text variant="section" numberOfLines={2} className="text-left">
          {displayName}
        </Text>
        <Text color="soft" numberOfLines={1}>
          @{handle}
        </Text>
      </View>
      <IconButton icon="create-outline" label="Edit name and handle" onPress={editor.show} />
      <Sheet {...editor.control} title="Name and handle">
        <ProfileForm submitLabel="Save" onSaved={editor.hide} />
      </Sheet>
    </Card>
  );
}
