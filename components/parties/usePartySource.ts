import { useTranslation } from 'react-i18next';

import type { RecordSource } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';

import { CreatePartySheet } from './CreatePartySheet';

/** The `source` of a party picker. */
export function usePartySource(): RecordSource<'listParties'> {
  const { t } = useTranslation();
  const { formatIdentifier } = useFormatter();
  const { canCreate } = usePermission('parties');

  return {
    endpointName: 'listParties',
    icon: 'person-outline',
    toOption: (party) => ({
      id: party.id,
      label: party.name,
      description: party.phone ? formatIdentifier(party.phone) : t(`parties.kinds.${party.kind}`),
    }),
    creation: canCreate && { label: t('parties.new'), Sheet: CreatePartySheet },
  };
}
