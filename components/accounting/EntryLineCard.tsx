import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BUILDING_SOURCE } from '@/components/properties/buildingSource';
import { AmountField, Card, IconButton } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { spacing } from '@/lib/theme';

import type { EntryControl } from './entrySchema';
import { LinePickerField } from './LinePickerField';
import { useAccountSource } from './useAccountSource';

interface EntryLineCardProps {
  control: EntryControl;
  index: number;
  /** Absent for the only line. */
  onRemove?: () => void;
  /** Runs on the return key of the line's last input. */
  onNext: () => void;
}

export function EntryLineCard({ control, index, onRemove, onNext }: EntryLineCardProps) {
  const { t } = useTranslation();
  const accountSource = useAccountSource();
  const canViewBuildings = usePermission('properties').canView;
  const number = index + 1;

  return (
    <Card style={[styles.card, canViewBuildings && styles.cardWithBuilding]}>
      <View style={styles.row}>
        <View style={styles.column}>
          <LinePickerField
            control={control}
            name={`lines.${index}.accountId`}
            label={t('accounting.entry.lineAccount', { number })}
            placeholder={t('accounting.entry.chooseAccount')}
            source={accountSource}
          />
        </View>
        {onRemove && (
          <View style={styles.removeButton}>
            <IconButton
              icon="close"
              color="muted"
              label={t('accounting.entry.removeLine', { number })}
              onPress={onRemove}
            />
          </View>
        )}
      </View>
      <View style={styles.amounts}>
        <View style={styles.amount}>
          <AmountField
            control={control}
            name={`lines.${index}.debit`}
            label={t('accounting.debit')}
            aria-label={t('accounting.entry.lineDebit', { number })}
            unit=""
          />
        </View>
        <View style={styles.amount}>
          <AmountField
            control={control}
            name={`lines.${index}.credit`}
            label={t('accounting.credit')}
            aria-label={t('accounting.entry.lineCredit', { number })}
            onSubmitEditing={onNext}
            unit=""
          />
        </View>
      </View>
      {canViewBuildings && (
        <LinePickerField
          control={control}
          name={`lines.${index}.buildingId`}
          label={t('accounting.entry.lineBuilding', { number })}
          placeholder={t('accounting.entry.addBuilding')}
          source={BUILDING_SOURCE}
          isOptional
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
  cardWithBuilding: { paddingBottom: 0 },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  amount: { flexGrow: 1, flexBasis: 130 },
  removeButton: { marginEnd: -spacing.md },
});
