import type { ReactElement } from 'react';
import { Screen } from '@/shared/ui';

export default function DashboardTab(): ReactElement {
  return <Screen kind="tab" title="Dashboard" />;
}
