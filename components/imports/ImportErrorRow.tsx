import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { translateCode } from '@/lib/i18n';
import { spacing } from '@/lib/theme';
import type { RowError } from '@/store/api';

interface ImportErrorRowProps {
  error: RowError;
}

export function ImportErrorRow({ error }: ImportErrorRowProps) {
  const { t } = useTranslation();
  const { formatIdentifier, joinDetails } = useFormatter();
  const { rowNumber, columnName, code, value, params } = error;
  const location = rowNumber ? t('imports.row', { number: rowNumber }) : t('imports.wholeFile');

  return (
    <View style={styles.container}>
      <Row>
        <Text variant="bodyStrong" style={styles.location}>
          {joinDetails(location, columnName)}
        </Text>
        {!!value && (
          <Text variant="label" color="danger" numberOfLines={1} style={styles.value}>
            {formatIdentifier(value)}
          </Text>
        )}
      </Row>
      <Text variant="caption" color="muted">
        {translateCode(t, `rowErrors.${code}`, params)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  location: { flex: 1 },
  value: { maxWidth: '45%' },
});
