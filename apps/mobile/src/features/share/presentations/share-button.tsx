import type { ReactElement } from 'react';
import type { LocalIdea } from '@/features/sync';
import { Button, useSheet } from '@/shared/ui';
import { ShareSheet } from './share-sheet';

export function ShareButton({ idea }: { idea: LocalIdea }): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <Button icon="paper-plane-outline" label="Share" onPress={sheet.show} />
      <ShareSheet {...sheet.control} idea={idea} />
    </>
  );
}
