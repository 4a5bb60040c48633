import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { JobProgress } from '@/components/reports/JobProgress';
import {
  type Action,
  EmptyState,
  Notice,
  ScreenFooter,
  ScrollContent,
  StackScreen,
  Text,
  useFileDownload,
} from '@/components/ui';

import { CreatedCounts } from './CreatedCounts';
import type { ImportKindOption } from './importKinds';
import { ImportPreview } from './ImportPreview';
import { ImportSetup } from './ImportSetup';
import { useImport } from './useImport';

interface ImportFlowProps {
  options: ImportKindOption[];
  selectedOption: ImportKindOption;
}

export function ImportFlow({ options, selectedOption: { kind, path } }: ImportFlowProps) {
  const { t } = useTranslation();
  const { downloadFile, isDownloading } = useFileDownload();
  const { checkedFile, activeStep, progressPercent, errorMessage, chooseFile, importFile, reset } =
    useImport(kind);
  const isBusy = activeStep !== undefined;

  function getActions(): Action[] {
    if (!checkedFile) {
      return [
        { label: t('imports.chooseFile'), isLoading: isBusy, onPress: chooseFile },
        {
          label: t('imports.template'),
          isLoading: isDownloading,
          onPress: () => downloadFile('/imports/template', { kind }),
        },
      ];
    }
    const { file, result } = checkedFile;
    if (result.isImported) {
      return [
        {
          label: t('imports.done.open'),
          isAvailableOffline: true,
          onPress: () => router.dismissTo(path),
        },
        { label: t('imports.done.another'), onPress: reset },
      ];
    }
    const anotherFile = { label: t('imports.chooseAnother'), isDisabled: isBusy, onPress: reset };
    if (result.errors.length > 0) {
      return [
        { label: t('imports.chooseFile'), onPress: chooseFile },
        { label: t('imports.startOver'), isAvailableOffline: true, onPress: reset },
      ];
    }
    if (result.createdCounts.length === 0) return [anotherFile];
    return [
      { label: t('imports.submit'), isLoading: isBusy, onPress: () => importFile(file) },
      anotherFile,
    ];
  }

  return (
    <StackScreen
      title={t('imports.title')}
      footer={
        <ScreenFooter actions={getActions()}>
          {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
          {activeStep && progressPercent !== null && (
            <JobProgress label={t(`imports.${activeStep}`)} progressPercent={progressPercent} />
          )}
          {activeStep === 'importing' && progressPercent !== null && (
            <Text variant="caption" color="muted">
              {t('imports.importingHint')}
            </Text>
          )}
        </ScreenFooter>
      }
    >
      {!checkedFile && (
        <ImportSetup
          options={options}
          kind={kind}
          onChange={(newKind) => isBusy || router.setParams({ kind: newKind })}
        />
      )}
      {checkedFile && !checkedFile.result.isImported && (
        <ImportPreview kind={kind} {...checkedFile} />
      )}
      {checkedFile?.result.isImported && (
        <ScrollContent>
          <EmptyState isCompact icon="checkmark" tone="success" title={t('imports.done.title')} />
          <CreatedCounts result={checkedFile.result} />
        </ScrollContent>
      )}
    </StackScreen>
  );
}
