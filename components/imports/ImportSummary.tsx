import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, Notice, RowGroup, SectionHeader, StatusChip } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';

import { ControlDifferenceRow } from './ControlDifferenceRow';
import { CreatedCounts } from './CreatedCounts';
import type { CheckedFile } from './useImport';

/** What a checked file would create, above its rows or its errors. */
export function ImportSummary({ file, result }: CheckedFile) {
  const { t } = useTranslation();
  const { formatName, joinList } = useFormatter();
  const { errors, ignoredColumns, controlDifferences, createdCounts, rowCount, rows } = result;
  const hasErrors = errors.length > 0;

  return (
    <View style={styles.container}>
      <RowGroup>
        <ListRow
          icon="grid-outline"
          tone={hasErrors ? 'danger' : 'success'}
          title={formatName(file.name)}
          subtitle={t('imports.rowCount', { count: rowCount })}
          trailing={
            <StatusChip
              tone={hasErrors ? 'danger' : 'success'}
              label={
                hasErrors ? t('imports.errorCount', { count: errors.length }) : t('imports.ready')
              }
            />
          }
        />
      </RowGroup>
      {hasErrors && <Notice tone="danger" message={t('imports.errorsNotice')} />}
      {ignoredColumns.length > 0 && (
        <Notice
          tone="warning"
          message={t('imports.ignoredColumns', { names: joinList(ignoredColumns) })}
        />
      )}
      {!hasErrors && (
        <>
          {createdCounts.length > 0 ? (
            <SectionHeader title={t('imports.toCreate')} />
          ) : (
            <Notice message={t('imports.nothingNew')} />
          )}
          <CreatedCounts result={result} />
          {controlDifferences.length > 0 && (
            <>
              <SectionHeader title={t('imports.differences.title')} />
              <Notice tone="warning" message={t('imports.differences.message')} />
              <RowGroup>
                {controlDifferences.map((account) => (
                  <ControlDifferenceRow key={account.code} account={account} />
                ))}
              </RowGroup>
            </>
          )}
          <SectionHeader
            title={
              rows.length < rowCount
                ? t('imports.firstRows', { count: rows.length })
                : t('imports.rows')
            }
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingTop: 2, paddingBottom: spacing.md },
});
