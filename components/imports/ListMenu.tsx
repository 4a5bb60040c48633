import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JobProgress } from '@/components/reports/JobProgress';
import { BottomSheet, MenuButton, type OptionalAction, useFileDownload } from '@/components/ui';
import { spacing } from '@/lib/theme';

import type { ImportKind } from './importKinds';
import { useImportAction } from './useImportAction';

interface ListMenuProps {
  title: string;
  kind: Exclude<ImportKind, 'balances'>;
  /** The list's current filter, which the export follows. */
  filter: object;
  /** The list's own actions, above export and import. */
  actions?: OptionalAction[];
}

/** The overflow menu in the header of a list that can be exported and imported. */
export function ListMenu({ title, kind, filter, actions = [] }: ListMenuProps) {
  const { t } = useTranslation();
  const importAction = useImportAction(kind);
  const { downloadFile, cancelDownload, progressPercent } = useFileDownload();

  return (
    <>
      <MenuButton
        title={title}
        actions={[
          ...actions,
          {
            label: t('imports.exportAction'),
            icon: 'share-outline',
            onPress: () => downloadFile(`/exports/${kind}`, filter),
          },
          importAction && { ...importAction, icon: 'download-outline' },
        ]}
      />
      {progressPercent !== null && (
        <BottomSheet title={t('imports.exportAction')} onClose={cancelDownload}>
          <View style={styles.progress}>
            <JobProgress label={t('imports.exporting')} progressPercent={progressPercent} />
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { padding: spacing.lg },
});
