import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Checkbox, RowGroup, Text } from '@/components/ui';
import { sizes, spacing } from '@/lib/theme';
import type { ScreenPermission } from '@/store/api';

import { ACTION_NAMES, listActions, setAction } from './permissionMatrix';

interface MatrixTableProps {
  matrix: ScreenPermission[];
  onChange: (matrix: ScreenPermission[]) => void;
}

export function MatrixTable({ matrix, onChange }: MatrixTableProps) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <View style={styles.screenName} />
        {ACTION_NAMES.map((action) => (
          <View key={action} style={styles.cell}>
            <Text variant="caption" color="muted" numberOfLines={1} adjustsFontSizeToFit>
              {t(`team.actions.${action}`)}
            </Text>
          </View>
        ))}
      </View>
      {matrix.map((row) => (
        <View key={row.screen} style={styles.row}>
          <Text variant="label" style={styles.screenName}>
            {t(`team.screens.${row.screen}`)}
          </Text>
          {ACTION_NAMES.map((action) => (
            <View key={action} style={styles.cell}>
              {listActions(row).includes(action) && (
                <Checkbox
                  label={t('team.permissions.cellLabel', {
                    screen: t(`team.screens.${row.screen}`),
                    action: t(`team.actions.${action}`),
                  })}
                  isChecked={row[action]}
                  onChange={(isGranted) =>
                    onChange(
                      matrix.map((item) =>
                        item === row ? setAction(row, action, isGranted) : item,
                      ),
                    )
                  }
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget + spacing.xs,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
  },
  screenName: { flex: 1 },
  cell: { width: '16%', minWidth: sizes.touchTarget, alignItems: 'center' },
});
