import { useTranslation } from 'react-i18next';

import { AuditEventList } from '@/components/audit/AuditEventList';
import { RequirePermission } from '@/components/shell/RequirePermission';
import { StackScreen } from '@/components/ui';

export default function AuditLogScreen() {
  const { t } = useTranslation();
  return (
    <RequirePermission screen="audit" action="canView" title={t('audit.title')}>
      <StackScreen title={t('audit.title')}>
        <AuditEventList />
      </StackScreen>
    </RequirePermission>
  );
}
