import { LENGTH } from '@ideas/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '@/shared/infra/connectivity';
import { Button, Field } from '@/shared/ui';
import type { Composer } from './use-composer';

interface CommentFieldProps {
  composer: Composer;
  label: string;
  placeholder?: string;
  hint?: string;
  autoFocus?: boolean;
  /** Shows "Cancel" beside "Send". */
  onCancel?: () => void;
  onSent?: () => void;
}

export function CommentField(props: CommentFieldProps): ReactElement {
  const { composer, label, placeholder = label, hint, autoFocus, onCancel, onSent } = props;
  const { draft, problem, refusal, canSend, edit } = composer;
  const online = useOnline();
  const send = async (): Promise<void> => {
    if (await composer.send()) onSent?.();
  };
  return (
    <View className="gap-2">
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
        hint={online || refusal ? hint : "You're offline. What you type is kept until you send it."}
        className={`max-h-48 ${draft.text ? 'min-h-28' : 'min-h-[52px]'} ${refusal ? 'border-hairline bg-well' : ''}`}
      />
      <View className="flex-row justify-end gap-2">
        {onCancel && <Button compact kind="plain" label="Cancel" onPress={onCancel} />}
        <Button compact label="Send" icon="arrow-up" disabled={!canSend} onPress={send} />
      </View>
    </View>
  );
}
