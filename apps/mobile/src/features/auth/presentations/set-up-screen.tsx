import type { ReactElement } from 'react';
import { Button, Screen, Text, toastError } from '@/shared/ui';
import { endSession } from '../services/session';
import { ProfileForm } from './profile-form';
import { useMe } from './use-account';

export function SetUpScreen(): ReactElement {
  const { email } = useMe();
  return (
    <Screen kind="root" title="Set up profile">
      <Text color="soft">You are signed in as {email}. One more step, and you're in.</Text>
      <ProfileForm submitLabel="Continue" />
      <Button
        kind="plain"
        label="Sign out"
        className="-mt-3"
        onPress={() => endSession({ reason: 'signed-out' }).catch(toastError)}
      />
    </Screen>
  );
}
