import { TRIAL_WARNING_DAYS } from '@ideas/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useMe, usePlan, useSummary } from '@/features/auth';
import { ownIdeas, useSyncStatus } from '@/features/sync';
import { useOnline } from '@/shared/infra/connectivity';
import { counted } from '@/shared/lib/wording';
import { Banner, Tag, toastError } from '@/shared/ui';

const UPGRADE = { label: 'Upgrade', onPress: (): void => router.push('/upgrade') };

export function PlanBanner(): ReactElement {
  const { plan, trialDaysLeft } = usePlan();
  const shared = useSummary()?.sharedByMe ?? 0;
  if (plan === 'pro') return <Tag icon="sparkles" color="amber" label="Pro plan" />;
  if (plan === 'free') {
    const paused = `${counted(shared, 'shared idea is', 'shared ideas are')} paused. Nothing is deleted.`;
    return (
      <Banner
        icon="sparkles-outline"
        title="Free plan"
        message={shared > 0 ? paused : 'Pro lets you share your ideas.'}
        action={UPGRADE}
      />
    );
  }
  const willPause = trialDaysLeft <= TRIAL_WARNING_DAYS && shared > 0;
  return (
    <Banner
      tone="accent"
      icon={willPause ? 'hourglass-outline' : 'sparkles'}
      title={`Pro trial: ${counted(trialDaysLeft, 'day')} left`}
      message={
        willPause
          ? `Then ${counted(shared, 'shared idea')} will pause. Nothing is deleted.`
          : undefined
      }
      action={UPGRADE}
    />
  );
}

export function EmailBanner(): ReactElement | null {
  if (useMe().emailConfirmed) return null;
  return (
    <Banner
      icon="mail-outline"
      title="Confirm your email"
      action={{ label: 'Enter code', onPress: () => router.push('/settings/email') }}
    />
  );
}

/** Online, a waiting idea leaves too quickly for a banner, which would only make the page jump. */
export function SyncBanner(): ReactElement | null {
  const { waiting, failed } = useSyncStatus();
  const online = useOnline();
  if (!online) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title="You're offline"
        message={
          waiting > 0
            ? `${counted(waiting, 'idea')} waiting to sync`
            : 'New ideas are saved here and sync later.'
        }
      />
    );
  }
  if (failed === 0) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={`${counted(failed, 'idea')} failed to sync`}
      message="Nothing is lost."
      action={{ label: 'Retry', onPress: () => ownIdeas.retryAll().catch(toastError) }}
    />
  );
}

export function SyncProgress(): ReactElement | null {
  const { waiting, failed } = useSyncStatus();
  if (!useOnline() || waiting <= failed) return null;
  return <Tag icon="cloud-upload-outline" label={`${waiting - failed} to sync`} />;
}
