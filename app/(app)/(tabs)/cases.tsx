import { useTranslation } from 'react-i18next';

import { CaseList } from '@/components/cases/CaseList';
import { TabScreen } from '@/components/shell/TabScreen';

export default function CaseListScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('cases.title')}>
      <CaseList />
    </TabScreen>
  );
}
