import { router } from 'expo-router';

import { RegisterCompanyScreen } from '@/components/companies/RegisterCompanyScreen';
import { useSignOutAction } from '@/hooks/useSignOutAction';

export default function FirstCompanyScreen() {
  const signOutAction = useSignOutAction();
  return <RegisterCompanyScreen hasBackButton={router.canGoBack()} menuActions={[signOutAction]} />;
}
