import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { GroupedCell } from '@/components/ui';
import { spacing } from '@/lib/theme';
import type { PreviewRow, RowError } from '@/store/api';

import { ImportErrorRow } from './ImportErrorRow';
import type { ImportKind } from './importKinds';
import { ImportPreviewRow } from './ImportPreviewRow';
import { ImportSummary } from './ImportSummary';
import type { CheckedFile } from './useImport';

interface ImportPreviewProps extends CheckedFile {
  kind: ImportKind;
}

/** Lists every error of a checked file or, without errors, its first rows. */
export function ImportPreview({ kind, file, result }: ImportPreviewProps) {
  const items: (RowError | PreviewRow)[] = result.errors.length > 0 ? result.errors : result.rows;

  return (
    <FlashList
      data={items}
      ListHeaderComponent={<ImportSummary file={file} result={result} />}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <GroupedCell isFirst={index === 0} isLast={index === items.length - 1}>
          {'code' in item ? (
            <ImportErrorRow error={item} />
          ) : (
            <ImportPreviewRow row={item} isBalance={kind === 'balances'} />
          )}
        </GroupedCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
