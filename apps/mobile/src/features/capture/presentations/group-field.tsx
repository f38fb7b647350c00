import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { GroupPicker, useGroupName } from '@/features/group';
import { Card, Row, useSheet } from '@/shared/ui';

interface GroupFieldProps {
  value: string | null;
  onChange: (groupId: string | null) => void;
}

export function GroupField({ value, onChange }: GroupFieldProps): ReactElement {
  const sheet = useSheet();
  const name = useGroupName(value);
  const choose = (): void => {
    Keyboard.dismiss();
    sheet.show();
  };
  return (
    <Card rows>
      <Row icon="folder-outline" title="Group" value={name ?? 'None'} onPress={choose} />
      <GroupPicker {...sheet.control} value={value} onChange={onChange} />
    </Card>
  );
}
