import { Tabs } from 'expo-router';
import { TabBar } from '@/components/app/TabBar';

export default function TabsLayout() {
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}
