import type { ReactElement } from 'react';
import { Screen } from '@/shared/ui';

export default function GroupsTab(): ReactElement {
  return <Screen kind="tab" title="Groups" />;
}
