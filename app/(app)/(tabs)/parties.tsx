import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportAction } from '@/components/imports/useImportAction';
import { PartyRow } from '@/components/parties/PartyRow';
import { PARTY_KINDS } from '@/components/parties/partySchema';
import { TabScreen } from '@/components/shell/TabScreen';
import { FilterChips, PagedList, SearchField } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import type { PartyResponse } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

export default function PartyListScreen() {
  const { t } = useTranslation();
  const { formatIdentifier, joinDetails } = useFormatter();
  const { canCreate } = usePermission('parties');
  // A rent roll creates its tenants.
  const importAction = useImportAction('contracts');
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState<PartyResponse['kind']>();
  const query = usePagedQuery('listParties', { search: search || undefined, kind });

  return (
    <TabScreen title={t('parties.title')}>
      <PagedList
        query={query}
        isFiltered={Boolean(search || kind)}
        filters={
          <>
            <SearchField placeholder={t('parties.searchPlaceholder')} onSearch={setSearch} />
            <FilterChips
              value={kind}
              onChange={setKind}
              options={[
                { value: undefined, label: t('common.all') },
                ...PARTY_KINDS.map((value) => ({ value, label: t(`parties.filters.${value}`) })),
              ]}
            />
          </>
        }
        renderItem={(party) => (
          <PartyRow
            party={party}
            subtitle={joinDetails(
              t(`parties.kinds.${party.kind}`),
              party.phone && formatIdentifier(party.phone),
            )}
          />
        )}
        emptyState={{
          icon: 'people-outline',
          title: t('parties.empty.title'),
          message: t('parties.empty.message'),
          secondaryAction: importAction,
        }}
        createAction={
          canCreate && { label: t('parties.new'), onPress: () => router.push('/parties/new') }
        }
      />
    </TabScreen>
  );
}
