import type { Person } from '@ideas/contract';
import type { ReactElement } from 'react';
import { Avatar } from './avatar';
import { Row, type RowProps } from './row';

interface PersonRowProps extends Omit<RowProps, 'title' | 'leading'> {
  person: Person;
}

export function PersonRow({ person, ...row }: PersonRowProps): ReactElement {
  return (
    <Row
      title={person.displayName}
      subtitle={`@${person.handle}`}
      leading={<Avatar name={person.displayName} />}
      {...row}
    />
  );
}
