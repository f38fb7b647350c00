import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Text } from './text';
import { FLOATING_BUTTON_ROOM, PAGE_MARGIN } from './theme';

const SECTION_GAP = 24;

/** A screen that a link opened has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  title: string;
  /** A tab has a large title. So has `root`, which is outside the tabs. Neither goes back. */
  kind?: 'page' | 'modal' | 'tab' | 'root';
  onBack?: () => void;
  /** Icon buttons or a compact button, at the end of the header. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  children?: ReactNode;
}

function Header({ title, kind = 'page', onBack = goBack, actions }: ScreenProps): ReactElement {
  const isLarge = kind === 'tab' || kind === 'root';
  return (
    <View
      className={`min-h-14 flex-row items-center gap-1 pe-2 ${isLarge ? 'ps-4 pt-3 pb-1' : 'ps-1'}`}
    >
      {kind === 'page' && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      {kind === 'modal' && <IconButton icon="close" label="Close" onPress={onBack} />}
      <Text
        variant={isLarge ? 'title' : 'section'}
        heading={1}
        numberOfLines={isLarge ? 2 : 1}
        maxFontSizeMultiplier={1.5}
        className="flex-1 text-left"
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

export function Screen(props: ScreenProps): ReactElement {
  const { kind, footer, scroll = true, children } = props;
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = kind === 'tab' ? 0 : insets.bottom;
  const pageEnd = kind === 'tab' ? FLOATING_BUTTON_ROOM : SECTION_GAP + (footer ? 0 : bottomInset);
  return (
    <View className="flex-1 bg-ground" style={{ paddingTop: insets.top }}>
      <Header {...props} />
      {scroll ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          bottomOffset={footerHeight + PAGE_MARGIN}
          style={{ flex: 1 }}
          contentContainerStyle={{
            flexGrow: 1,
            gap: SECTION_GAP,
            paddingHorizontal: PAGE_MARGIN,
            paddingTop: 8,
            paddingBottom: pageEnd,
          }}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          {children}
        </KeyboardAvoidingView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            className="gap-2 bg-ground px-4 pt-2"
            style={{ paddingBottom: bottomInset + 12 }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
