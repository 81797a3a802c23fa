import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { useState } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import type { IconName } from '@/components/ui/Icon';

import { SetTabBarHiddenContext } from './tabBarVisibility';

const TABS_BY_ROUTE_NAME: Record<string, { label: string; icon: IconName }> = {
  index: { label: 'Today', icon: 'sun' },
  tomorrow: { label: 'Tomorrow', icon: 'sunrise' },
  workspaces: { label: 'Workspaces', icon: 'layers' },
  settings: { label: 'Settings', icon: 'settings' },
};

function TabBar({ state, navigation }: BottomTabBarProps) {
  const items = state.routes.map((route, index) => ({
    ...TABS_BY_ROUTE_NAME[route.name],
    isSelected: index === state.index,
    onPress: () => {
      // The selected tab's stack responds to this event by returning to its first screen.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (index !== state.index) navigation.navigate(route.name);
    },
  }));

  return <BottomBar role="tablist" items={items} />;
}

export function TabNavigator() {
  const [isTabBarHidden, setIsTabBarHidden] = useState(false);

  return (
    <SetTabBarHiddenContext value={setIsTabBarHidden}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => !isTabBarHidden && <TabBar {...props} />}
      >
        {Object.keys(TABS_BY_ROUTE_NAME).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </SetTabBarHiddenContext>
  );
}
