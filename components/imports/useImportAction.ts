import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { OptionalAction } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { getPermission } from '@/lib/permissions';

import { IMPORT_KINDS, type ImportKind, type ImportKindOption } from './importKinds';

export function usePermittedImportKinds(): ImportKindOption[] {
  const { membership } = useActiveCompany();
  return IMPORT_KINDS.filter(({ screen }) => getPermission(membership, screen).canCreate);
}

/** Returns the action that opens the import of `kind`, or false without its permission. */
export function useImportAction(kind: ImportKind): OptionalAction {
  const { t } = useTranslation();
  const isPermitted = usePermittedImportKinds().some((option) => option.kind === kind);
  return (
    isPermitted && {
      label: t('imports.title'),
      onPress: () => router.push({ pathname: '/imports/new', params: { kind } }),
    }
  );
}
