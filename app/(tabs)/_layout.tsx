import { Tabs } from 'expo-router';
import { TabBar } from '@/components/app/TabBar';
import { TabScene } from '@/components/app/TabScene';

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
    />
  );
}
