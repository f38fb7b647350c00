import type { ReactElement } from 'react';
import { useGroupName } from '@/features/group';
import { Card, Row } from '@/shared/ui';

export function GroupRow({
  groupId,
  onPress,
}: {
  groupId: string | null;
  onPress: () => void;
}): ReactElement {
  return (
    <Card rows className="py-0">
      <Row
        icon="folder-outline"
        title="Group"
        value={useGroupName(groupId) ?? 'None'}
        onPress={onPress}
      />
    </Card>
  );
}
