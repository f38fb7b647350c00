import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { messageOf } from '../infra/errors';
import type { Action } from './banner';
import { Text } from './text';
import { TopLayer } from './top-layer';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 8000;
/** Clears a screen's header, whose buttons stay usable. */
const BELOW_HEADER = 60;

export function toast(message: string, action?: Action): void {
  Toast.show({
    type: 'notice',
    text1: message,
    props: { action },
    visibilityTime: action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function toastError(error: unknown): void {
  toast(messageOf(error));
}

function Notice({ message, action }: { message?: string; action?: Action }): ReactElement {
  return (
    <View
      role="status"
      className="mx-4 min-h-12 max-w-[528px] flex-row items-center rounded-[14px] bg-ink shadow-lg"
    >
      <Text variant="label" color="card" numberOfLines={4} className="shrink px-4 py-3">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          className="min-h-12 justify-center px-4 active:opacity-60"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="label" color="card" className="font-bold underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const config: ToastConfig = {
  notice: ({ isVisible, text1, props }) => isVisible && <Notice message={text1} {...props} />,
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <TopLayer>
      <Toast config={config} type="notice" topOffset={top + BELOW_HEADER} />
    </TopLayer>
  );
}
