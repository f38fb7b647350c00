import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSummary } from '@/features/auth';
import { counted } from '@/shared/lib/wording';
import { Badge, Icon, Text } from '@/shared/ui';

const TABS = [
  { name: 'index', label: 'Dashboard', icon: 'bulb' },
  { name: 'groups', label: 'Groups', icon: 'albums' },
  { name: 'search', label: 'Search', icon: 'search' },
  { name: 'friends', label: 'Friends', icon: 'people' },
  { name: 'profile', label: 'Profile', icon: 'person-circle' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const requests = useSummary()?.incomingRequests ?? 0;
  const current = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="flex-row border-hairline border-t bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, label, icon }) => {
        const selected = name === current;
        const badge = name === 'friends' ? requests : 0;
        const color = selected ? 'amber' : 'soft';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={badge > 0 ? `${label}, ${counted(badge, 'request')}` : label}
            onPress={() => navigation.navigate(name)}
            className="min-h-14 flex-1 flex-col-reverse items-center justify-center gap-0.5 py-1 active:opacity-60"
          >
            <Text
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              className="font-medium text-[11px] leading-[14px]"
            >
              {label}
            </Text>
            <View>
              <Icon name={selected ? icon : `${icon}-outline`} size={24} color={color} />
              <View className="absolute -top-1 start-4">
                <Badge count={badge} />
              </View>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

/** Floats over whichever tab is open. */
export function WithCaptureButton({ children }: { children: ReactElement }): ReactElement {
  return (
    <View className="flex-1">
      {children}
      <Pressable
        role="button"
        aria-label="New idea"
        onPress={() => router.push('/idea/new')}
        className="absolute end-4 bottom-4 size-[60px] items-center justify-center rounded-full bg-marigold shadow-lg active:scale-95"
      >
        <Icon name="add" size={32} color="on-marigold" />
      </Pressable>
    </View>
  );
}
