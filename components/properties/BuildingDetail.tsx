import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistoryAction } from '@/components/audit/useHistoryAction';
import {
  type Action,
  goBack,
  ListRow,
  PagedList,
  type QueryResult,
  RecordHeader,
  RowGroup,
  StackScreen,
  useDeleteAction,
} from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import { type BuildingResponse, type GridFloor, useDeleteBuildingMutation } from '@/store/api';
import type { PagedQuery } from '@/store/api/paging';

import { EditBuildingSheet } from './EditBuildingSheet';
import { FloorBatchSheet } from './FloorBatchSheet';
import { FloorMenu } from './FloorMenu';
import { FloorSheet } from './FloorSheet';
import { FloorUnits } from './FloorUnits';
import { OccupancyCard } from './OccupancyCard';
import type { UnitStatus } from './unitStatus';
import { useFloorSlices } from './useBuildingFloors';

interface BuildingDetailProps {
  building: BuildingResponse;
  query: QueryResult<BuildingResponse>;
  floorsQuery: PagedQuery<GridFloor>;
}

export function BuildingDetail({ building, query, floorsQuery }: BuildingDetailProps) {
  const { id, name, address, unitCount } = building;
  const { t } = useTranslation();
  const { joinDetails } = useFormatter();
  const { canCreate, canEdit, canDelete } = usePermission('properties');
  const canCreateRequest = usePermission('requests').canCreate;
  const historyAction = useHistoryAction('building', id);
  const [status, setStatus] = useState<UnitStatus>();
  const [openSheet, setOpenSheet] = useState<'building' | 'floor' | 'batch' | null>(null);
  const slices = useFloorSlices(floorsQuery.currentData, status);
  const topLevel = Math.max(floorsQuery.currentData?.[0]?.level ?? 0, 0);
  const [deleteBuilding] = useDeleteBuildingMutation();
  const closeSheet = () => setOpenSheet(null);

  const batchAction: Action = {
    label: t('properties.batch.title'),
    icon: 'grid-outline',
    onPress: () => {
      setStatus(undefined);
      setOpenSheet('batch');
    },
  };
  const deleteAction = useDeleteAction({
    label: t('properties.building.delete.action'),
    title: t('properties.building.delete.title', { name }),
    message: t('properties.building.delete.message'),
    successMessage: t('properties.building.delete.success'),
    request: () => deleteBuilding({ id }).unwrap(),
    onSuccess: goBack,
  });

  return (
    <StackScreen
      title={t('properties.building.title')}
      menuActions={[
        canCreate && batchAction,
        canCreate && {
          label: t('properties.floor.new'),
          icon: 'layers-outline',
          onPress: () => setOpenSheet('floor'),
        },
        canEdit && {
          label: t('properties.building.edit'),
          icon: 'create-outline',
          onPress: () => setOpenSheet('building'),
        },
        canCreateRequest && {
          label: t('requests.new'),
          icon: 'construct-outline',
          onPress: () => router.push(`/requests/new?targetId=${id}`),
        },
        historyAction,
        canDelete && deleteAction,
      ]}
    >
      <PagedList
        query={{
          ...floorsQuery,
          currentData: slices,
          refetch: () => Promise.all([query.refetch(), floorsQuery.refetch()]),
        }}
        isFiltered={status !== undefined}
        header={
          <>
            <RowGroup>
              <RecordHeader
                icon="business-outline"
                title={name}
                subtitle={joinDetails(t('properties.unitCount', { count: unitCount }), address)}
              />
              <ListRow
                icon="attach"
                title={t('attachments.title')}
                onPress={() => router.push(`/attachments?parentType=building&parentId=${id}`)}
              />
            </RowGroup>
            {unitCount > 0 && (
              <OccupancyCard
                counts={building}
                selectedStatus={status}
                onSelectStatus={(value) => setStatus(value === status ? undefined : value)}
              />
            )}
          </>
        }
        renderItem={(slice) => (
          <FloorUnits slice={slice} menu={<FloorMenu key={slice.id} floor={slice.floor} />} />
        )}
        isContinuation={(slice) => !slice.isFirst}
        emptyState={{
          icon: 'layers-outline',
          title: t('properties.floor.emptyTitle'),
          message: t('properties.floor.emptyMessage'),
          action: canCreate && batchAction,
        }}
        createAction={
          canCreate && {
            label: t('properties.unit.new'),
            onPress: () =>
              router.push({
                pathname: '/units/new',
                params: { buildingId: id, buildingName: name },
              }),
          }
        }
      />
      {openSheet === 'building' && <EditBuildingSheet building={building} onClose={closeSheet} />}
      {openSheet === 'floor' && <FloorSheet buildingId={id} onClose={closeSheet} />}
      {openSheet === 'batch' && (
        <FloorBatchSheet buildingId={id} nextLevel={topLevel + 1} onClose={closeSheet} />
      )}
    </StackScreen>
  );
}
