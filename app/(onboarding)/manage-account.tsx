import { AccountOverview } from '@/components/account/AccountOverview';

export default function AccountWithoutCompanyScreen() {
  return <AccountOverview />;
}
