import { Redirect } from 'expo-router';

import { HomeScreen } from '@/components/home/HomeScreen';
import { useModules } from '@/hooks/useModules';
import { getModulePath } from '@/lib/modules';

/** Customers and technicians have no Home, and start on their first tab. */
export default function IndexScreen() {
  const [firstTab] = useModules().tabs;
  if (firstTab && firstTab.name !== 'index') return <Redirect href={getModulePath(firstTab)} />;
  return <HomeScreen />;
}
