import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '@/shared/ui';

interface OverlayButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** White on a dark disc in both themes, because it stands on a picture. */
export function OverlayButton({ icon, label, onPress }: OverlayButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="size-12 items-center justify-center rounded-full bg-black/60 active:opacity-60"
    >
      <Ionicons aria-hidden name={icon} size={26} color="white" />
    </Pressable>
  );
}

interface FullScreenProps {
  /** "photo" or "camera". */
  name: string;
  onClose: () => void;
  children: ReactNode;
}

export function FullScreen({ name, onClose, children }: FullScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Modal aria-label={name} animationType="fade" statusBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden', backgroundColor: 'black' }}>
        {children}
        <View className="absolute start-3" style={{ top: top + 12 }}>
          <OverlayButton icon="close" label={`Close the ${name}`} onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
