import type { ReactElement } from 'react';
import { ActionMenu, choicesOf, type SheetControl, useSheet } from '@/shared/ui';
import { GroupSheet } from './group-sheet';
import { useGroupName, useGroups, useNewGroup } from './use-groups';

interface GroupPickerProps extends SheetControl {
  value: string | null;
  onChange: (groupId: string | null) => void;
}

export function GroupPicker({ value, onChange, ...sheet }: GroupPickerProps): ReactElement {
  const groups = useGroups();
  const current = useGroupName(value) ? value : null;
  const form = useSheet();
  const newGroup = useNewGroup(form.show);
  const options = [{ id: null, name: 'No group' }, ...groups];
  return (
    <>
      <ActionMenu
        {...sheet}
        title="Choose a group"
        items={[
          ...choicesOf(options, current, onChange),
          { title: 'New group', icon: 'add', onPress: newGroup },
        ]}
      />
      <GroupSheet {...form.control} onSaved={({ id }) => onChange(id)} />
    </>
  );
}
