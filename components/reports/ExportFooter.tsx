import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, type IconName, ScreenFooter, useFileDownload } from '@/components/ui';

import { JobProgress } from './JobProgress';

type ExportFormat = 'pdf' | 'xlsx';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: 'document-text-outline',
  xlsx: 'grid-outline',
};

interface ExportFooterProps {
  /** The report's API path, and its query parameters other than `format`. */
  url: string;
  params?: object;
  isDisabled?: boolean;
}

/** The footer of a report: exports it as PDF or XLSX, with progress for a long one. */
export function ExportFooter({ url, params, isDisabled }: ExportFooterProps) {
  const { t } = useTranslation();
  const { downloadFile, cancelDownload, isDownloading, progressPercent } = useFileDownload();
  const [requestedFormat, setRequestedFormat] = useState<ExportFormat>();

  function createExportAction(format: ExportFormat): Action {
    return {
      label: t(`reports.export.${format}`),
      icon: FORMAT_ICONS[format],
      isDisabled: isDisabled || isDownloading,
      isLoading: isDownloading && requestedFormat === format,
      onPress: () => {
        setRequestedFormat(format);
        void downloadFile(url, { ...params, format });
      },
    };
  }

  if (progressPercent === null) {
    return <ScreenFooter actions={[createExportAction('pdf'), createExportAction('xlsx')]} />;
  }
  return (
    <ScreenFooter
      actions={[
        { label: t('common.actions.cancel'), isAvailableOffline: true, onPress: cancelDownload },
      ]}
    >
      <JobProgress label={t('reports.export.preparing')} progressPercent={progressPercent} />
    </ScreenFooter>
  );
}
