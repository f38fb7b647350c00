import type { ReactElement } from 'react';
import { Screen } from '@/shared/ui';

export default function ProfileTab(): ReactElement {
  return <Screen kind="tab" title="Profile" />;
}
