import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AuditEventList } from '@/components/audit/AuditEventList';
import { RequirePermission } from '@/components/shell/RequirePermission';
import { StackScreen } from '@/components/ui';
import { translateCode } from '@/lib/i18n';

export default function HistoryScreen() {
  const { t } = useTranslation();
  const { entity, entityId } = useLocalSearchParams<{ entity: string; entityId: string }>();
  const entityName = translateCode(t, `auditEntities.${entity}`);
  const title = entityName ? t('audit.historyOf', { entity: entityName }) : t('audit.history');

  return (
    <RequirePermission screen="audit" action="canView" title={title}>
      <StackScreen title={title}>
        <AuditEventList recordId={entityId} />
      </StackScreen>
    </RequirePermission>
  );
}
