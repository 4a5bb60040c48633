import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { REPORT_GROUPS } from '@/components/reports/reportCatalog';
import { TabScreen } from '@/components/shell/TabScreen';
import { ListRow, NoAccessState, RowGroup, ScrollContent, SectionHeader } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { getPermission } from '@/lib/permissions';

export default function ReportListScreen() {
  const { t } = useTranslation();
  const { membership } = useActiveCompany();
  const groups = REPORT_GROUPS.filter(({ screen }) => getPermission(membership, screen).canView);

  return (
    <TabScreen title={t('reports.title')}>
      <ScrollContent>
        {groups.length === 0 && <NoAccessState />}
        {groups.map(({ titleKey, tone, reports }) => (
          <Fragment key={titleKey}>
            <SectionHeader title={t(titleKey)} />
            <RowGroup>
              {reports.map((report) => (
                <ListRow
                  key={report.name}
                  icon={report.icon}
                  tone={tone}
                  title={t(report.titleKey)}
                  subtitle={t(report.descriptionKey)}
                  onPress={() => router.push(`/reports/${report.name}`)}
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}
      </ScrollContent>
    </TabScreen>
  );
}
