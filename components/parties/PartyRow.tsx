import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import type { PartyResponse } from '@/store/api';

import { PARTY_ICONS } from './partyIcons';
import { useContactLinks } from './useContactLinks';

interface PartyRowProps {
  party: Pick<PartyResponse, 'id' | 'name'> & Partial<Pick<PartyResponse, 'kind' | 'phone'>>;
  subtitle: string;
}

/** Opens the party for a user who may view parties, and offers a call where there is a phone. */
export function PartyRow({ party: { id, name, kind = 'person', phone }, subtitle }: PartyRowProps) {
  const { t } = useTranslation();
  const { canView } = usePermission('parties');
  const { callPhone } = useContactLinks();

  return (
    <ListRow
      icon={PARTY_ICONS[kind]}
      tone="accent"
      title={name}
      subtitle={subtitle}
      onPress={canView ? () => router.push(`/parties/${id}`) : undefined}
      accessory={
        phone && (
          <IconButton
            icon="call-outline"
            color="primary"
            label={t('parties.callName', { name })}
            onPress={() => callPhone(phone)}
          />
        )
      }
    />
  );
}
