import { router } from 'expo-router';

import { useManageAccountAction } from '@/components/account/useManageAccountAction';
import { RegisterCompanyScreen } from '@/components/companies/RegisterCompanyScreen';
import { useSignOutAction } from '@/hooks/useSignOutAction';

export default function FirstCompanyScreen() {
  const accountAction = useManageAccountAction();
  const signOutAction = useSignOutAction();
  return (
    <RegisterCompanyScreen
      hasBackButton={router.canGoBack()}
      menuActions={[accountAction, signOutAction]}
    />
  );
}
