import type { ReactElement } from 'react';
import { Screen } from '@/shared/ui';

export default function SearchTab(): ReactElement {
  return <Screen kind="tab" title="Search" />;
}
