import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/shell/TabBar';

/** Every file here is a tab route. `components/shell/modules.ts` selects the visible tabs. */
export default function TabsLayout() {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
