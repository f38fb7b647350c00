import type { SharedIdea } from '@ideas/contract';
import { type ReactElement, useState } from 'react';
import { Banner, Card, Text } from '@/shared/ui';
import { CommentField } from './comment-field';
import { useComposer } from './use-composer';

const QUESTION = 'What would make it better?';

interface SuggestionBoxProps {
  idea: SharedIdea;
  /** Without an invitation it shows only to finish a suggestion that was begun. */
  isInvited: boolean;
}

export function SuggestionBox({ idea, isInvited }: SuggestionBoxProps): ReactElement | null {
  const composer = useComposer(idea, 'suggestion');
  const [hasSent, setSent] = useState(false);
  const [wasBegun, setBegun] = useState(false);
  const hasText = composer.draft.text !== '';
  if (hasText && !wasBegun) setBegun(true);

  if (hasSent && !hasText) {
    return <Banner icon="checkmark-circle-outline" title="Your suggestion is in the comments" />;
  }
  if (!hasText && (composer.refusal || !(isInvited || wasBegun))) return null;
  return (
    <Card>
      <Text variant="strong" heading={3}>
        {QUESTION}
      </Text>
      <CommentField
        composer={composer}
        label={QUESTION}
        placeholder="One thing to change"
        hint="Optional. Everyone who has this idea sees it as a comment."
        onSent={() => setSent(true)}
      />
    </Card>
  );
}
