import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { DESTINATION_PATHS } from './destinations.ts';

/** Keeps each destination's scroll position and filters. `AppLayout` draws the tab bar. */
export function TabsLayout(): ReactNode {
  return (
    <Tabs backBehavior="history" tabBar={() => null} screenOptions={{ headerShown: false }}>
      {[...DESTINATION_PATHS].map((path) => (
        <Tabs.Screen key={path} name={path.slice(1) || 'index'} />
      ))}
    </Tabs>
  );
}
