import { LENGTH } from '@ideas/contract';
import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { usePlan } from '@/features/auth';
import type { LocalIdea } from '@/features/sync';
import { useOnline } from '@/shared/infra/connectivity';
import { counted, isolated } from '@/shared/lib/wording';
import {
  Banner,
  Button,
  EmptyState,
  Failure,
  Field,
  Loaded,
  Sheet,
  type SheetControl,
  toast,
} from '@/shared/ui';
import { AudienceList } from './audience-list';
import { useRemoveRecipient } from './use-remove-recipient';
import { type Sharing, useSharing } from './use-sharing';

function NotSynced({ idea }: { idea: LocalIdea }): ReactElement {
  const online = useOnline();
  const waiting = online ? 'Still uploading' : "You're offline";
  return (
    <Banner
      icon="cloud-upload-outline"
      title={idea.syncState === 'failed' ? 'This idea failed to sync' : waiting}
      message="You can share it once it has synced."
    />
  );
}

interface SendBarProps {
  idea: LocalIdea;
  sharing: Sharing;
  onShared: () => void;
}

function SendBar({ idea, sharing, onShared }: SendBarProps): ReactElement {
  const { picked, question, setQuestion, questionError, sending } = sharing;
  const isSynced = idea.syncState === 'synced';
  const send = (): void =>
    sending.mutate(undefined, {
      onSuccess: ({ items }) => {
        const only = items.length === 1 ? items[0]?.recipient : undefined;
        onShared();
        toast(`Sent to ${only ? isolated(only.displayName) : counted(items.length, 'friend')}`);
      },
    });
  return (
    <>
      {isSynced ? <Failure error={sending.error} /> : <NotSynced idea={idea} />}
      <Field
        hideLabel
        label="Ask a question (optional)"
        placeholder="Ask a question (optional)"
        hint={question ? 'It is posted as your comment.' : undefined}
        limit={LENGTH.comment.max}
        error={questionError}
        value={question}
        onChangeText={setQuestion}
      />
      <Button
        icon="paper-plane-outline"
        label={picked.size > 0 ? `Share with ${counted(picked.size, 'friend')}` : 'Share'}
        disabled={picked.size === 0 || !isSynced || Boolean(questionError)}
        busy={sending.isPending}
        onPress={send}
      />
    </>
  );
}

export function ShareSheet({ idea, ...sheet }: SheetControl & { idea: LocalIdea }): ReactElement {
  const { hasPro } = usePlan();
  const sharing = useSharing(idea, sheet.open);
  const removal = useRemoveRecipient({ quiet: true });
  const afterClosing = useRef<() => void>(null);
  const leaveFor = (label: string, go: () => void): { label: string; onPress: () => void } => ({
    label,
    onPress: () => {
      afterClosing.current = go;
      sheet.onClose();
    },
  });
  const upgrade = leaveFor('Upgrade', () => router.push('/upgrade'));
  const onClosed = (): void => {
    sharing.sending.reset();
    removal.reset();
    afterClosing.current?.();
    afterClosing.current = null;
  };

  const { data: audience } = sharing.audience;
  const canPick = Boolean(audience?.candidates.length);
  const isEmpty = audience && !canPick && audience.recipients.length === 0;
  const nobody = hasPro ? (
    <EmptyState
      icon="people-outline"
      title="Add a friend first"
      message="Ideas are shared with friends only. Until then, this one is private."
      action={leaveFor('Add friends', () => router.dismissTo('/friends'))}
    />
  ) : (
    <EmptyState
      icon="sparkles-outline"
      title="Sharing needs Pro"
      message="Share with any number of friends, and get their ratings and comments."
      action={upgrade}
    />
  );
  return (
    <Sheet
      {...sheet}
      tall
      title="Share this idea"
      onClosed={onClosed}
      footer={
        (canPick || sharing.sending.isPending) && (
          <SendBar idea={idea} sharing={sharing} onShared={sheet.onClose} />
        )
      }
    >
      <View className="gap-2 px-4 pb-1">
        {!hasPro && !isEmpty && (
          <Banner
            tone="accent"
            icon="pause-circle-outline"
            title="Sharing needs Pro"
            message="This idea is paused. Friends can read it, but not rate or comment."
            action={upgrade}
          />
        )}
        <Failure error={removal.error} />
      </View>
      <Loaded query={sharing.audience}>
        {(loaded) =>
          isEmpty ? (
            nobody
          ) : (
            <AudienceList
              audience={loaded}
              picked={sharing.picked}
              setPicked={sharing.setPicked}
              onRemove={removal.remove}
            />
          )
        }
      </Loaded>
    </Sheet>
  );
}
