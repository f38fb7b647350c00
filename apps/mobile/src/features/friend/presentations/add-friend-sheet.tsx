import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useMe } from '@/features/auth';
import { messageOf } from '@/shared/infra/errors';
import { Button, Chip, Field, Sheet, type SheetControl, toast } from '@/shared/ui';
import { type AddBy, readRequest } from '../models/circle';
import { requesting } from '../repositories/friend-mutations';
import { outcomeOf } from './request-outcome';

const WAYS: Record<AddBy, string> = { handle: 'Handle', code: 'Invite code' };

export function AddFriendSheet(sheet: SheetControl): ReactElement {
  const me = useMe();
  const [by, setBy] = useState<AddBy>('handle');
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const sending = useMutation({ ...requesting, meta: { quiet: true } });
  const send = (): void => {
    const request = readRequest(by, typed);
    if ('problem' in request) {
      setProblem(request.problem);
      return;
    }
    sending.mutate(request, {
      onError: (error) => setProblem(messageOf(error)),
      onSuccess: (friendship) => {
        sheet.onClose();
        setTyped('');
        toast(outcomeOf(friendship));
      },
    });
  };
  return (
    <Sheet
      {...sheet}
      title="Add a friend"
      onClosed={() => setProblem(undefined)}
      footer={<Button label="Send request" busy={sending.isPending} onPress={send} />}
    >
      <View role="radiogroup" aria-label="Add by" className="flex-row flex-wrap gap-x-2">
        {(['handle', 'code'] as const).map((way) => (
          <Chip
            key={way}
            role="radio"
            label={WAYS[way]}
            selected={way === by}
            onPress={() => {
              setBy(way);
              setProblem(undefined);
            }}
          />
        ))}
      </View>
      <Field
        autoFocus
        label={by === 'handle' ? 'Their handle' : 'Their invite code'}
        hint={
          by === 'handle'
            ? `It is on their Profile tab. Yours is @${me.handle}.`
            : 'It is on their Friends tab. You can paste their link too.'
        }
        error={problem}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setProblem(undefined);
        }}
        autoCapitalize={by === 'code' ? 'characters' : 'none'}
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send}
      />
    </Sheet>
  );
}
