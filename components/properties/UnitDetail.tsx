import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AttachmentSection } from '@/components/attachments/AttachmentSection';
import { useHistoryAction } from '@/components/audit/useHistoryAction';
import { ContractScrollList } from '@/components/contracts/ContractScrollList';
import { describeEndDate, isEndingSoon } from '@/components/contracts/contractTerm';
import { PartyRow } from '@/components/parties/PartyRow';
import { RequestSection } from '@/components/requests/RequestSection';
import {
  goBack,
  ListRow,
  Notice,
  type QueryResult,
  RecordHeader,
  RowGroup,
  StackScreen,
  useDeleteAction,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import { type UnitResponse, useDeleteUnitMutation } from '@/store/api';

import { formatFloorLabel } from './floorLabel';
import { UNIT_STATUS_TONES } from './unitStatus';
import { UnitStatusChip } from './UnitStatusChip';

interface UnitDetailProps {
  unit: UnitResponse;
  query: QueryResult<UnitResponse>;
}

export function UnitDetail({ unit, query }: UnitDetailProps) {
  const { id, code, status, contractId, contractEndDate, tenantPartyId, tenantName } = unit;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today } = useActiveCompany();
  const { canEdit, canDelete } = usePermission('properties');
  const historyAction = useHistoryAction('unit', id);
  const canViewContracts = usePermission('contracts').canView;
  const [deleteUnit] = useDeleteUnitMutation();

  const deleteAction = useDeleteAction({
    label: t('properties.unit.delete.action'),
    title: t('properties.unit.delete.title', { code }),
    message: t('properties.unit.delete.message'),
    successMessage: t('properties.unit.delete.success'),
    request: () => deleteUnit({ id }).unwrap(),
    onSuccess: goBack,
  });

  return (
    <StackScreen
      title={t('properties.unit.named', { code })}
      menuActions={[
        canEdit && {
          label: t('properties.unit.edit'),
          icon: 'create-outline',
          onPress: () => router.push(`/units/${id}/edit`),
        },
        historyAction,
        canDelete && deleteAction,
      ]}
    >
      <ContractScrollList
        filter={{ unitId: id }}
        query={query}
        footer={
          <>
            <RequestSection unitId={id} />
            <AttachmentSection parentType="unit" parentId={id} />
          </>
        }
      >
        <RowGroup>
          <RecordHeader
            icon="key-outline"
            tone={UNIT_STATUS_TONES[status]}
            title={`${t(`properties.unitTypes.${unit.type}`)} ${formatter.formatIdentifier(code)}`}
            subtitle={formatFloorLabel(t, formatter, unit.floorLabel)}
            trailing={<UnitStatusChip status={status} />}
          />
          <ListRow
            icon="business-outline"
            title={unit.buildingName}
            subtitle={t('properties.building.title')}
            onPress={() => router.push(`/buildings/${unit.buildingId}`)}
          />
          {!!tenantPartyId && !!tenantName && (
            <PartyRow
              party={{ id: tenantPartyId, name: tenantName }}
              subtitle={t('contracts.tenant')}
            />
          )}
          {!!contractEndDate && (
            <ListRow
              icon="time-outline"
              tone={UNIT_STATUS_TONES[status]}
              title={describeEndDate(t, contractEndDate, today)}
              subtitle={formatter.joinDetails(
                t('properties.unit.currentContract'),
                isEndingSoon(contractEndDate, today) ? formatter.formatDate(contractEndDate) : null,
              )}
              onPress={canViewContracts ? () => router.push(`/contracts/${contractId}`) : undefined}
            />
          )}
        </RowGroup>
        {!!unit.nextLeaseStartDate && (
          <Notice message={t('properties.unit.nextLease', { date: unit.nextLeaseStartDate })} />
        )}
      </ContractScrollList>
    </StackScreen>
  );
}
