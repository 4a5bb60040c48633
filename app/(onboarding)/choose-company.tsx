import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useManageAccountAction } from '@/components/account/useManageAccountAction';
import { useSignOutAction } from '@/components/account/useSignOutAction';
import { CompanyRows } from '@/components/companies/CompanyRows';
import { Button, DetailScreen, RowGroup, Text } from '@/components/ui';
import { useSwitchCompany } from '@/hooks/useSwitchCompany';
import { useGetMeQuery } from '@/store/api';

export default function ChooseCompanyScreen() {
  const { t } = useTranslation();
  const userQuery = useGetMeQuery();
  const switchCompany = useSwitchCompany();
  const accountAction = useManageAccountAction();
  const signOutAction = useSignOutAction();

  return (
    <DetailScreen
      title={t('companies.picker.title')}
      hasBackButton={false}
      query={userQuery}
      menuActions={[accountAction]}
    >
      <Text color="muted">{t('companies.picker.message')}</Text>
      <RowGroup>
        <CompanyRows onSelect={switchCompany} onRegister={() => router.push('/register-company')} />
      </RowGroup>
      <Button variant="text" {...signOutAction} />
    </DetailScreen>
  );
}
