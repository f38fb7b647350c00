import { TRIAL_DAYS } from '@ideas/rules';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { match } from 'ts-pattern';
import { Banner, Button, Text } from '@/shared/ui';
import type { Ending } from '../models/account';
import { useSession } from '../services/session';
import { signIn } from '../services/sign-in';
import { WelcomePicture } from './welcome-picture';

function EndingNotice({ ending }: { ending: Ending }): ReactElement | null {
  return match(ending.reason)
    .with('signed-out', () => null)
    .with('expired', () => (
      <Banner
        title="You have been signed out"
        message="Sign in again. Anything that had not synced is still on this device."
      />
    ))
    .with('deleted-here', 'deleted-elsewhere', () => (
      <Banner
        title="Your account is being deleted"
        message="Until it is erased, you can sign in to keep it."
      />
    ))
    .with('erased', () => (
      <Banner
        title="Your account has been erased"
        message="Nothing of it is left on this device. You are welcome back any time."
      />
    ))
    .exhaustive();
}

export function WelcomeScreen(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const ending = useSession((session) => session.ending);
  const { mutate: start, isPending, variables: intent } = useMutation({ mutationFn: signIn });
  return (
    <ScrollView
      className="flex-1 bg-ground"
      contentContainerClassName="grow gap-6 px-6"
      contentContainerStyle={{ paddingTop: top + 16, paddingBottom: bottom + 20 }}
    >
      {ending && <EndingNotice ending={ending} />}
      <View className="grow justify-center gap-8">
        <WelcomePicture />
        <View className="gap-2">
          <Text variant="title" heading={1} className="text-center">
            Idea Sharing
          </Text>
          <Text color="soft" className="text-center">
            Catch an idea as a note, a photo or your voice. Then find out what your friends make of
            it.
          </Text>
        </View>
      </View>
      <View className="gap-2.5">
        <Button
          label="Create account"
          busy={isPending && intent === 'sign-up'}
          disabled={isPending}
          onPress={() => start('sign-up')}
        />
        <Button
          kind="secondary"
          label="Sign in"
          busy={isPending && intent === 'sign-in'}
          disabled={isPending}
          onPress={() => start('sign-in')}
        />
        <Text variant="detail" color="soft" className="mt-1 text-center">
          Free, with {TRIAL_DAYS} days of Pro to start.
        </Text>
      </View>
    </ScrollView>
  );
}
