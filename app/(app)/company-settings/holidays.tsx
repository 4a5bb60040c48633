import { useTranslation } from 'react-i18next';

import { HolidayList } from '@/components/companySettings/HolidayList';
import { StackScreen } from '@/components/ui';

export default function HolidaysScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('companySettings.holidays.title')}>
      <HolidayList />
    </StackScreen>
  );
}
