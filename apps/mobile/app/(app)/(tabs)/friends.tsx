import type { ReactElement } from 'react';
import { Screen } from '@/shared/ui';

export default function FriendsTab(): ReactElement {
  return <Screen kind="tab" title="Friends" />;
}
