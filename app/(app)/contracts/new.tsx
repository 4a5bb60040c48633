import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ContractForm } from '@/components/contracts/ContractForm';
import { useSuggestedVatRate } from '@/components/contracts/useSuggestedVatRate';
import { toUnitOption } from '@/components/properties/unitOption';
import { RequirePermission } from '@/components/shell/RequirePermission';
import { DetailScreen, Skeleton } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { useGetPartyQuery, useGetUnitQuery } from '@/store/api';

/** The `partyId` and `unitId` parameters prefill the form. */
export default function NewContractScreen() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { partyId, unitId } = useLocalSearchParams<{ partyId?: string; unitId?: string }>();
  const { data: party, isLoading: isPartyLoading } = useGetPartyQuery(
    partyId ? { id: partyId } : skipToken,
  );
  const { data: unit, isLoading: isUnitLoading } = useGetUnitQuery(
    unitId ? { id: unitId } : skipToken,
  );
  const { getVatRate, isLoading: isVatRateLoading } = useSuggestedVatRate();

  return (
    <RequirePermission screen="contracts" action="canCreate" title={t('contracts.new')}>
      {isPartyLoading || isUnitLoading || (unit && isVatRateLoading) ? (
        <DetailScreen title={t('contracts.new')}>
          <Skeleton />
        </DetailScreen>
      ) : (
        <ContractForm
          prefill={{
            partyIds: party ? [{ id: party.id, label: party.name }] : [],
            unitId: unit ? toUnitOption(formatter, unit) : null,
            vatRate: getVatRate(unit?.type),
          }}
        />
      )}
    </RequirePermission>
  );
}
