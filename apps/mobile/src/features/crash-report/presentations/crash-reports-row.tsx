import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Row, SwitchRow } from '@/shared/ui';
import { crashReports } from '../infra/crashlytics';

export function CrashReportsRow(): ReactElement {
  const choice = useMutation({
    mutationFn: async (enabled: boolean) => crashReports?.setEnabled(enabled),
  });
  if (!crashReports) {
    return <Row icon="bug-outline" title="Crash reports" subtitle="This version sends none" />;
  }
  return (
    <SwitchRow
      icon="bug-outline"
      title="Send crash reports"
      subtitle="To Google's Firebase Crashlytics. They never hold your ideas or your name."
      value={choice.isPending ? choice.variables : crashReports.isEnabled()}
      onChange={choice.mutate}
    />
  );
}
