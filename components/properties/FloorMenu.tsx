import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet, IconButton, useDeleteAction } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import { type FloorResponse, useDeleteFloorMutation } from '@/store/api';

import { formatFloorLabel } from './floorLabel';
import { FloorSheet } from './FloorSheet';

export function FloorMenu({ floor }: { floor: FloorResponse }) {
  const { t } = useTranslation();
  const name = formatFloorLabel(t, useFormatter(), floor.label);
  const { canEdit, canDelete } = usePermission('properties');
  const [openSheet, setOpenSheet] = useState<'menu' | 'form' | null>(null);
  const [deleteFloor] = useDeleteFloorMutation();

  const deleteAction = useDeleteAction({
    label: t('properties.floor.delete.action'),
    title: t('properties.floor.delete.title', { name }),
    message: t('properties.floor.delete.message'),
    successMessage: t('properties.floor.delete.success'),
    request: () => deleteFloor({ id: floor.id }).unwrap(),
  });
  if (!canEdit && !canDelete) return null;

  return (
    <View style={styles.menu}>
      <IconButton
        icon="ellipsis-horizontal"
        color="muted"
        label={t('properties.floor.actions', { name })}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={name}
          onClose={() => setOpenSheet(null)}
          actions={[
            canEdit && {
              label: t('properties.floor.edit'),
              icon: 'create-outline',
              onPress: () => setOpenSheet('form'),
            },
            canDelete && deleteAction,
          ]}
        />
      )}
      {openSheet === 'form' && (
        <FloorSheet
          buildingId={floor.buildingId}
          floor={floor}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { margin: -spacing.md },
});
