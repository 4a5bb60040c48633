import { router } from 'expo-router';

import { useManageAccountAction } from '@/components/account/useManageAccountAction';
import { useSignOutAction } from '@/components/account/useSignOutAction';
import { RegisterCompanyScreen } from '@/components/companies/RegisterCompanyScreen';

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
