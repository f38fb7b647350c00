import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar, WithCaptureButton } from '@/bootstrap/tab-bar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <WithCaptureButton>{children}</WithCaptureButton>}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
