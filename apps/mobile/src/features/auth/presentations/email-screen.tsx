import { zodResolver } from '@hookform/resolvers/zod';
import { type EmailChange, emailChange, emailConfirmation, type Profile } from '@ideas/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { api } from '@/shared/infra/api';
import { refusalBeside } from '@/shared/lib/refusal-beside';
import {
  Button,
  Card,
  FormField,
  goBack,
  Screen,
  Sheet,
  Tag,
  Text,
  toast,
  useSheet,
} from '@/shared/ui';
import { meQuery } from '../repositories/account-queries';
import { useMe } from './use-account';

function CodeForm(): ReactElement {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailConfirmation),
    defaultValues: { code: '' },
  });
  const confirmation = useMutation({
    ...refusalBeside(setError, { WRONG_CODE: 'code' }),
    mutationFn: (input: { code: string }) => api.post<Profile>('/me/email/confirm', input),
    onSuccess: (profile, _input, _result, { client }) => {
      client.setQueryData(meQuery.queryKey, profile);
      toast('Email confirmed');
      goBack();
    },
  });
  const resending = useMutation({
    mutationFn: () => api.post('/me/email/resend'),
    onSuccess: () => toast('A new code is on its way'),
  });
  const submit = handleSubmit((input) => confirmation.mutate(input));
  return (
    <View className="gap-3">
      <FormField
        control={control}
        name="code"
        label="Confirmation code"
        hint="We mailed you 6 digits. Only a confirmed address can reset your password."
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => submit()}
      />
      <Button label="Confirm" busy={confirmation.isPending} onPress={submit} />
      <Button
        kind="plain"
        label="Send a new code"
        busy={resending.isPending}
        onPress={resending.mutate}
      />
    </View>
  );
}

function ChangeForm({ onChanged }: { onChanged: () => void }): ReactElement {
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(emailChange),
    defaultValues: { email: '', password: '' },
  });
  const change = useMutation({
    ...refusalBeside(setError, { EMAIL_TAKEN: 'email', WRONG_PASSWORD: 'password' }),
    mutationFn: (input: EmailChange) => api.put<Profile>('/me/email', input),
    onSuccess: (profile, _input, _result, { client }) => {
      client.setQueryData(meQuery.queryKey, profile);
      onChanged();
    },
  });
  const submit = handleSubmit((input) => change.mutate(input));
  return (
    <>
      <FormField
        control={control}
        name="email"
        label="New email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        secureTextEntry
        control={control}
        name="password"
        label="Your password"
        autoComplete="current-password"
        autoCapitalize="none"
        onSubmitEditing={() => submit()}
      />
      <Button label="Save and send a code" busy={change.isPending} onPress={submit} />
    </>
  );
}

export function EmailScreen(): ReactElement {
  const { email, emailConfirmed } = useMe();
  const change = useSheet();
  return (
    <Screen title="Email">
      <Card>
        <View className="gap-1">
          <Text selectable variant="strong">
            {email}
          </Text>
          {emailConfirmed ? (
            <Tag icon="checkmark-circle" color="good" label="Confirmed" />
          ) : (
            <Tag icon="time-outline" color="amber" label="Not confirmed yet" />
          )}
        </View>
        <Button compact kind="secondary" label="Change address" onPress={change.show} />
      </Card>
      {!emailConfirmed && <CodeForm key={email} />}
      <Sheet {...change.control} title="Change address">
        <ChangeForm onChanged={change.hide} />
      </Sheet>
    </Screen>
  );
}
