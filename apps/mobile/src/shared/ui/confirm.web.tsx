import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { create } from 'zustand';
import { Button } from './button';
import type { Question } from './question';
import { Text } from './text';

interface OpenQuestion extends Question {
  answer: (agreed: boolean) => void;
}

const useOpenQuestion = create<OpenQuestion | null>(() => null);

export function confirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState()?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useOpenQuestion.setState(null, true);
      resolve(agreed);
    };
    useOpenQuestion.setState({ ...question, answer }, true);
  });
}

export function ConfirmHost(): ReactElement | null {
  const question = useOpenQuestion();
  if (!question) return null;
  const { title, message, action, cancel = 'Cancel', destructive, answer } = question;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-black/50 p-6">
        <View className="w-full max-w-[360px] gap-2 rounded-3xl bg-card p-5">
          <Text variant="section" heading={2}>
            {title}
          </Text>
          <Text color="soft">{message}</Text>
          <View className="mt-3 flex-col-reverse gap-2">
            <Button kind="secondary" label={cancel} onPress={() => answer(false)} />
            <Button
              kind={destructive ? 'danger' : 'primary'}
              label={action}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
