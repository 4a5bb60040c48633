import { router } from 'expo-router';

import { AccountOverview } from '@/components/account/AccountOverview';
import { useLeaveAction } from '@/components/team/useLeaveAction';

export default function AccountScreen() {
  const leaveAction = useLeaveAction();
  return (
    <AccountOverview leaveAction={leaveAction} onVerifyEmail={() => router.push('/verify-email')} />
  );
}
