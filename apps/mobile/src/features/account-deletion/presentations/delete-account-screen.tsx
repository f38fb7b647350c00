import type { DeletionPreview, Store } from '@ideas/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking, Platform, View } from 'react-native';
import { useAccount } from '@/features/auth';
import { counted, longDate } from '@/shared/lib/wording';
import {
  Banner,
  Button,
  Card,
  confirm,
  Loaded,
  Row,
  Screen,
  Section,
  Text,
  toastError,
} from '@/shared/ui';
import { cancellingAt } from '../models/subscription';
import { previewQuery, requestMutation } from '../repositories/deletion-queries';
import { ExportControl } from './export-control';
import { UnsyncedBanner } from './unsynced-banner';
import { useExport } from './use-export';

function SubscriptionBanner({ store }: { store: Store }): ReactElement {
  const { name, url } = cancellingAt(store, Platform.OS);
  return (
    <Banner
      tone="accent"
      icon="card-outline"
      title="This does not cancel Pro"
      message={`${name} keeps billing you until you cancel there.`}
      action={{
        label: 'Open store',
        onPress: () => Linking.openURL(url).catch(toastError),
      }}
    />
  );
}

function Counts({ ideas, media, comments, ratings, friends }: DeletionPreview): ReactElement {
  return (
    <Card rows>
      <Row
        icon="bulb-outline"
        title={counted(ideas, 'idea')}
        subtitle={ideas > 0 ? 'With their ratings and comments' : undefined}
      />
      <Row
        icon="images-outline"
        title={counted(media, 'photo or recording', 'photos and recordings')}
      />
      <Row icon="chatbubble-outline" title={`${counted(comments, 'comment')} you wrote`} />
      <Row icon="star-outline" title={`${counted(ratings, 'rating')} you gave`} />
      <Row icon="people-outline" title={counted(friends, 'friendship')} />
    </Card>
  );
}

function Step({ when, what }: { when: string; what: string }): ReactElement {
  return (
    <View className="gap-0.5">
      <Text variant="strong">{when}</Text>
      <Text color="soft">{what}</Text>
    </View>
  );
}

function Consequences({ preview }: { preview: DeletionPreview }): ReactElement {
  const account = useAccount();
  const request = useMutation(requestMutation);
  const download = useExport();
  const date = longDate(preview.erasesAt);

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: 'Delete your account?',
      message: `You are signed out everywhere now, and everything is erased on ${date}.`,
      action: 'Delete account',
      destructive: true,
    });
    if (agreed) request.mutate(account);
  }

  return (
    <>
      {preview.subscribedThrough && <SubscriptionBanner store={preview.subscribedThrough} />}
      <Section title="What will be erased">
        <Counts {...preview} />
        <UnsyncedBanner message="That work is lost at once, even if you keep the account later." />
      </Section>
      <Section title="What happens">
        <Card className="gap-4">
          <Step
            when="At once"
            what="You are signed out on every device. Friends no longer see you or your ideas, your ratings leave their averages, and your comments read “comment removed”. Their replies stay."
          />
          <Step
            when={`On ${date}`}
            what="Everything is erased for good. Until then, you can sign in to keep your account."
          />
        </Card>
      </Section>
      <View className="gap-2.5">
        <ExportControl download={download} kind="secondary" />
        <Button
          kind="danger"
          label="Delete my account"
          busy={request.isPending}
          disabled={download.status === 'pending'}
          onPress={ask}
        />
      </View>
    </>
  );
}

export function DeleteAccountScreen(): ReactElement {
  return (
    <Screen title="Delete account">
      <Loaded query={useQuery(previewQuery)} skeletonRows={5}>
        {(preview) => <Consequences preview={preview} />}
      </Loaded>
    </Screen>
  );
}
