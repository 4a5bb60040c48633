import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PartyRow } from '@/components/parties/PartyRow';
import { formatFloorLabel } from '@/components/properties/floorLabel';
import { ListRow, RowGroup } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import type { ContractResponse } from '@/store/api';

import { formatContractNumber } from './contractTerm';

/** The parties, the unit and the renewals of a contract. */
export function ContractLinks({ contract }: { contract: ContractResponse }) {
  const { unitId, unitCode, unitType, floorLabel } = contract;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const canViewUnit = usePermission('properties').canView;

  return (
    <RowGroup>
      {contract.parties.map((party, index) => (
        <PartyRow
          key={party.id}
          party={party}
          subtitle={t(unitId && index === 0 ? 'contracts.tenant' : 'contracts.party')}
        />
      ))}
      {!!unitCode && (
        <ListRow
          icon="business-outline"
          title={formatter.joinDetails(contract.buildingName, formatter.formatIdentifier(unitCode))}
          subtitle={formatter.joinDetails(
            unitType && t(`properties.unitTypes.${unitType}`),
            floorLabel && formatFloorLabel(t, formatter, floorLabel),
          )}
          onPress={canViewUnit ? () => router.push(`/units/${unitId}`) : undefined}
        />
      )}
      {!!contract.previousContractNumber && (
        <ListRow
          icon="arrow-undo-outline"
          tone="neutral"
          title={t('contracts.numberedTitle', {
            number: formatContractNumber(contract.previousContractNumber),
          })}
          subtitle={t('contracts.previous')}
          onPress={() => router.push(`/contracts/${contract.previousContractId}`)}
        />
      )}
      {!!contract.successorContractNumber && (
        <ListRow
          icon="refresh-outline"
          tone="success"
          title={t('contracts.numberedTitle', {
            number: formatContractNumber(contract.successorContractNumber),
          })}
          subtitle={t('contracts.successor')}
          onPress={() => router.push(`/contracts/${contract.successorContractId}`)}
        />
      )}
    </RowGroup>
  );
}
