import { LENGTH } from '@ideas/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { useOnline } from '@/shared/infra/connectivity';
import { Field, IconButton } from '@/shared/ui';
import type { Composer } from './use-composer';

const input = tv({
  base: 'min-h-[52px] resize-none',
  variants: { roomy: { true: 'max-h-48 min-h-24' }, off: { true: 'border-hairline bg-well' } },
});

const OFFLINE = "You're offline. What you type is kept until you send it.";

interface CommentFieldProps {
  composer: Composer;
  label: string;
  placeholder?: string;
  hint?: string;
  autoFocus?: boolean;
  onSent?: () => void;
}

/** Send stands beside the field's first line, where the keyboard does not cover it. */
export function CommentField(props: CommentFieldProps): ReactElement {
  const { composer, label, placeholder = label, hint, autoFocus, onSent } = props;
  const { draft, problem, refusal, canSend, edit } = composer;
  const online = useOnline();
  const send = async (): Promise<void> => {
    if (await composer.send()) onSent?.();
  };
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <Field
          multiline
          hideLabel
          label={label}
          placeholder={placeholder}
          autoFocus={autoFocus}
          editable={!refusal}
          aria-disabled={Boolean(refusal)}
          value={draft.text}
          onChangeText={(text) => edit({ text })}
          limit={LENGTH.comment.max}
          error={problem ?? undefined}
          hint={online || refusal ? hint : OFFLINE}
          className={input({ roomy: draft.text !== '', off: Boolean(refusal) })}
        />
      </View>
      <IconButton
        icon="arrow-up"
        label="Send"
        color={canSend ? 'on-marigold' : 'ink'}
        disabled={!canSend}
        onPress={send}
        className={canSend ? 'mt-1 bg-marigold' : 'mt-1 bg-hairline'}
      />
    </View>
  );
}
