import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMaintenanceAccess } from '@/components/requests/useMaintenanceAccess';
import { TabScreen } from '@/components/shell/TabScreen';
import { SegmentedTabs } from '@/components/ui';
import { VisitAgenda } from '@/components/visits/VisitAgenda';
import { VisitList, type VisitListView } from '@/components/visits/VisitList';
import { spacing } from '@/lib/theme';

type VisitView = VisitListView | 'calendar';

/** Returns the views for the user, with the initial one first. */
function useViews(): [VisitView, ...VisitView[]] {
  const { isCustomer, isRestrictedTechnician } = useMaintenanceAccess();
  if (isCustomer) return ['upcoming', 'calendar'];
  if (isRestrictedTechnician) return ['today', 'upcoming', 'calendar'];
  return ['calendar', 'upcoming', 'requested'];
}

/** `?status=requested` opens the visits to confirm. */
export default function VisitsScreen() {
  const { t } = useTranslation();
  const { status } = useLocalSearchParams<{ status?: string }>();
  const { canViewVisits } = useMaintenanceAccess();
  const views = useViews();
  const [selectedView, setSelectedView] = useState(views[0]);
  const view = views.find((value) => value === status) ?? selectedView;

  function selectView(value: VisitView) {
    router.setParams({ status: undefined });
    setSelectedView(value);
  }

  return (
    <TabScreen title={t('visits.title')} hasAccess={canViewVisits}>
      <View style={styles.tabs}>
        <SegmentedTabs
          options={views.map((value) => ({ value, label: t(`visits.views.${value}`) }))}
          value={view}
          onChange={selectView}
        />
      </View>
      {view === 'calendar' ? <VisitAgenda /> : <VisitList key={view} view={view} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
