import { zodResolver } from '@hookform/resolvers/zod';
import { type Group, type GroupInput, groupInput, LENGTH } from '@ideas/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { meQuery } from '@/features/auth';
import { isRefusal } from '@/shared/infra/errors';
import { refusalBeside } from '@/shared/lib/refusal-beside';
import { Button, FormField, Sheet, type SheetControl } from '@/shared/ui';
import { groupsQuery, saveGroup } from '../repositories/group-queries';
import { openUpgrade } from './use-groups';

interface GroupSheetProps extends SheetControl {
  /** The group to rename. Without one, the sheet creates a group. */
  group?: Group;
  onSaved?: (group: Group) => void;
}

function GroupForm({ group, onSaved, onClose }: GroupSheetProps): ReactElement {
  const client = useQueryClient();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(groupInput),
    defaultValues: { name: group?.name ?? '' },
  });
  const refusals = refusalBeside(setError, { GROUP_NAME_TAKEN: 'name' });
  const save = useMutation({
    ...refusals,
    mutationFn: (input: GroupInput) => saveGroup(group?.id, input),
    onSuccess: (saved) => {
      client.setQueryData(groupsQuery.queryKey, (groups = []) => [
        ...groups.filter(({ id }) => id !== saved.id),
        saved,
      ]);
      onClose();
      onSaved?.(saved);
    },
    onError: (error) => {
      if (!isRefusal(error, 'GROUP_LIMIT')) return refusals.onError(error);
      void client.invalidateQueries({ queryKey: meQuery.queryKey });
      onClose();
      openUpgrade();
    },
    onSettled: () => void client.invalidateQueries({ queryKey: groupsQuery.queryKey }),
  });
  const submit = handleSubmit((input) => save.mutate(input));
  return (
    <>
      <FormField
        autoFocus
        control={control}
        name="name"
        label="Group name"
        limit={LENGTH.groupName.max}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Button label={group ? 'Rename' : 'Create group'} busy={save.isPending} onPress={submit} />
    </>
  );
}

export function GroupSheet(props: GroupSheetProps): ReactElement {
  return (
    <Sheet
      open={props.open}
      onClose={props.onClose}
      title={props.group ? 'Rename group' : 'New group'}
    >
      <GroupForm {...props} />
    </Sheet>
  );
}
