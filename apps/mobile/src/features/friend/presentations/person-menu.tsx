import type { Person } from '@ideas/contract';
import type { ReactElement } from 'react';
import { ReportSheet } from '@/features/report';
import { ActionMenu, type MenuItem, type SheetControl, useSheet } from '@/shared/ui';
import { useBlock } from './use-block';

interface PersonMenuProps extends SheetControl {
  person: Person;
  /** Listed before Report and Block. */
  items?: MenuItem[];
}

export function PersonMenu({ person, items = [], ...menu }: PersonMenuProps): ReactElement {
  const report = useSheet();
  const block = useBlock();
  return (
    <>
      <ActionMenu
        {...menu}
        title={person.displayName}
        items={[
          ...items,
          { title: 'Report', icon: 'flag-outline', onPress: report.show },
          { title: 'Block', icon: 'ban-outline', danger: true, onPress: () => block(person) },
        ]}
      />
      <ReportSheet key={person.id} {...report.control} target={{ userId: person.id }} />
    </>
  );
}
