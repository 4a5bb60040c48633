import { Redirect } from 'expo-router';

import { HomeScreen } from '@/components/home/HomeScreen';
import { getModulePath } from '@/components/shell/modules';
import { useModules } from '@/components/shell/useModules';

/** Customers and technicians have no Home, and start on their first tab. */
export default function IndexScreen() {
  const [firstTab] = useModules().tabs;
  if (firstTab && firstTab.name !== 'index') return <Redirect href={getModulePath(firstTab)} />;
  return <HomeScreen />;
}
