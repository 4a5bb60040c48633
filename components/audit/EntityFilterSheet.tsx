import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BottomSheet, Chip, type Option, QueryContent } from '@/components/ui';
import { translateCode } from '@/lib/i18n';
import { spacing } from '@/lib/theme';
import { useListAuditEntitiesQuery } from '@/store/api';

interface EntityFilterSheetProps {
  selectedEntity?: string;
  onSelect: (option?: Option<string>) => void;
  onClose: () => void;
}

function listEntityOptions(t: TFunction, entities: string[]): Option<string>[] {
  return entities
    .flatMap((value) => {
      const name = translateCode(t, `auditEntities.${value}`);
      return name ? [{ value, label: name.charAt(0).toUpperCase() + name.slice(1) }] : [];
    })
    .sort((first, second) => first.label.localeCompare(second.label));
}

export function EntityFilterSheet({ selectedEntity, onSelect, onClose }: EntityFilterSheetProps) {
  const { t } = useTranslation();
  const query = useListAuditEntitiesQuery();

  return (
    <BottomSheet title={t('audit.filters.entity')} onClose={onClose}>
      <ScrollView>
        <QueryContent query={query} isCompact>
          {({ items }) => (
            <View style={styles.chips}>
              <Chip
                role="radio"
                label={t('common.all')}
                isSelected={!selectedEntity}
                onPress={onSelect}
              />
              {listEntityOptions(t, items).map((option) => (
                <Chip
                  key={option.value}
                  role="radio"
                  label={option.label}
                  isSelected={option.value === selectedEntity}
                  onPress={() => onSelect(option)}
                />
              ))}
            </View>
          )}
        </QueryContent>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
