import type { Person } from '@ideas/contract';
import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { isolated } from '@/shared/lib/wording';
import { confirm, toast } from '@/shared/ui';
import { blocking } from '../repositories/friend-mutations';

/** Asks, then blocks. It never rejects. */
export function useBlock(): (person: Person) => Promise<void> {
  const { mutateAsync } = useMutation(blocking);
  return async (person) => {
    const name = isolated(person.displayName);
    const agreed = await confirm({
      title: `Block ${name}?`,
      message:
        "Any friendship ends, with every idea shared between you. You won't see each other's comments, and their requests won't reach you. They are not told.",
      action: 'Block',
      destructive: true,
    });
    if (agreed) await mutateAsync(person).then(() => toast(`${name} is blocked`), noop);
  };
}
