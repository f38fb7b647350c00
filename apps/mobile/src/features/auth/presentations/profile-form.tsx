import { zodResolver } from '@hookform/resolvers/zod';
import { LENGTH, type Profile, type ProfileInput, profileInput } from '@ideas/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { api } from '@/shared/infra/api';
import { refusalBeside } from '@/shared/lib/refusal-beside';
import { Button, FormField } from '@/shared/ui';
import { meQuery } from '../repositories/account-queries';
import { useAccount, useMe } from './use-account';

interface ProfileFormProps {
  submitLabel: string;
  onSaved?: () => void;
}

/** The name and handle, at set-up and when edited later. */
export function ProfileForm({ submitLabel, onSaved }: ProfileFormProps): ReactElement {
  const me = useMe();
  const { queryClient } = useAccount();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(profileInput),
    defaultValues: { displayName: me.displayName ?? '', handle: me.handle ?? '' },
  });
  const save = useMutation({
    ...refusalBeside(setError, { HANDLE_TAKEN: 'handle' }),
    mutationFn: (input: ProfileInput) => api.put<Profile>('/me/profile', input),
    onSuccess: (profile) => {
      queryClient.setQueryData(meQuery.queryKey, profile);
      onSaved?.();
    },
  });
  const submit = handleSubmit((input) => save.mutate(input));
  return (
    <View className="gap-5">
      <FormField
        control={control}
        name="displayName"
        label="Display name"
        hint="Friends see it on your ideas, ratings and comments."
        limit={LENGTH.displayName.max}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('handle')}
      />
      <FormField
        control={control}
        name="handle"
        label="Handle"
        hint={`Friends find you by it. ${LENGTH.handle.min} to ${LENGTH.handle.max} characters: a–z, 0–9 and _.`}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Button label={submitLabel} busy={save.isPending} onPress={submit} />
    </View>
  );
}
