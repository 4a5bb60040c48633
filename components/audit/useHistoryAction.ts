import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { OptionalAction } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';

/** Returns the menu action that opens a record's audit events, if the user may view them. */
export function useHistoryAction(entity: string, entityId: string): OptionalAction {
  const { t } = useTranslation();
  const { canView } = usePermission('audit');

  return (
    canView && {
      label: t('audit.history'),
      icon: 'time-outline',
      isAvailableOffline: true,
      onPress: () => router.push({ pathname: '/history', params: { entity, entityId } }),
    }
  );
}
