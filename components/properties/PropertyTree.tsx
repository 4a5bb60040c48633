import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Icon,
  ListRow,
  PagedList,
  type PagedListProps,
  QueryContent,
} from '@/components/ui';
import { spacing } from '@/lib/theme';
import type { BuildingResponse } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { FloorUnits } from './FloorUnits';
import type { UnitStatus } from './unitStatus';
import { type FloorSlice, useBuildingFloors, useFloorSlices } from './useBuildingFloors';

type TreeRow = { id: string; buildingId: string } & (
  | { type: 'building'; building: BuildingResponse }
  | { type: 'floor'; slice: FloorSlice }
  | { type: 'footer' }
);

interface PropertyTreeProps extends Pick<PagedListProps<TreeRow>, 'emptyState' | 'createAction'> {
  status?: UnitStatus;
}

/** Buildings, of which one is expanded into its floors. */
export function PropertyTree({ status, ...listProps }: PropertyTreeProps) {
  const { t } = useTranslation();
  const buildingsQuery = usePagedQuery('listBuildings', { unitStatus: status });
  const buildings = buildingsQuery.currentData;
  // Null means that the user collapsed every building. Otherwise the first one is the fallback.
  const [chosenId, setChosenId] = useState<string | null>();
  const expandedId =
    chosenId === null
      ? undefined
      : (buildings?.find(({ id }) => id === chosenId) ?? buildings?.[0])?.id;
  const floorsQuery = useBuildingFloors(expandedId);
  const slices = useFloorSlices(floorsQuery.currentData, status);

  const rows = buildings?.flatMap((building): TreeRow[] => {
    const buildingId = building.id;
    const buildingRow: TreeRow = { type: 'building', id: buildingId, buildingId, building };
    if (buildingId !== expandedId) return [buildingRow];

    const floorRows = (slices ?? []).map((slice): TreeRow => ({
      type: 'floor',
      id: slice.id,
      buildingId,
      slice,
    }));
    return [buildingRow, ...floorRows, { type: 'footer', id: `${buildingId}-footer`, buildingId }];
  });

  function renderBuilding({ id, name, unitCount, vacantUnitCount }: BuildingResponse) {
    const isExpanded = id === expandedId;
    return (
      <ListRow
        icon="business-outline"
        title={name}
        subtitle={
          unitCount === 0
            ? t('properties.occupancy.noUnits')
            : t('properties.occupancy.summary', {
                count: unitCount,
                occupied: unitCount - vacantUnitCount,
              })
        }
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
        onPress={() => setChosenId(isExpanded ? null : id)}
      />
    );
  }

  function renderRow(row: TreeRow) {
    if (row.type === 'building') return renderBuilding(row.building);
    if (row.type === 'floor') return <FloorUnits slice={row.slice} />;
    return (
      <View style={styles.footer}>
        <QueryContent query={floorsQuery} isCompact>
          {() => (
            <Button
              variant="text"
              label={t('properties.building.details')}
              isAvailableOffline
              onPress={() => router.push(`/buildings/${row.buildingId}`)}
            />
          )}
        </QueryContent>
      </View>
    );
  }

  return (
    <PagedList
      {...listProps}
      query={{
        ...buildingsQuery,
        currentData: rows,
        refetch: () => Promise.all([buildingsQuery.refetch(), floorsQuery.refetch()]),
      }}
      isFiltered={status !== undefined}
      renderItem={renderRow}
      getItemType={(row) => row.type}
      isContinuation={(row) => row.type === 'floor' && !row.slice.isFirst}
      getSectionKey={(row) => row.buildingId}
    />
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.xs },
});
